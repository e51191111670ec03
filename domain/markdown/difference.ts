import { z } from 'zod';

/** What changed between two wordings, as plain JSON. `compareWordings` makes one. */
export const difference = z.object({
  /** In reading order; none when the words are the same. `skipped` stands for unchanged text that is left out. */
  pieces: z.array(z.object({ kind: z.enum(['same', 'added', 'removed', 'skipped']), text: z.string() })),
  /** Whether more changed than the pieces hold. */
  cut: z.boolean(),
});

export type Difference = z.infer<typeof difference>;
export type Piece = Difference['pieces'][number];
