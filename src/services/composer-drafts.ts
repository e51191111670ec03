import { z } from 'zod';
import { create } from 'zustand';

import { attachment } from '@domain/files/file';

import { accountStorage } from './account-storage';
import { drafts } from './drafts';
import { onTeardown } from './teardown';

const composerDraft = z.object({ text: z.string(), attachments: z.array(attachment) });

/** A message or comment that is being written. */
export type ComposerDraft = z.infer<typeof composerDraft>;

export const NO_DRAFT: ComposerDraft = { text: '', attachments: [] };

export const isBlank = ({ text, attachments }: ComposerDraft) => !text.trim() && attachments.length === 0;

export const joinDrafts = (parts: ComposerDraft[]): ComposerDraft => ({
  text: parts.flatMap(({ text }) => text || []).join('\n'),
  attachments: parts.flatMap(({ attachments }) => attachments),
});

/** The drafts that have been read from the device, by name: composers, lists and the outbox share them. */
export const useComposerDrafts = create<Record<string, ComposerDraft>>(() => ({}));

export const currentDraft = (name: string) => useComposerDrafts.getState()[name] ?? NO_DRAFT;

export async function loadDraft(name: string): Promise<void> {
  const account = accountStorage.current();
  const stored = await drafts.read(name, composerDraft);
  if (stored && account === accountStorage.current())
    useComposerDrafts.setState((known) => ({ [name]: known[name] ?? stored }));
}

export function changeDraft(name: string, changes: Partial<ComposerDraft>): Promise<void> {
  const draft = { ...currentDraft(name), ...changes };
  useComposerDrafts.setState({ [name]: draft });
  return isBlank(draft) ? drafts.remove([name]) : drafts.write(name, draft);
}

/** Adds what did not go out to the end of the draft, so that several return in the order in which they were written. */
export async function returnToDraft(name: string, unsent: ComposerDraft): Promise<void> {
  await loadDraft(name);
  await changeDraft(name, joinDrafts([currentDraft(name), unsent]));
}

onTeardown(() => useComposerDrafts.setState({}, true));
