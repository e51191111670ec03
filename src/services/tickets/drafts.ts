import { z } from 'zod';
import { create } from 'zustand';

import { attachment } from '@domain/files/file';
import { ticketDetails } from '@domain/tickets/ticket';

import { drafts } from '../drafts';
import { onTeardown } from '../teardown';

export const NEW_TICKET_DRAFTS = 'new-ticket/';

/** The form of a new ticket as it stands, valid or not. */
export const ticketDraft = ticketDetails
  .partial({ category: true })
  .extend({ subject: z.string(), description: z.string(), attachments: z.array(attachment) });

const commentDraft = z.object({ text: z.string(), attachments: z.array(attachment) });
export type CommentDraft = z.infer<typeof commentDraft>;

export const NO_DRAFT: CommentDraft = { text: '', attachments: [] };

/** A note and a reply are separate drafts, so that switching between them cannot make a note public. */
export const commentDraftName = (ticketId: string, internal: boolean) =>
  `ticket/${ticketId}/${internal ? 'note' : 'reply'}`;

/** The drafts that have been opened, so that a composer on screen shows at once what the outbox hands back. */
export const useCommentDrafts = create<Partial<Record<string, CommentDraft>>>(() => ({}));

onTeardown(() => useCommentDrafts.setState({}, true));

export async function openCommentDraft(name: string): Promise<void> {
  const stored = await drafts.read(name, commentDraft);
  useCommentDrafts.setState((open) => ({ [name]: open[name] ?? stored }));
}

export function changeCommentDraft(name: string, change: Partial<CommentDraft>): Promise<void> {
  const draft = { ...NO_DRAFT, ...useCommentDrafts.getState()[name], ...change };
  useCommentDrafts.setState({ [name]: draft });
  return draft.text || draft.attachments.length > 0 ? drafts.write(name, draft) : drafts.remove([name]);
}

/** Puts an unsent comment back, ahead of whatever was typed since. */
export async function restoreCommentDraft(name: string, unsent: CommentDraft): Promise<void> {
  await openCommentDraft(name);
  const typed = useCommentDrafts.getState()[name] ?? NO_DRAFT;
  await changeCommentDraft(name, {
    text: [unsent.text, typed.text].filter(Boolean).join('\n\n'),
    attachments: [...unsent.attachments, ...typed.attachments],
  });
}
