import type { Course, Lesson } from '@domain/learning/course';
import type { Achievement } from '@domain/learning/progress';
import type { CourseStanding } from '@domain/learning/standing';

export interface LessonProps {
  course: Course;
  lesson: Lesson;
  progress: Achievement;
  /** False in an editor's preview, where nothing is recorded and nothing leads on. */
  forReal: boolean;
  /** The lessons that the learner has still to do, the next one first. */
  ahead?: Lesson[];
  standing?: CourseStanding;
}
