import type { z } from 'zod';

/** A stored value, or undefined if it is missing or damaged: one bad item costs only itself. */
export function parseStored<T>(schema: z.ZodType<T>, text: string | null | undefined): T | undefined {
  if (!text) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
