import { z } from 'zod';

import { curve, emptyCurve, extendCurve } from './curve';
import { sumByPlace, sumOf, type Progress } from './progress';
import { isCounted, type UnnamedReader } from './reader';

/** A report's numbers. They name nobody. */
export const figures = z.object({
  places: z.record(z.string(), z.object({ asked: z.number(), confirmed: z.number() })),
  curve,
  /** The time of the newest confirmation among them. */
  latest: z.number(),
});
export type Figures = z.infer<typeof figures>;

/** The figures after these people, who were outstanding in them, have confirmed. */
export function withConfirmed(before: Figures, readers: UnnamedReader[]): Figures {
  const times = readers.flatMap(({ confirmation }) => confirmation?.at ?? []);
  return {
    places: sumByPlace([
      ...Object.entries(before.places),
      ...readers.map(({ placeId }) => [placeId, { asked: 0, confirmed: 1 }] as const),
    ]),
    curve: extendCurve(before.curve, times),
    latest: times.reduce((latest, time) => Math.max(latest, time), before.latest),
  };
}

export function figuresOf(readers: UnnamedReader[], askedAt: number): Figures {
  const asked = readers.filter(isCounted);
  const places = sumByPlace(asked.map(({ placeId }) => [placeId, { asked: 1, confirmed: 0 }]));
  return withConfirmed(
    { places, curve: emptyCurve(askedAt), latest: 0 },
    asked.filter(({ confirmation }) => confirmation),
  );
}

export function addUpTo({ places, curve: { counts } }: Figures, total: Progress): boolean {
  const { asked, confirmed } = sumOf(Object.values(places));
  const charted = counts.reduce((sum, count) => sum + count, 0);
  return asked === total.asked && confirmed === total.confirmed && charted === total.confirmed;
}
