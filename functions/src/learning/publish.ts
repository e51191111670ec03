import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { sameSet } from '@domain/common/lists';
import { catalogueEntryOf, courseCatalogue } from '@domain/learning/catalogue';
import { courseDraft, COURSES_MAX, isTooLarge, versionOf, type CourseDraft } from '@domain/learning/course';
import { gapsOf } from '@domain/learning/gaps';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import { audit } from '../core/audit';
import type { Context } from '../core/context';
import { parseDoc, parseDocs } from '../core/documents';
import { announceCourse } from './announce';
import { courseRef, keyRef, publishedFacts, readPublication, versionRef } from './records';
import { restateCourse } from './standings';
import { requireVideos } from './videos';

const catalogueRef = (ctx: Context) => ctx.db.doc('catalogue/courses');

async function requireOwnDraft(ctx: Context, tx: Transaction, courseId: string, caller: User) {
  const [draft] = parseDocs(courseDraft, [await tx.get(courseRef(ctx, courseId))]);
  if (!draft) throw new Refusal('common.refusals.notFound');
  if (draft.ownerId !== caller.id) throw new Refusal('learning.refusals.notOwner');
  return draft;
}

async function requirePublishable(ctx: Context, tx: Transaction, draft: CourseDraft): Promise<void> {
  if (gapsOf(draft).length > 0) throw new Refusal('learning.refusals.incomplete');
  if (isTooLarge(draft)) throw new Refusal('learning.refusals.tooLarge');
  await requireVideos(ctx, draft);
  if (draft.published) return;
  const catalogue = parseDoc(courseCatalogue, await tx.get(catalogueRef(ctx)));
  if (Object.keys(catalogue?.entries ?? {}).length >= COURSES_MAX) {
    throw new Refusal('learning.refusals.tooManyCourses', { limit: COURSES_MAX });
  }
}

/** Makes the draft the next version. Publishing the same revision again changes nothing. */
export function publish(
  ctx: Context,
  { courseId, revision, announce }: { courseId: string; revision: string; announce: boolean },
  caller: User,
): Promise<void> {
  return ctx.db.runTransaction(async (tx) => {
    const draft = await requireOwnDraft(ctx, tx, courseId, caller);
    if (draft.published && draft.publishedRevision === revision) return;
    if (draft.revision !== revision) throw new Refusal('learning.refusals.changedElsewhere');
    await requirePublishable(ctx, tx, draft);
    const before = await readPublication(ctx, courseId, tx);

    const version = draft.version + 1;
    const course = versionOf(draft, courseId, version);
    const entry = catalogueEntryOf(course);
    tx.delete(versionRef(ctx, courseId, draft.version));
    tx.create(versionRef(ctx, courseId, version), course);
    tx.create(keyRef(ctx, courseId, version), { passMark: draft.passMark, questions: draft.questions });
    tx.set(catalogueRef(ctx), { entries: { [courseId]: entry } }, { merge: true });
    tx.update(courseRef(ctx, courseId), {
      published: true,
      version,
      publishedRevision: revision,
      ...publishedFacts(course),
    });
    audit(ctx, tx, { action: 'publishedCourse', actorId: caller.id, detail: course.title });
    if (announce) announceCourse.enqueue(ctx, tx, { courseId, version, title: course.title, after: null });
    if (before && !sameSet(before.publishedLessonIds, entry.lessonIds)) {
      restateCourse.enqueue(ctx, tx, { courseId, after: null });
    }
  });
}

/** Takes a course away from learners. Their progress stays, for its report and for its return. */
export function unpublish(ctx: Context, { courseId }: { courseId: string }, caller: User): Promise<void> {
  return ctx.db.runTransaction(async (tx) => {
    await requireOwnDraft(ctx, tx, courseId, caller);
    const course = await readPublication(ctx, courseId, tx);
    if (!course?.published) return;
    const { version, publishedTitle } = course;
    tx.delete(versionRef(ctx, courseId, version));
    tx.set(catalogueRef(ctx), { entries: { [courseId]: FieldValue.delete() } }, { merge: true });
    tx.update(courseRef(ctx, courseId), { published: false, publishedTitle });
    audit(ctx, tx, { action: 'unpublishedCourse', actorId: caller.id, detail: publishedTitle });
  });
}
