import { z } from 'zod';

import { partId, type Course } from './course';
import { answers, type Answers } from './grading';

const answerSheet = z.object({ version: z.int(), clientId: z.string(), answers });
export type AnswerSheet = z.infer<typeof answerSheet>;

/** A sheet as a device keeps it, with the text of each chosen option. */
export const keptSheet = answerSheet.extend({ texts: z.record(partId, z.array(z.string())).default({}) });
type KeptSheet = z.infer<typeof keptSheet>;

type Test = Pick<Course, 'questions'>;

export const toKeep = (sheet: AnswerSheet, { questions }: Test): KeptSheet => ({
  ...sheet,
  texts: Object.fromEntries(
    questions.map(({ id, options }) => [
      id,
      options.filter((_, index) => sheet.answers[id]?.includes(index)),
    ]),
  ),
});

/** The answers to an earlier version that this one still offers. */
export const carriedOver = ({ texts }: KeptSheet, { questions }: Test): Answers =>
  Object.fromEntries(
    questions.flatMap(({ id, options, multiple }) => {
      const chosen = texts[id]?.map((text) => options.indexOf(text)) ?? [];
      const fits = chosen.length === 1 || (multiple && chosen.length > 1);
      return fits && !chosen.includes(-1) ? [[id, chosen]] : [];
    }),
  );
