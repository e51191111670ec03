import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import type { Attachment } from '@domain/files/file';

import { Problem } from '@/lib/errors';

import { localFiles } from '../local-files';
import { unreadable, type PickedFile } from './pick';
import { uploadFile, type UploadTarget } from './upload';

const nameOf = ({ id }: Pick<Attachment, 'id'>) => `attachment-${id}.bin`;

async function keepAttachment({ uri, ...facts }: PickedFile): Promise<Attachment> {
  const kept = { ...facts, id: randomUUID() };
  await localFiles.copy(nameOf(kept), uri).catch(() => Promise.reject(new Problem(t('outbox.deviceFull'))));
  return kept;
}

/** Copies picked files into the device's own store, where they survive a restart. */
export const keepAttachments = (files: PickedFile[]) => Promise.all(files.map(keepAttachment));

export const attachmentUri = (file: Attachment) => localFiles.uri(nameOf(file));

/** For attachments that will not be sent. The outbox does this itself for those that it was given. */
export const discardAttachments = (files: Pick<Attachment, 'id'>[]) =>
  Promise.all(files.map((file) => localFiles.remove(nameOf(file))));

export async function uploadAttachment(file: Attachment, target: UploadTarget) {
  const uri = await attachmentUri(file);
  if (!uri) throw unreadable(file.name);
  return uploadFile({ uri, name: file.name }, target);
}
