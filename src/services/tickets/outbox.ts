import {
  commentDetails,
  ticketDetails,
  type CommentDetails,
  type TicketDetails,
} from '@domain/tickets/ticket';

import { commentSource, createComment, createTicket, ticketSource } from '@/api-client/tickets';

import { drafts } from '../drafts';
import type { OutboxKind } from '../outbox/kind';
import { commentDraftName, NEW_TICKET_DRAFTS, restoreCommentDraft } from './drafts';

/** A ticket and its comments go out in order. */
export const threadOf = (ticketId: string) => `ticket/${ticketId}`;

export const queuedTicket: OutboxKind<TicketDetails> = {
  name: 'ticket',
  payload: ticketDetails,
  send: createTicket,
  arrived: async ({ id, userId }) => (await ticketSource(id).read())?.creatorId === userId,
  scope: ({ id }) => ({ kind: 'ticket', id }),
  rescue: ({ id, payload, attachments }) => drafts.write(NEW_TICKET_DRAFTS + id, { ...payload, attachments }),
};

export const queuedComment: OutboxKind<CommentDetails> = {
  name: 'comment',
  payload: commentDetails,
  send: createComment,
  arrived: async ({ id, userId }) => (await commentSource(id).read())?.authorId === userId,
  scope: ({ id, payload }) => ({ kind: 'comment', id, parentId: payload.ticketId }),
  rescue: ({ payload: { ticketId, internal, text }, attachments }) =>
    restoreCommentDraft(commentDraftName(ticketId, internal), { text, attachments }),
};
