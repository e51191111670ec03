import { z } from 'zod';

import { id, instant, locale } from '../../common/fields';
import type { LocationDetails } from '../location';
import { role } from '../roles';
import type { ImportProblem } from './problems';

export const IMPORT_ROWS_MAX = 30_000;

/** As base64 this stays within a request of 10 MB. 30,000 rows in UTF-16 take about 5 MB. */
export const IMPORT_MEGABYTES_MAX = 7;
export const IMPORT_BYTES_MAX = IMPORT_MEGABYTES_MAX * 2 ** 20;

/** How many new, changed and unchanged rows a preview lists. It counts all of them, and lists every fault. */
export const PREVIEW_ROWS = 200;

/** One row of a file. No roles, and null, stand for an empty cell. */
export const importRow = z.object({
  row: z.number(),
  email: z.string(),
  displayName: z.string(),
  roles: z.array(role),
  location: z.string().nullable(),
  region: z.string(),
  locale: locale.nullable(),
});
export type ImportRow = z.infer<typeof importRow>;

/** What an import can decide about someone who has an account. */
export const importedFields = z.object({
  displayName: z.string(),
  roles: z.array(role),
  locationId: id.nullable(),
  locale,
});
export type ImportedFields = z.infer<typeof importedFields>;

export const OUTCOMES = ['added', 'changed', 'unchanged'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface PreviewRow {
  row: number;
  email: string;
  before: ImportedFields | null;
  after: ImportedFields;
}

export interface ImportPreview extends Record<Outcome, { count: number; rows: PreviewRow[] }> {
  problems: ImportProblem[];
  newLocations: (LocationDetails & { id: string })[];
  ignoredColumns: string[];
  namesToCheck: string[];
}

/** `imports/{id}`: how far a confirmed import has come. */
export const importProgress = z.object({
  id,
  actorId: id,
  /** The rows that had something to write. */
  total: z.number(),
  added: z.number(),
  changed: z.number(),
  /** Overtaken by a change that someone else made after the confirmation. */
  skipped: z.number(),
  createdAt: instant,
  finishedAt: instant.nullable(),
});
export type ImportProgress = z.infer<typeof importProgress>;
