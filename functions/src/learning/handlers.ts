import type { learningCommands } from '@domain/learning/commands';
import { Refusal } from '@domain/refusal';

import type { Handlers } from '../core/context';
import { won } from '../core/documents';
import { submitTest } from './attempts';
import { publish, unpublish } from './publish';
import { courseRef } from './records';
import { byLocation, missedQuestions, summary } from './report-counts';
import { exportPage, learnerPage } from './report-people';

export const learningHandlers: Handlers<typeof learningCommands> = {
  'learning.publish': publish,
  'learning.unpublish': unpublish,
  'learning.submitTest': submitTest,
  'learning.summary': summary,
  'learning.byLocation': byLocation,
  'learning.byPerson': (ctx, filter) => learnerPage(ctx, filter),
  'learning.export': exportPage,
  'learning.missedQuestions': missedQuestions,

  'learning.takeOver': async (ctx, { courseId }, caller) => {
    const found = await won(courseRef(ctx, courseId).update({ ownerId: caller.id }));
    if (!found) throw new Refusal('common.refusals.notFound');
  },
};
