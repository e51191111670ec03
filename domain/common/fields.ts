import { z } from 'zod';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const TITLE_MAX = 200;
export const BODY_MAX = 200_000;

/** A document id that is safe inside a path. Firestore reserves ids that start with two underscores. */
export const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

const timestamp = z.custom<{ toMillis(): number }>(
  (value) =>
    typeof value === 'object' &&
    value !== null &&
    'toMillis' in value &&
    typeof value.toMillis === 'function',
);

/** A time as command input: milliseconds since 1970, within what Firestore can store. */
export const millis = z.number().min(0).max(Date.UTC(9999, 0));

/** A time: a Timestamp in Firestore, milliseconds everywhere else, so that records survive JSON. */
export const instant = z.union([z.number(), timestamp.transform((value) => Math.floor(value.toMillis()))]);

/** One line of typed text, such as a name or a title. */
export const line = (min: number, max: number) =>
  z
    .string()
    .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .min(min)
    .max(max);

export const LOCALES = ['en', 'de'] as const;
export const locale = z.enum(LOCALES);
export type Locale = z.infer<typeof locale>;

/** Options for `refine` that name the translation shown when it fails, such as `people.problems.guestAlone`. */
export const problem = (key: `${string}.problems.${string}`, path?: string[]) => ({
  params: { key },
  ...(path && { path }),
});
