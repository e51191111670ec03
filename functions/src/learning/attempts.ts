import { answerKey, grade, testResult, type Answers, type TestResult } from '@domain/learning/grading';
import { courseStanding } from '@domain/learning/standing';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { parseDoc, stamp } from '../core/documents';
import { requireUser } from '../people/records';
import { keyRef, readPublication } from './records';
import { standingRef, writeStanding } from './standings';

interface Submission {
  courseId: string;
  version: number;
  clientId: string;
  answers: Answers;
}

/** Grades a test against the version that was shown. A resent submission gets its first result again. */
export function submitTest(
  ctx: Context,
  { clientId, ...submission }: Submission,
  caller: User,
): Promise<TestResult> {
  const { courseId, version, answers } = submission;
  const userId = caller.id;
  const attemptRef = ctx.db.collection('attempts').doc(`${clientId}_${userId}`);
  return ctx.db.runTransaction(async (tx) => {
    const earlier = parseDoc(testResult, await tx.get(attemptRef));
    if (earlier) return earlier;

    // Deletion disables first, so reading the person here keeps an attempt from arriving after it.
    const person = await requireUser(ctx, tx, userId);
    if (person.status !== 'active') throw new Refusal('common.refusals.signedOut');
    const course = await readPublication(ctx, courseId, tx);
    if (!course?.published) throw new Refusal('learning.refusals.notPublished');
    const key = parseDoc(answerKey, await tx.get(keyRef(ctx, courseId, version)));
    if (!key?.questions.length) throw new Refusal('common.refusals.notFound');
    const before = parseDoc(courseStanding, await tx.get(standingRef(ctx, { courseId, userId })));

    const result = grade(key, answers);
    const questionIds = key.questions.map(({ id }) => id);
    const now = ctx.now();
    tx.create(attemptRef, { ...submission, ...result, userId, questionIds, createdAt: stamp(now) });
    writeStanding(
      ctx,
      tx,
      { person, courseId, lessonIds: course.publishedLessonIds },
      {
        ...before,
        attempts: (before?.attempts ?? 0) + 1,
        passed: result.passed || before?.passed,
        bestScore: Math.max(result.scorePct, before?.bestScore ?? 0),
        lastAttemptAt: now,
        repeatLessonIds: result.repeatLessonIds,
      },
    );
    return result;
  });
}
