import { CardLesson } from './card-lesson';
import type { LessonProps } from './onward-button';

export function LessonView(props: LessonProps) {
  return <CardLesson key={props.lesson.id} {...props} />;
}
