import fc from 'fast-check';
import { expect, test } from 'vitest';

import { hundredthsPlayed, mergeProgress, NOTHING_YET, resumeAt } from './progress';

const deck = ['a', 'b', 'c', 'd'];
const watching = (from, to, duration = 200) => ({
  ...NOTHING_YET,
  played: hundredthsPlayed(from, to, duration),
});
const mergeAll = (gains) => gains.reduce((sum, gain) => mergeProgress(sum, gain, deck), NOTHING_YET);

const second = fc.double({ min: 0, max: 200, noNaN: true });
const gain = fc.oneof(
  fc
    .subarray([...deck, 'removed'], { maxLength: 2 })
    .map((knownCardIds) => ({ ...NOTHING_YET, knownCardIds })),
  fc.tuple(fc.nat(200), fc.nat(120)).map(([from, length]) => watching(from, from + length)),
);

test('merging in any order, grouping and repetition gives the same progress', () => {
  const shuffled = fc
    .array(gain)
    .chain((gains) =>
      fc.tuple(
        fc.constant(gains),
        fc.shuffledSubarray([...gains, ...gains], { minLength: 2 * gains.length }),
      ),
    );
  fc.assert(
    fc.property(shuffled, fc.nat(20), ([gains, reordered], cut) => {
      const devices = [mergeAll(reordered.slice(0, cut)), mergeAll(reordered.slice(cut))];
      expect(mergeAll(devices)).toEqual(mergeAll(gains));
    }),
  );
});

test('a merge lowers nothing, also when the deck has grown', () => {
  fc.assert(
    fc.property(fc.array(gain), gain, (gains, late) => {
      const before = mergeAll(gains);
      const after = mergeProgress(late, before, [...deck, 'new']);
      expect(after.completed || !before.completed).toBe(true);
      expect(after.watchedPct).toBeGreaterThanOrEqual(before.watchedPct);
      expect(after.knownCardIds).toEqual(expect.arrayContaining(before.knownCardIds));
    }),
  );
});

test('a stretch counts the same however it is cut up', () => {
  fc.assert(
    fc.property(fc.array(second, { minLength: 2 }), (times) => {
      const cuts = times.toSorted((a, b) => a - b);
      const pieces = cuts.slice(1).map((to, index) => watching(cuts[index], to));
      expect(mergeAll(pieces)).toEqual(mergeAll([watching(cuts[0], cuts.at(-1))]));
    }),
  );
});

test('a video of 200 s resumes at 100 s, completes at 180 s, and an old 40% changes nothing', () => {
  const half = mergeAll([watching(0, 100)]);
  expect(resumeAt(half, 200)).toBe(100);
  expect(mergeAll([half, watching(100, 179.9)])).toMatchObject({ completed: false, watchedPct: 89 });
  const done = mergeAll([half, watching(100, 180)]);
  expect(done).toMatchObject({ completed: true, watchedPct: 90 });
  expect(mergeAll([done, mergeAll([watching(0, 80)])])).toEqual(done);
});

test('seeking to the end, or watching one part again and again, completes nothing', () => {
  const skimmed = mergeAll([watching(0, 20), watching(0, 20), watching(198, 200)]);
  expect(skimmed).toMatchObject({ completed: false, watchedPct: 11 });
  expect(resumeAt(skimmed, 200)).toBe(20);
});
