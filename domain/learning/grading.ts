import { z } from 'zod';

import { sameSet } from '../common/lists';
import { optionIndexes, partId, QUESTIONS_MAX } from './course';

/** `answerKeys/{courseId_version}`. It outlives its version, so that a test is graded as it was shown. */
export const answerKey = z.object({
  passMark: z.int(),
  questions: z.array(z.object({ id: partId, correctIdx: optionIndexes, lessonId: partId.nullable() })),
});
export type AnswerKey = z.infer<typeof answerKey>;

/** The chosen options, by question. */
export const answers = z
  .record(partId, optionIndexes)
  .refine((given) => Object.keys(given).length <= QUESTIONS_MAX);
export type Answers = z.infer<typeof answers>;

/** What a learner is told. It says which questions were wrong, never which options are right. */
export const testResult = z.object({
  scorePct: z.int(),
  passed: z.boolean(),
  wrongQuestionIds: z.array(partId),
  repeatLessonIds: z.array(partId),
});
export type TestResult = z.infer<typeof testResult>;

export function grade({ passMark, questions }: AnswerKey, given: Answers): TestResult {
  const wrong = questions.filter(({ id, correctIdx }) => !sameSet(correctIdx, given[id] ?? []));
  // Rounded down, the score reaches the pass mark exactly when the unrounded one does.
  const scorePct = Math.floor(((questions.length - wrong.length) * 100) / questions.length);
  return {
    scorePct,
    passed: scorePct >= passMark,
    wrongQuestionIds: wrong.map(({ id }) => id),
    repeatLessonIds: [...new Set(wrong.flatMap(({ lessonId }) => lessonId ?? []))],
  };
}
