import type { z } from 'zod';

import { Refusal } from '@domain/refusal';

/** Parses what a client sent, or refuses it and names the first field at fault. */
export function accept<S extends z.ZodType>(schema: S, value: unknown): z.output<S> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Refusal('common.refusals.invalidInput', {
    field: issue?.path.join('.') ?? '',
    cause: issue?.message ?? '',
  });
}
