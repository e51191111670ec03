import { z } from 'zod';

import { command } from '../common/command';
import { id, millis } from '../common/fields';
import { answers, type TestResult } from './grading';
import type { CourseSummary, LearnerRow, LocationRow, MissedQuestion, ReportPage } from './report';
import { COURSE_STATES } from './standing';

const course = z.object({ courseId: id });
const search = z.string().max(200).default('');

/** `key` is what the list is ordered by: a name, a time, or null for the id alone. */
const learnerCursor = z.object({ key: z.union([z.string().max(1000), millis]).nullable(), id });
export type LearnerCursor = z.infer<typeof learnerCursor>;

export const learnerFilter = course.extend({
  search,
  locationId: id.optional(),
  state: z.enum(COURSE_STATES).optional(),
  after: learnerCursor.optional(),
});

type LearnerPage = ReportPage<LearnerRow, LearnerCursor>;

export const learningCommands = {
  /** `revision` is the draft that the editor saw. */
  'learning.publish': command('editor', course.extend({ revision: id, announce: z.boolean() })).returns(),
  'learning.unpublish': command('editor', course).returns(),
  'learning.takeOver': command('editor', course).returns(),
  'learning.submitTest': command(
    'staff',
    course.extend({ version: z.int().min(1), clientId: id, answers }),
  ).returns<TestResult>(),
  'learning.summary': command('editor', course).returns<CourseSummary>(),
  'learning.byLocation': command(
    'editor',
    course.extend({ search, after: z.int().min(0).optional() }),
  ).returns<ReportPage<LocationRow, number>>(),
  'learning.byPerson': command('editor', learnerFilter).returns<LearnerPage>(),
  'learning.export': command(
    'editor',
    course.extend({ after: learnerCursor.optional() }),
  ).returns<LearnerPage>(),
  'learning.missedQuestions': command('editor', course).returns<MissedQuestion[]>(),
};

export type LearningRefusal =
  | 'notOwner'
  | 'changedElsewhere'
  | 'incomplete'
  | 'videoMissing'
  | 'tooLarge'
  | 'tooManyCourses'
  | 'notPublished';
