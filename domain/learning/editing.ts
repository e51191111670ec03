import { OPTIONS_MIN, type CourseContent, type DraftQuestion, type Flashcard, type Lesson } from './course';

export const BLANK_COURSE: CourseContent = {
  title: '',
  description: '',
  passMark: 80,
  lessons: [],
  questions: [],
};

export const blankCard = (id: string): Flashcard => ({ id, front: '', back: '' });

export const blankLesson = (kind: Lesson['kind'], newId: () => string): Lesson => ({
  id: newId(),
  kind,
  title: '',
  cards: kind === 'cards' ? [blankCard(newId())] : [],
  videoUrl: null,
  durationSec: null,
});

/** Questions tend to come in runs about one lesson, so a new one starts with the lesson of the one before. */
export const blankQuestion = (id: string, { lessons, questions }: CourseContent): DraftQuestion => ({
  id,
  text: '',
  options: Array<string>(OPTIONS_MIN).fill(''),
  correctIdx: [],
  lessonId: questions.at(-1)?.lessonId ?? lessons[0]?.id ?? null,
});

export const withEdited = <Part extends { id: string }>(
  parts: Part[],
  id: string,
  edit: (part: Part) => Part,
) => parts.map((part) => (part.id === id ? edit(part) : part));

export const without = <Part extends { id: string }>(parts: Part[], id: string) =>
  parts.filter((part) => part.id !== id);

/** The list with one part a place further up (-1) or down (1). */
export function withMoved<Part extends { id: string }>(parts: Part[], id: string, by: -1 | 1): Part[] {
  const from = parts.findIndex((part) => part.id === id);
  const [moving, other] = [parts[from], parts[from + by]];
  if (!moving || !other) return parts;
  return parts.map((part) => (part === moving ? other : part === other ? moving : part));
}

/** The right answers keep pointing to the same options. */
export const withoutOption = (question: DraftQuestion, removed: number): DraftQuestion => ({
  ...question,
  options: question.options.filter((_, index) => index !== removed),
  correctIdx: question.correctIdx
    .filter((index) => index !== removed)
    .map((index) => (index > removed ? index - 1 : index)),
});
