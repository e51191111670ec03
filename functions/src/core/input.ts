import type { z } from 'zod';

import { Refusal } from '@domain/refusal';

/** A field's length limit can cut an emoji in half, and Firestore fails on a request that holds such a half. */
function withWholeCharacters(json: unknown): unknown {
  if (typeof json === 'string') return json.replace(/\p{Cs}/gu, '\uFFFD');
  if (Array.isArray(json)) return json.map(withWholeCharacters);
  if (typeof json !== 'object' || json === null) return json;
  return Object.fromEntries(Object.entries(json).map(([key, value]) => [key, withWholeCharacters(value)]));
}

/** Parses what a client sent, or refuses it and names the first field at fault. */
export function accept<S extends z.ZodType>(schema: S, value: unknown): z.output<S> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return withWholeCharacters(parsed.data) as z.output<S>;
  const [issue] = parsed.error.issues;
  throw new Refusal('common.refusals.invalidInput', {
    field: issue?.path.join('.') ?? '',
    cause: issue?.message ?? '',
  });
}
