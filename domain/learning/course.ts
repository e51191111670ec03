import { z } from 'zod';

import { id, instant, TITLE_MAX } from '../common/fields';
import { fileUrl } from '../files/url';

export const COURSES_MAX = 500;
export const DESCRIPTION_MAX = 2000;
export const LESSONS_MAX = 50;
export const CARDS_MAX = 200;
export const CARD_TEXT_MAX = 1000;
export const QUESTIONS_MAX = 50;
export const QUESTION_TEXT_MAX = 500;
export const OPTIONS_MIN = 2;
export const OPTIONS_MAX = 6;
export const OPTION_TEXT_MAX = 200;

/** A course is one document, and Firestore allows 1 MiB. */
export const COURSE_BYTES_MAX = 800_000;

/** The id of a lesson, card or question. It is short, since the catalogue lists every lesson's. */
export const partId = z.string().regex(/^[A-Za-z0-9]{1,20}$/);

export const optionIndexes = z
  .array(
    z
      .int()
      .min(0)
      .max(OPTIONS_MAX - 1),
  )
  .max(OPTIONS_MAX);

const flashcard = z.object({
  id: partId,
  front: z.string().max(CARD_TEXT_MAX),
  back: z.string().max(CARD_TEXT_MAX),
});
export type Flashcard = z.infer<typeof flashcard>;

const lesson = z.object({
  id: partId,
  kind: z.enum(['cards', 'video']),
  title: z.string().max(TITLE_MAX),
  cards: z.array(flashcard).max(CARDS_MAX),
  videoUrl: fileUrl.nullable(),
  durationSec: z.number().positive().nullable(),
});
export type Lesson = z.infer<typeof lesson>;

const questionText = z.object({
  id: partId,
  text: z.string().max(QUESTION_TEXT_MAX),
  options: z.array(z.string().max(OPTION_TEXT_MAX)).min(OPTIONS_MIN).max(OPTIONS_MAX),
});

const draftQuestion = questionText.extend({
  correctIdx: optionIndexes,
  /** The lesson to repeat after a wrong answer. */
  lessonId: partId.nullable(),
});
export type DraftQuestion = z.infer<typeof draftQuestion>;

/** What an editor types. It may be incomplete; `gapsOf` says where. Lessons are in their order. */
export const courseContent = z.object({
  title: z.string().max(TITLE_MAX),
  description: z.string().max(DESCRIPTION_MAX),
  passMark: z.int().min(0).max(100),
  lessons: z.array(lesson).max(LESSONS_MAX),
  questions: z.array(draftQuestion).max(QUESTIONS_MAX),
});
export type CourseContent = z.infer<typeof courseContent>;

/** `courses/{id}`: the draft, which only editors read. */
export const courseDraft = courseContent.extend({
  id,
  ownerId: id,
  published: z.boolean(),
  /** The latest version that was published; 0 before the first. */
  version: z.int(),
  /** New with every save, so that two windows notice each other. */
  revision: id,
  publishedRevision: id.nullable(),
  updatedAt: instant,
});
export type CourseDraft = z.infer<typeof courseDraft>;

/** `courseVersions/{courseId_version}`: what learners get. It never changes, and exists only while it is the published one. */
export const courseVersion = courseContent.extend({
  courseId: id,
  version: z.int(),
  questions: z.array(questionText.extend({ multiple: z.boolean() })),
});
export type Course = z.infer<typeof courseVersion>;
export type Question = Course['questions'][number];

export const versionId = (courseId: string, version: number) => `${courseId}_${version}`;

/** A draft as learners see it: without the right answers. */
export function versionOf(content: CourseContent, courseId: string, version: number): Course {
  return {
    courseId,
    version,
    title: content.title.trim(),
    description: content.description.trim(),
    passMark: content.passMark,
    lessons: content.lessons.map((one) => ({
      ...one,
      cards: one.cards.filter((card) => !isBlankCard(card)),
    })),
    questions: content.questions.map((question) => ({
      id: question.id,
      text: question.text,
      options: question.options,
      multiple: new Set(question.correctIdx).size > 1,
    })),
  };
}

/** A row of the builder that was never filled in. Publishing leaves it out. */
export const isBlankCard = ({ front, back }: Flashcard) => !front.trim() && !back.trim();

export const isTooLarge = (content: CourseContent) =>
  new TextEncoder().encode(JSON.stringify(content)).length > COURSE_BYTES_MAX;

export const coursePath = (courseId: string) => `/courses/${courseId}`;
