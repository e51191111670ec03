import {
  arrayUnion,
  deleteDoc,
  doc,
  maximum,
  orderBy,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import { instant } from '@domain/common/fields';
import { courseCatalogue } from '@domain/learning/catalogue';
import { courseDraft, courseVersion, type CourseContent } from '@domain/learning/course';
import {
  achievement,
  hasRisen,
  learnerLessonId,
  lessonProgress,
  mergeProgress,
  NOTHING_YET,
  type Achievement,
  type LearnerLesson,
} from '@domain/learning/progress';
import { lessonReviews, supersedes, type CardReview } from '@domain/learning/review';
import { courseStanding } from '@domain/learning/standing';
import { Refusal } from '@domain/refusal';

import { db } from './firebase';
import { docSource, listSource } from './sources';

export const courseCatalogueSource = () => docSource('catalogue', 'courses', courseCatalogue);

export const COURSE_VERSIONS = 'courseVersions';

export const courseVersionSource = (id: string) => docSource(COURSE_VERSIONS, id, courseVersion);

export const courseDraftSource = (courseId: string) => docSource('courses', courseId, courseDraft);

export const courseDraftsSource = (limit: number) =>
  listSource({
    path: 'courses',
    key: ['all'],
    schema: courseDraft,
    constraints: [orderBy('updatedAt', 'desc')],
    limit,
  });

/** Saves a draft as `revision`, unless the stored one is none of the revisions that this content builds on. */
export function saveCourseDraft(
  courseId: string,
  content: CourseContent,
  { ownerId, revision, buildsOn }: { ownerId: string; revision: string; buildsOn: string[] },
): Promise<void> {
  const ref = doc(db(), 'courses', encodeURIComponent(courseId));
  const fields = { ...content, revision, updatedAt: serverTimestamp() };
  return runTransaction(db(), async (tx) => {
    const stored = await tx.get(ref);
    if (!stored.exists())
      tx.set(ref, { ...fields, ownerId, published: false, version: 0, publishedRevision: null });
    else if (stored.get('ownerId') !== ownerId) throw new Refusal('learning.refusals.notOwner');
    else if (buildsOn.includes(stored.get('revision'))) tx.update(ref, fields);
    else throw new Refusal('learning.refusals.changedElsewhere');
  });
}

export const deleteCourseDraft = (courseId: string) => deleteDoc(doc(db(), 'courses', courseId));

const dated = { id: z.string(), updatedAt: instant };

const schemas = {
  progress: lessonProgress.extend(dated),
  reviews: lessonReviews.extend(dated),
  courseStandings: courseStanding.extend(dated),
};

/** A learner's own records, by collection. */
export type LearnerRows = { [Path in keyof typeof schemas]: z.infer<(typeof schemas)[Path]> };
export type LearnerPath = keyof LearnerRows;

export const learnerSchemas: { [Path in LearnerPath]: z.ZodType<LearnerRows[Path]> } = schemas;

/** A learner's records that changed at or after a time, oldest first. */
export const learnerChangesSource = <Path extends LearnerPath>(path: Path, userId: string, since: number) =>
  listSource<LearnerRows[Path]>({
    path,
    key: ['changed', userId, since],
    schema: learnerSchemas[path],
    constraints: [
      where('userId', '==', userId),
      where('updatedAt', '>=', Timestamp.fromMillis(since)),
      orderBy('updatedAt'),
    ],
    limit: 200,
  });

/** Merges in a transaction, since what two devices achieved apart may complete a lesson together. */
export function saveProgress(lesson: LearnerLesson, gained: Achievement, deck: string[]): Promise<void> {
  const ref = doc(db(), 'progress', learnerLessonId(lesson));
  return runTransaction(db(), async (tx) => {
    const stored = achievement.safeParse((await tx.get(ref)).data()).data;
    const merged = mergeProgress(stored ?? NOTHING_YET, gained, deck);
    if (stored && !hasRisen(stored, merged)) return;
    // The rules judge a write before the transaction notices that another device came first. Plain values would then
    // be refused for lowering progress, and not be tried again.
    const rise = {
      ...((merged.completed || !stored) && { completed: merged.completed }),
      watchedPct: maximum(merged.watchedPct),
      knownCardIds: arrayUnion(...merged.knownCardIds),
      played: arrayUnion(...merged.played),
    };
    tx.set(ref, { ...lesson, ...rise, updatedAt: serverTimestamp() }, { merge: true });
  });
}

export function saveReview(lesson: LearnerLesson, cardId: string, review: CardReview): Promise<void> {
  const ref = doc(db(), 'reviews', learnerLessonId(lesson));
  return runTransaction(db(), async (tx) => {
    const stored = lessonReviews.safeParse((await tx.get(ref)).data()).data;
    if (!supersedes(review, stored?.cards[cardId])) return;
    const change = { cards: { [cardId]: review }, lastCardId: cardId, updatedAt: serverTimestamp() };
    tx.set(ref, { ...lesson, ...change }, { merge: true });
  });
}
