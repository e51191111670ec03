import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { carriedOver, keptSheet, toKeep, type AnswerSheet } from '@domain/learning/answer-sheet';
import type { Course } from '@domain/learning/course';

import { drafts } from '@/services/drafts';

/** A test's answers so far. Under a `draftName` they survive a closed app, and a new version of the course. */
export function useAnswerSheet(course: Course, draftName: string | undefined) {
  const { version } = course;
  const blank = (): AnswerSheet => ({ version, clientId: randomUUID(), answers: {} });
  const [sheet, setSheet] = useState(() => {
    const kept = draftName ? drafts.peek(draftName, keptSheet) : undefined;
    if (kept?.version === version) return { version, clientId: kept.clientId, answers: kept.answers };
    return { ...blank(), answers: kept ? carriedOver(kept, course) : {} };
  });
  return {
    sheet,
    /** The same answers keep their id, so sending them again counts once. Changed ones are a new attempt. */
    choose(questionId: string, chosen: number[]) {
      const next = { ...blank(), answers: { ...sheet.answers, [questionId]: chosen } };
      setSheet(next);
      if (draftName) drafts.write(draftName, toKeep(next, course)).catch(console.warn);
    },
    clear() {
      setSheet(blank());
      if (draftName) drafts.remove([draftName]).catch(console.warn);
    },
  };
}
