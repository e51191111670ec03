import { z } from 'zod';

import { id } from '../common/fields';
import { Refusal } from '../refusal';
import { MB, fileScope } from './scope';

/** Bytes are stored in chunks of this size, which leaves room in a Firestore document of 1 MiB. */
export const CHUNK = 960 * 1024;

/** The most that one request carries of a file that travels in parts. */
export const PART_MAX = 4 * CHUNK;

const FILE_NAME_MAX = 255;

/** The name as it was, without what could make it a path, break a header or hide its ending. */
export const fileName = z
  .string()
  .overwrite((name) => name.replace(/[/\\\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, '_').trim())
  .min(1)
  .max(FILE_NAME_MAX);

/** What an upload starts with. */
export const uploadRequest = z.object({ scope: fileScope, name: fileName, size: z.int().min(0) });
export type UploadRequest = z.infer<typeof uploadRequest>;

/** What the server found in a file. It never changes. */
export const fileInfo = z.object({
  url: z.string(),
  name: z.string(),
  size: z.number(),
  /** The media type, read from the bytes. */
  type: z.string(),
  form: z.enum(['image', 'video', 'document']),
  width: z.number().optional(),
  height: z.number().optional(),
  durationSec: z.number().optional(),
});
export type FileInfo = z.infer<typeof fileInfo>;

/** How far an upload is. It has `info` once it is complete and accepted. */
export const uploadStatus = z.object({ received: z.number(), info: fileInfo.nullable() });
export type UploadStatus = z.infer<typeof uploadStatus>;

/** A file in the device's own store that is not sent yet. It is plain data, so forms, drafts and the outbox can hold it. */
export const attachment = z.object({ id, name: z.string(), size: z.number(), image: z.boolean() });
export type Attachment = z.infer<typeof attachment>;

export function requireSize({ name, size }: { name: string; size: number }, most: number): void {
  if (size === 0) throw new Refusal('files.refusals.empty', { name });
  if (size > most) throw new Refusal('files.refusals.tooLarge', { name, limit: most / MB });
}
