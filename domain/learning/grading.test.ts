import fc from 'fast-check';
import { expect, test } from 'vitest';

import { grade } from './grading';

const options = [0, 1, 2, 3, 4, 5];
const question = fc.record({
  correctIdx: fc.shuffledSubarray(options, { minLength: 1 }),
  /** The options that the learner gets the wrong way round. */
  slips: fc.oneof(fc.constant([]), fc.subarray(options)),
  lessonId: fc.constantFrom('a', 'b', 'c'),
});

test('only an exact set counts, and passing goes by the exact score', () => {
  fc.assert(
    fc.property(
      fc.array(question, { minLength: 1, maxLength: 50, size: 'max' }),
      fc.integer({ min: 0, max: 100 }),
      (drawn, passMark) => {
        const questions = drawn.map((one, index) => ({ ...one, id: `q${index}` }));
        const answers = Object.fromEntries(
          questions.map(({ id, correctIdx, slips }) => [
            id,
            options.filter((option) => correctIdx.includes(option) !== slips.includes(option)),
          ]),
        );
        const wrong = questions.filter(({ slips }) => slips.length > 0);
        const right = questions.length - wrong.length;

        const result = grade({ passMark, questions }, answers);
        expect(result.wrongQuestionIds).toEqual(wrong.map(({ id }) => id));
        expect(result.passed).toBe(right * 100 >= passMark * questions.length);
        expect(result.scorePct * questions.length).toBeLessThanOrEqual(right * 100);
        expect((result.scorePct + 1) * questions.length).toBeGreaterThan(right * 100);
        expect(result.repeatLessonIds).toEqual([...new Set(wrong.map(({ lessonId }) => lessonId))]);
      },
    ),
  );
});

test('two of three is shown as 66 and misses a pass mark of 67; no answer is a wrong one', () => {
  const questions = ['a', 'b', 'c'].map((id) => ({ id, correctIdx: [0], lessonId: 'l' }));
  expect(grade({ passMark: 67, questions }, { a: [0], b: [0] })).toMatchObject({
    scorePct: 66,
    passed: false,
    wrongQuestionIds: ['c'],
  });
});
