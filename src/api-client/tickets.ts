import { doc, orderBy, serverTimestamp, setDoc, where } from 'firebase/firestore';

import { UNRESOLVED, type TicketStatus } from '@domain/tickets/moves';
import {
  comment,
  ticket,
  type CommentDetails,
  type Ticket,
  type TicketDetails,
} from '@domain/tickets/ticket';

import { db } from './firebase';
import { docSource, listSource } from './sources';

const MATCHED = ['creatorId', 'assigneeId', 'category', 'priority'] as const;

/** What is left out does not matter; a null assignee means unassigned. */
export interface TicketFilter extends Partial<Pick<Ticket, (typeof MATCHED)[number]>> {
  status?: TicketStatus | 'unresolved';
  searchKey?: string | null;
}

/** Latest activity first. */
export function ticketsSource({ status, searchKey, ...fields }: TicketFilter, limit: number) {
  const matched = MATCHED.filter((field) => fields[field] !== undefined);
  return listSource({
    path: 'tickets',
    key: [status, searchKey, ...matched.flatMap((field) => [field, fields[field]])],
    schema: ticket,
    constraints: [
      ...matched.map((field) => where(field, '==', fields[field])),
      ...(status ? [where('status', 'in', status === 'unresolved' ? UNRESOLVED : [status])] : []),
      ...(searchKey ? [where('searchKeys', 'array-contains', searchKey)] : []),
      orderBy('updatedAt', 'desc'),
    ],
    limit,
  });
}

export const ticketSource = (ticketId: string) => docSource('tickets', ticketId, ticket);

export const commentSource = (commentId: string) => docSource('comments', commentId, comment);

/** Newest first. */
export const threadSource = (ticketId: string, withNotes: boolean, limit: number) =>
  listSource({
    path: 'comments',
    key: ['thread', ticketId, withNotes],
    schema: comment,
    constraints: [
      where('ticketId', '==', ticketId),
      ...(withNotes ? [] : [where('internal', '==', false)]),
      orderBy('createdAt', 'desc'),
    ],
    limit,
  });

interface Sending<Payload> {
  id: string;
  userId: string;
  payload: Payload;
  attachmentUrls: string[];
}

const create = (path: string, { id, payload, attachmentUrls }: Sending<object>, own: object) =>
  setDoc(doc(db(), path, id), {
    ...payload,
    ...own,
    attachmentUrls,
    pending: true,
    createdAt: serverTimestamp(),
  });

export const createTicket = (item: Sending<TicketDetails>) =>
  create('tickets', item, { creatorId: item.userId, updatedAt: serverTimestamp() });

export const createComment = (item: Sending<CommentDetails>) =>
  create('comments', item, { authorId: item.userId });
