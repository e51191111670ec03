import { z } from 'zod';
import { create } from 'zustand';

import { attachment } from '@domain/files/file';
import { ticketDetails } from '@domain/tickets/ticket';

import { drafts } from '../drafts';

/** A note and a reply are separate drafts, so that switching between them cannot make a note public. */
export const commentDraftName = (ticketId: string, internal: boolean) =>
  `ticket/${ticketId}/${internal ? 'note' : 'reply'}`;

export const NEW_TICKET_DRAFTS = 'new-ticket/';

/** The form of a new ticket as it stands, valid or not. */
const ticketDraft = ticketDetails
  .partial({ category: true })
  .extend({ subject: z.string(), description: z.string(), attachments: z.array(attachment) });

/** A ticket that the server refused, or that was being typed when the app was closed. */
export const findTicketDraft = (ticketId = '') =>
  drafts
    .names(NEW_TICKET_DRAFTS + ticketId)
    .map((name) => ({ name, values: drafts.peek(name, ticketDraft) }))
    .find(({ values }) => values);

/** Storage tells nobody of a change, so this does. */
const useDraftChanges = create(() => ({}));
const announceChange = () => useDraftChanges.setState({});

/** Undefined if there is no such draft. */
export const useDraftSubject = (ticketId?: string) =>
  useDraftChanges(() => findTicketDraft(ticketId)?.values?.subject.trim());

export const keepRefusedTicket = (id: string, values: z.infer<typeof ticketDraft>) =>
  drafts.write(NEW_TICKET_DRAFTS + id, values).then(announceChange);

export const removeTicketDraft = (name: string) => drafts.remove([name]).then(announceChange);
