import type { Lesson } from './course';
import { lessonsToRepeat, type CourseStanding } from './standing';

/** The lessons to do after this one, in order: later ones that are open or to be repeated, then earlier open ones. */
export function lessonsAfter(
  lessons: Lesson[],
  lessonId: string,
  isDone: (lessonId: string) => boolean,
  standing?: CourseStanding,
): Lesson[] {
  const ids = lessons.map(({ id }) => id);
  const place = ids.indexOf(lessonId);
  const toRepeat = lessonsToRepeat(ids, standing);
  return [
    ...lessons.slice(place + 1).filter(({ id }) => !isDone(id) || toRepeat.includes(id)),
    ...lessons.slice(0, place).filter(({ id }) => !isDone(id)),
  ];
}
