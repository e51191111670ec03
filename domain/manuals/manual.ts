import { z } from 'zod';

import { BODY_MAX, id, instant, line, TITLE_MAX } from '../common/fields';
import { difference } from '../markdown/difference';

export const CHANGE_NOTE_MAX = 2000;

/** The id that all versions of a manual share, and that links use. */
export const manualId = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);

export const versionKey = z.object({ manualId, version: z.number().int().min(1).max(1_000_000) });
export type VersionKey = z.infer<typeof versionKey>;

/** A version's document id. Two editors who start the next version at once therefore aim at one document. */
export const versionId = (key: VersionKey) => `${key.manualId}_${key.version}`;

export const manualPath = (stableId: string) => `/manuals/${stableId}`;

/** What an editor types. */
export const manualContent = z.object({
  title: line(1, TITLE_MAX),
  categoryId: id,
  body: z.string().max(BODY_MAX),
});
export type ManualContent = z.infer<typeof manualContent>;

/** What a list needs of a released manual. */
export const manualHead = versionKey.extend({
  title: z.string(),
  categoryId: id,
  releasedAt: instant,
  /** Its place in the document that it was imported from, which counts while it is in that document's category. */
  chapter: z.object({ categoryId: id, position: z.number() }).nullable().default(null),
});
export type ManualHead = z.infer<typeof manualHead>;

/** `manuals/{manualId}_{version}` */
export const manual = manualHead.extend({
  id,
  body: z.string(),
  status: z.enum(['draft', 'released', 'withdrawn']),
  /** Who may write it; null once it is released. */
  ownerId: id.nullable(),
  /** New with every save, which is how a stale copy is told from the current one. */
  saveId: id,
  updatedAt: instant,
  releasedAt: instant.nullable().default(null),
  releasedBy: id.nullable().default(null),
  changeNote: z.string().default(''),
  /** Against the version before, worked out at the release so that staff never read a withdrawn record. */
  changes: difference.nullable().default(null),
  /** Whether a later version was released. A withdrawn version without one stands for a withdrawn manual. */
  replaced: z.boolean().default(false),
});
export type Manual = z.infer<typeof manual>;
