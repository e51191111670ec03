import { z } from 'zod';

import { id, instant } from '../common/fields';
import { hasAccess } from '../people/roles';
import type { DirectoryEntry } from '../people/user';
import { partId } from './course';

const STARTED_STATES = ['underWay', 'complete', 'passed'] as const;
export const COURSE_STATES = ['notStarted', ...STARTED_STATES] as const;
export type CourseState = (typeof COURSE_STATES)[number];

/** `courseStandings/{courseId_userId}`: the server's row for someone who has started a course. */
export const courseStanding = z.object({
  userId: id,
  courseId: id,
  /** The person's location now. */
  locationId: id.nullable(),
  /** Whether the person is active staff now. Reports count only these. */
  active: z.boolean(),
  state: z.enum(STARTED_STATES),
  /** Whether every current lesson is done. The test can be passed without that. */
  complete: z.boolean(),
  doneLessonIds: z.array(partId),
  attempts: z.int(),
  passed: z.boolean(),
  bestScore: z.int().nullable(),
  lastAttemptAt: instant.nullable(),
  /** The lessons behind the wrong answers of the last attempt. */
  repeatLessonIds: z.array(partId),
});
export type CourseStanding = z.infer<typeof courseStanding>;

export const standingId = ({ courseId, userId }: { courseId: string; userId: string }) =>
  `${courseId}_${userId}`;

/** What a standing repeats of its person, so that reports can count by it. */
export const placeOf = ({ locationId, status, roles }: DirectoryEntry) => ({
  locationId,
  active: status === 'active' && hasAccess(roles, 'staff'),
});

/** How far someone who has started is, by the lessons that the course has now. */
export function stateOf(lessonIds: readonly string[], doneLessonIds: readonly string[], passed: boolean) {
  const complete = lessonIds.every((lessonId) => doneLessonIds.includes(lessonId));
  return { complete, state: passed ? 'passed' : complete ? 'complete' : 'underWay' } as const;
}

/** Those of a course's lessons that the last attempt showed gaps in, for as long as the test is not passed. */
export const lessonsToRepeat = (lessonIds: string[], standing: CourseStanding | undefined) =>
  lessonIds.filter((lessonId) => !standing?.passed && standing?.repeatLessonIds.includes(lessonId));
