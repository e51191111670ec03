import { useMemo } from 'react';

import type { CourseOutline } from '@domain/learning/catalogue';
import { learnerLessonId, NOTHING_YET, type Achievement } from '@domain/learning/progress';
import { standingId, stateOf, type CourseStanding, type CourseState } from '@domain/learning/standing';

import { LEARNER_PATHS } from '@/services/learning/learner-records';
import { useLearner, type LearnerRecords } from '@/stores/learner';

import { useMe } from '../auth/use-me';
import type { Loading } from '../data/use-live';
import { useCourse, useCourseOutlines } from './use-courses';

export interface MyCourse extends CourseOutline {
  state: CourseState;
  /** Begun, with a lesson or the test still open. A passed course is again so once it gains a lesson. */
  inProgress: boolean;
  lessonsDone: number;
  standing: CourseStanding | undefined;
  lastActiveAt: number;
}

/** Holds a request back until the person's own records are there too, so that no screen starts from "nothing done". */
function useWithRecords<T>({ data, error, refetch }: Loading<T>): Loading<T> {
  const synced = useLearner((learner) => learner.synced.length === LEARNER_PATHS.length);
  const failure = useLearner((learner) => learner.error);
  return { data: synced ? data : undefined, error: error ?? failure, refetch };
}

function withProgress(course: CourseOutline, userId: string, records: LearnerRecords): MyCourse {
  const whose = { courseId: course.id, userId };
  const standing = records.courseStandings?.[standingId(whose)];
  const started = course.lessonIds.flatMap(
    (lessonId) => records.progress?.[learnerLessonId({ ...whose, lessonId })] ?? [],
  );
  const done = started.filter(({ completed }) => completed).map(({ lessonId }) => lessonId);
  const { state, complete } = stateOf(course.lessonIds, done, standing?.passed ?? false);
  const begun = !!standing || started.length > 0;
  return {
    ...course,
    state: begun ? state : 'notStarted',
    inProgress: begun && (!complete || (course.hasTest && state !== 'passed')),
    lessonsDone: done.length,
    standing,
    lastActiveAt: Math.max(standing?.updatedAt ?? 0, ...started.map(({ updatedAt }) => updatedAt)),
  };
}

const rankOf = ({ inProgress, state }: MyCourse) => (inProgress ? 0 : state === 'notStarted' ? 1 : 2);

/** The published courses with how far the person is: those in progress first, the finished ones last. */
export function useMyCourses(): Loading<MyCourse[]> {
  const userId = useMe().id;
  const records = useLearner((learner) => learner.records);
  const { data: outlines, ...request } = useWithRecords(useCourseOutlines());
  const data = useMemo(
    () =>
      outlines
        ?.map((course) => withProgress(course, userId, records))
        .sort((a, b) => rankOf(a) - rankOf(b) || b.lastActiveAt - a.lastActiveAt),
    [outlines, records, userId],
  );
  return { ...request, data };
}

/** One published course, and how far the person is in it. */
export function useMyCourse(courseId: string) {
  const whose = { courseId, userId: useMe().id };
  const { progress, courseStandings } = useLearner((learner) => learner.records);
  return {
    course: useWithRecords(useCourse(courseId)),
    standing: courseStandings?.[standingId(whose)],
    progressOf: (lessonId: string): Achievement =>
      progress?.[learnerLessonId({ ...whose, lessonId })] ?? NOTHING_YET,
  };
}
