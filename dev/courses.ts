import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import type { CourseContent, Lesson } from '@domain/learning/course';
import { learnerLessonId, mergeProgress, NOTHING_YET } from '@domain/learning/progress';
import type { User } from '@domain/people/user';

import type { Backend } from './backend';

/** Stores a draft as the builder would, and returns its revision. */
export async function saveDraft(
  { db }: Backend,
  owner: User,
  courseId: string,
  content: CourseContent,
): Promise<string> {
  const ref = db.collection('courses').doc(courseId);
  const revision = randomUUID();
  const before = (await ref.get()).data() ?? {
    ownerId: owner.id,
    published: false,
    version: 0,
    publishedRevision: null,
  };
  await ref.set({ ...before, ...content, revision, updatedAt: FieldValue.serverTimestamp() });
  return revision;
}

export async function publishCourse(
  backend: Backend,
  owner: User,
  courseId: string,
  content: CourseContent,
): Promise<void> {
  const revision = await saveDraft(backend, owner, courseId, content);
  await backend.call(owner, 'learning.publish', { courseId, revision, announce: false });
}

/** Stores that a learner knows a lesson's first cards, or all of them, and delivers the trigger. Returns the record's id. */
export async function learnCards(
  backend: Backend,
  learner: User,
  courseId: string,
  lesson: Lesson,
  count = Infinity,
): Promise<string> {
  const whose = { userId: learner.id, courseId, lessonId: lesson.id };
  const deck = lesson.cards.map(({ id }) => id);
  const progress = mergeProgress(NOTHING_YET, { ...NOTHING_YET, knownCardIds: deck.slice(0, count) }, deck);
  const id = learnerLessonId(whose);
  await backend.db
    .collection('progress')
    .doc(id)
    .set({ ...whose, ...progress, updatedAt: FieldValue.serverTimestamp() });
  await backend.fire('progressWritten', id);
  return id;
}
