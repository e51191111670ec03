import type { Query } from 'firebase-admin/firestore';

import { ticketDetails } from '@domain/tickets/ticket';

import type { Area } from '../core/context';
import { updatePage } from '../core/documents';
import { commentFiles, ticketFiles } from './attachments';
import { closeResolved, unassignLeavers } from './housekeeping';
import { numberTickets } from './numbering';
import { comments, tickets } from './records';
import { takeIn, takeInOverdue } from './thread';

export const ticketsArea: Area = {
  triggers: {
    ticketCreated: { document: 'tickets/{id}', on: 'create', run: numberTickets },
    commentCreated: { document: 'comments/{id}', on: 'create', run: takeIn },
  },
  sweeps: [numberTickets, closeResolved, takeInOverdue],
  fileScopes: { ticket: ticketFiles, comment: commentFiles },
  followPeople: unassignLeavers,

  async erase(ctx, userId, aliasId) {
    const rename = (records: Query, field: string) =>
      updatePage(records.where(field, '==', userId), { [field]: aliasId });
    return (
      (await rename(tickets(ctx), 'creatorId')) +
      (await rename(tickets(ctx), 'assigneeId')) +
      (await rename(comments(ctx), 'authorId')) +
      (await rename(comments(ctx), 'change.assigneeId'))
    );
  },

  // The chosen fields leave out who else worked on a ticket.
  ownRecords: (ctx, userId) => ({
    tickets: tickets(ctx)
      .where('creatorId', '==', userId)
      .select('number', 'status', ...ticketDetails.keyof().options, 'attachmentUrls', 'createdAt'),
    ticketComments: comments(ctx)
      .where('authorId', '==', userId)
      .select('ticketId', 'text', 'internal', 'change.move', 'attachmentUrls', 'createdAt'),
  }),
};
