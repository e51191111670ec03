import { z } from 'zod';
import { create } from 'zustand';

import { attachment } from '@domain/files/file';

import { accountStorage } from '../account-storage';
import { drafts } from '../drafts';
import { onTeardown } from '../teardown';

const chatDraft = z.object({ text: z.string(), attachments: z.array(attachment) });
export type ChatDraft = z.infer<typeof chatDraft>;

export const NO_DRAFT: ChatDraft = { text: '', attachments: [] };

export const isBlank = ({ text, attachments }: ChatDraft) => !text.trim() && attachments.length === 0;

/** The drafts that have been read from the device, by conversation: the composer, the list and the outbox share them. */
export const useChatDrafts = create<Record<string, ChatDraft>>(() => ({}));

const nameOf = (conversationId: string) => `chat/${conversationId}`;

export async function loadDraft(conversationId: string): Promise<void> {
  const account = accountStorage.current();
  const stored = await drafts.read(nameOf(conversationId), chatDraft);
  if (stored && account === accountStorage.current())
    useChatDrafts.setState((known) => ({ [conversationId]: known[conversationId] ?? stored }));
}

export function changeDraft(conversationId: string, change: (draft: ChatDraft) => Partial<ChatDraft>) {
  const before = useChatDrafts.getState()[conversationId] ?? NO_DRAFT;
  const draft = { ...before, ...change(before) };
  useChatDrafts.setState({ [conversationId]: draft });
  return isBlank(draft)
    ? drafts.remove([nameOf(conversationId)])
    : drafts.write(nameOf(conversationId), draft);
}

/** Adds a message that did not go out to whatever has been typed since. */
export async function returnToDraft(conversationId: string, unsent: ChatDraft): Promise<void> {
  await loadDraft(conversationId);
  await changeDraft(conversationId, ({ text, attachments }) => ({
    text: [text, unsent.text].filter(Boolean).join('\n'),
    attachments: [...attachments, ...unsent.attachments],
  }));
}

onTeardown(() => useChatDrafts.setState({}, true));
