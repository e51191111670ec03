import { z } from 'zod';

import { DAY, id } from '../common/fields';

export const MB = 1024 * 1024;
export const FILE_MAX = 10 * MB;

export const SCOPE_KINDS = [
  'message',
  'ticket',
  'comment',
  'post',
  'course',
  'manual',
  'person',
  'temporary',
] as const;
export type ScopeKind = (typeof SCOPE_KINDS)[number];

/**
 * The record that a file belongs to, fixed at upload. `id` is the record's, which need not exist yet; `parentId` is a
 * message's conversation or a comment's ticket. For `person` and `temporary`, `id` is the uploader's. A temporary file,
 * such as an import or an export, opens for its uploader alone.
 */
export const fileScope = z.object({ kind: z.enum(SCOPE_KINDS), id, parentId: id.optional() });
export type FileScope = z.infer<typeof fileScope>;

/** What each scope takes. `anything` still re-encodes images; `bytes` stores a file as it is. */
export const scopeLimits: Record<
  ScopeKind,
  { takes: 'image' | 'video' | 'anything' | 'bytes'; most: number }
> = {
  message: { takes: 'image', most: FILE_MAX },
  ticket: { takes: 'anything', most: FILE_MAX },
  comment: { takes: 'anything', most: FILE_MAX },
  post: { takes: 'image', most: FILE_MAX },
  course: { takes: 'video', most: 500 * MB },
  manual: { takes: 'image', most: FILE_MAX },
  person: { takes: 'image', most: FILE_MAX },
  temporary: { takes: 'bytes', most: 50 * MB },
};

/** How long a file is left alone before the sweep asks, and asks again, whether a record lists it. */
export const keptFor = ({ kind }: FileScope) => (kind === 'temporary' ? DAY : 14 * DAY);

/** The longest edge of each stored rendition of an image, in pixels. */
export const IMAGE_EDGE = { full: 2560, small: 640 } as const;
export type Rendition = keyof typeof IMAGE_EDGE;
