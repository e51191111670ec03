import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';

import { answers } from '@domain/learning/grading';

import { drafts } from '@/services/drafts';

const answerSheet = z.object({ version: z.int(), clientId: z.string(), answers });
export type AnswerSheet = z.infer<typeof answerSheet>;

/** A test's answers so far. Under a `draftName` they survive a closed app. */
export function useAnswerSheet(version: number, draftName: string | undefined) {
  const blank = (): AnswerSheet => ({ version, clientId: randomUUID(), answers: {} });
  const [sheet, setSheet] = useState(() => {
    const kept = draftName ? drafts.peek(draftName, answerSheet) : undefined;
    return kept?.version === version ? kept : blank();
  });
  return {
    sheet,
    /** The same answers keep their id, so sending them again counts once. Changed ones are a new attempt. */
    choose(questionId: string, chosen: number[]) {
      const next = { ...blank(), answers: { ...sheet.answers, [questionId]: chosen } };
      setSheet(next);
      if (draftName) drafts.write(draftName, next).catch(console.warn);
    },
    clear() {
      setSheet(blank());
      if (draftName) drafts.remove([draftName]).catch(console.warn);
    },
  };
}
