import type { z } from 'zod';

import type { Attachment } from '@domain/files/file';
import type { FileScope } from '@domain/files/scope';

/** One write that the server does not have yet. */
export interface OutboxItem<Payload = unknown> {
  /** The id of the document that it becomes, such as a message's clientId. */
  id: string;
  /** Items of one thread go out in order, whatever their kind: a ticket and its comments share `ticket/<id>`. */
  thread: string;
  payload: Payload;
  attachments: Attachment[];
  /** The URLs that the attachments have once they are uploaded, for the record to save. */
  attachmentUrls: string[];
  /** Who wrote it. */
  userId: string;
  /** By the device's clock, so only for showing. */
  createdAt: number;
}

/** An item as screens see it. */
export interface Waiting<Payload = unknown> extends OutboxItem<Payload> {
  /** Names this entry of the outbox. */
  key: string;
  kind: string;
  /** Why it is stuck although the device is online, or null while it simply waits. The outbox keeps trying. */
  failure: unknown;
  /** How much of each attachment is uploaded, from 0 to 1, by the attachment's id. */
  progress: Record<string, number>;
}

/**
 * One sort of queued write. Declare it as a constant, list it under `outbox` in the area's `AppArea` so that it is
 * known after a restart, and pass it to `enqueue` and `useWaiting`.
 */
export interface OutboxKind<Payload = unknown> {
  /** Stored with each item, so it never changes. */
  name: string;
  /** The payload is stored as JSON and read back with this. */
  payload: z.ZodType<Payload>;
  /** Writes to the server, after the attachments are uploaded. It may be called again for a write that did arrive. */
  send(item: OutboxItem<Payload>): Promise<unknown>;
  /**
   * Whether the server already holds this write. Asked after every refusal, since a resend after a lost
   * acknowledgement is refused too. Read from the server, as a source's `read` does; a refused read counts as no.
   */
  arrived(item: OutboxItem<Payload>): Promise<boolean>;
  /** Where its attachments belong. Needed by kinds that have any. */
  scope?(item: OutboxItem<Payload>): FileScope;
  /**
   * Saves the text and attachments of an item that the server truly refused, usually in `drafts`. The attachments
   * stay on the device and can be sent again. The outbox then shows the error and drops the item.
   */
  rescue?(item: OutboxItem<Payload>): Promise<unknown>;
  /** Undoes the write of an item that the person deleted, in case it has left. `arrived` says whether nothing of it remains. */
  recall?: Pick<OutboxKind<Payload>, 'send' | 'arrived'>;
  /** The items behind it in its thread need it, so they go when it is refused or deleted. `rescue` saves their text too. */
  opensThread?: boolean;
  /** Combines a waiting item with a later one of the same id. Without it, the later one is ignored. */
  merge?(waiting: Payload, later: Payload): Payload;
}

/** Enough of a kind to find its items. */
export type NamedKind<Payload> = Pick<OutboxKind<Payload>, 'name' | 'payload'>;

/** What `enqueue` takes. Without a thread, an item waits for no other. */
export type NewItem<Payload> = Pick<OutboxItem<Payload>, 'id' | 'payload'> &
  Partial<Pick<OutboxItem, 'thread' | 'attachments'>>;
