import { endOfDay } from 'date-fns/endOfDay';
import { useMemo } from 'react';

import { learnerLessonId } from '@domain/learning/progress';
import { dueCards, type StudyCard } from '@domain/learning/review';
import { standingId } from '@domain/learning/standing';

import { useLearner } from '@/stores/learner';

import { useMe } from '../auth/use-me';
import type { Loading } from '../data/use-live';
import { useNow } from '../ui/use-now';
import { useCourses } from './use-courses';
import { useMyCourses } from './use-my-courses';

/** The cards that are due today, the most urgent first. */
export function useDueCards(): Loading<StudyCard[]> {
  const userId = useMe().id;
  const tonight = endOfDay(useNow()).getTime();
  const { reviews, courseStandings } = useLearner((learner) => learner.records);
  const mine = useMyCourses();

  // Only courses that may have something due are opened.
  const waiting = new Set(
    Object.values(reviews ?? {})
      .filter(({ cards }) => Object.values(cards).some(({ dueAt }) => dueAt <= tonight))
      .map(({ courseId }) => courseId),
  );
  const courses = useCourses(
    mine.data?.filter(({ id, standing }) => waiting.has(id) || !!standing?.repeatLessonIds.length) ?? [],
  );

  const data = useMemo(
    () =>
      courses
        ?.flatMap((course) => {
          const whose = { courseId: course.courseId, userId };
          const reviewsOf = (lessonId: string) => reviews?.[learnerLessonId({ ...whose, lessonId })]?.cards;
          return dueCards(course, reviewsOf, courseStandings?.[standingId(whose)], tonight);
        })
        .sort((a, b) => a.dueAt - b.dueAt),
    [courses, reviews, courseStandings, tonight, userId],
  );
  return { ...mine, data: mine.data && data };
}
