import { isBlankCard, type CourseContent, type DraftQuestion, type Lesson } from './course';

/** Something that keeps a course from being published. `number` and `card` count from 1. */
export type Gap =
  | { part: 'details'; kind: 'title' }
  | { part: 'lessons'; kind: 'lessons' }
  | { part: 'lessons'; kind: LessonGap; id: string; number: number; card?: number }
  | { part: 'test'; kind: QuestionGap; id: string; number: number };

type LessonGap = 'lessonTitle' | 'video' | 'cards' | 'cardSide';
type QuestionGap = 'questionText' | 'option' | 'sameOptions' | 'correct' | 'questionLesson';

const isBlank = (text: string) => text.trim() === '';

function lessonGaps({ kind, title, cards, videoUrl, durationSec }: Lesson) {
  const gaps: { kind: LessonGap; card?: number }[] = [];
  if (isBlank(title)) gaps.push({ kind: 'lessonTitle' });
  if (kind === 'video' && !(videoUrl && durationSec)) gaps.push({ kind: 'video' });
  if (kind === 'cards' && cards.every(isBlankCard)) gaps.push({ kind: 'cards' });
  const halfDone = cards.findIndex(({ front, back }) => isBlank(front) !== isBlank(back));
  if (halfDone >= 0) gaps.push({ kind: 'cardSide', card: halfDone + 1 });
  return gaps;
}

function questionGaps({ text, options, correctIdx, lessonId }: DraftQuestion, lessons: Lesson[]) {
  const gaps: QuestionGap[] = [];
  if (isBlank(text)) gaps.push('questionText');
  if (options.some(isBlank)) gaps.push('option');
  else if (new Set(options.map((option) => option.trim())).size < options.length) gaps.push('sameOptions');
  if (correctIdx.length === 0 || correctIdx.some((index) => index >= options.length)) gaps.push('correct');
  if (!lessons.some(({ id }) => id === lessonId)) gaps.push('questionLesson');
  return gaps;
}

/** Everything that is incomplete, in the order of the builder. */
export function gapsOf({ title, lessons, questions }: CourseContent): Gap[] {
  const gaps: Gap[] = [];
  if (isBlank(title)) gaps.push({ part: 'details', kind: 'title' });
  if (lessons.length === 0) gaps.push({ part: 'lessons', kind: 'lessons' });
  for (const [index, lesson] of lessons.entries()) {
    for (const gap of lessonGaps(lesson))
      gaps.push({ ...gap, part: 'lessons', id: lesson.id, number: index + 1 });
  }
  for (const [index, question] of questions.entries()) {
    for (const kind of questionGaps(question, lessons))
      gaps.push({ kind, part: 'test', id: question.id, number: index + 1 });
  }
  return gaps;
}
