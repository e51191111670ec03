import { CardLesson } from './card-lesson';
import type { LessonProps } from './lesson-props';
import { VideoLesson } from './video-lesson';

const views = { cards: CardLesson, video: VideoLesson };

export function LessonView(props: LessonProps) {
  const View = views[props.lesson.kind];
  return <View key={props.lesson.id} {...props} />;
}
