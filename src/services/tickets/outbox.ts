import {
  commentDetails,
  ticketDetails,
  type CommentDetails,
  type TicketDetails,
} from '@domain/tickets/ticket';

import { commentSource, createComment, createTicket, ticketSource } from '@/api-client/tickets';

import { joinDrafts, returnToDraft } from '../composer-drafts';
import type { OutboxKind } from '../outbox/kind';
import { waitingOf } from '../outbox/outbox';
import { commentDraftName, keepRefusedTicket } from './drafts';

/** A ticket and its comments go out in order. */
export const threadOf = (ticketId: string) => `ticket/${ticketId}`;

export const queuedTicket: OutboxKind<TicketDetails> = {
  name: 'ticket',
  payload: ticketDetails,
  send: createTicket,
  arrived: async ({ id, userId }) => (await ticketSource(id).read())?.creatorId === userId,
  scope: ({ id }) => ({ kind: 'ticket', id }),
  opensThread: true,
  rescue({ id, payload, attachments }) {
    // The comments behind it will have no ticket to return to, so they join its description.
    const all = joinDrafts([
      { text: payload.description, attachments },
      ...waitingOf(queuedComment, threadOf(id)).map((item) => ({ ...item, text: item.payload.text })),
    ]);
    return keepRefusedTicket(id, { ...payload, description: all.text, attachments: all.attachments });
  },
};

export const queuedComment: OutboxKind<CommentDetails> = {
  name: 'comment',
  payload: commentDetails,
  send: createComment,
  arrived: async ({ id, userId }) => (await commentSource(id).read())?.authorId === userId,
  scope: ({ id, payload }) => ({ kind: 'comment', id, parentId: payload.ticketId }),
  rescue: ({ payload: { ticketId, internal, text }, attachments }) =>
    returnToDraft(commentDraftName(ticketId, internal), { text, attachments }),
};
