import { randomUUID } from 'expo-crypto';

import { CHUNK, PART_MAX, type FileInfo } from '@domain/files/file';
import { FILE_MAX, type FileScope } from '@domain/files/scope';
import { fileUrlOf } from '@domain/files/url';

import { beginUpload, sendPart } from '@/api-client/files';

import { localFiles } from '../local-files';
import { rememberUpload } from './cache';
import { unreadable, type PickedFile } from './pick';

export interface UploadTarget {
  scope: FileScope;
  /** Given again, the upload goes on where it stopped. */
  url?: string;
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

export const newFileUrl = () => fileUrlOf(randomUUID());

/** Uploads a file now. A record saves the `url` of the result. Screens use `useUpload`, which adds Retry. */
export async function uploadFile(
  { uri, name }: Pick<PickedFile, 'uri' | 'name'>,
  { scope, url = newFileUrl(), signal, onProgress }: UploadTarget,
): Promise<FileInfo> {
  const refuse = () => Promise.reject(unreadable(name));
  const { size, read } = await localFiles.open(uri).catch(refuse);
  // Small parts lose little when reception does; large ones spare a video hundreds of requests.
  const partSize = size > FILE_MAX ? PART_MAX : CHUNK;

  const remember = rememberUpload(uri);
  let { received, info } = await beginUpload(url, { scope, name, size }, signal);
  while (!info) {
    onProgress?.(received / size);
    const part = await read(received, Math.min(partSize, size - received)).catch(refuse);
    ({ received, info } = await sendPart(url, received, part, signal));
  }
  onProgress?.(1);
  await remember(info).catch(console.warn);
  return info;
}
