import { courseDraft, type CourseDraft } from '@domain/learning/course';
import { hasAccess } from '@domain/people/roles';
import { Refusal } from '@domain/refusal';

import type { Context, FileScopeRules } from '../core/context';
import { parseDoc } from '../core/documents';
import { findFile } from '../files/records';
import { courseRef, readPublication, videoUrlsOf } from './records';

const readDraft = async (ctx: Context, courseId: string) =>
  parseDoc(courseDraft, await courseRef(ctx, courseId).get());

async function isPublishedWith(ctx: Context, courseId: string, url: string): Promise<boolean> {
  const course = await readPublication(ctx, courseId);
  return !!course?.published && course.publishedVideoUrls.includes(url);
}

const isListed: FileScopeRules['isListed'] = async (ctx, { id }, url) => {
  if (await isPublishedWith(ctx, id, url)) return true;
  const draft = await readDraft(ctx, id);
  return !!draft && videoUrlsOf(draft).includes(url);
};

/**
 * Staff watch the published version's videos, and editors the draft's too. A running stream asks again only once the
 * course's document has changed, so nothing else may decide.
 */
export const courseVideos: FileScopeRules = {
  mayUpload: async (ctx, { id }, caller) =>
    hasAccess(caller.roles, 'editor') && ((await readDraft(ctx, id))?.ownerId ?? caller.id) === caller.id,
  mayRead: (ctx, scope, url, { roles }) =>
    hasAccess(roles, 'editor')
      ? isListed(ctx, scope, url)
      : hasAccess(roles, 'staff') && isPublishedWith(ctx, scope.id, url),
  isListed,
};

/** A saved URL is the editor's input: it must be a finished upload to this very course. */
export async function requireVideos(ctx: Context, { id, lessons }: CourseDraft): Promise<void> {
  for (const [index, { videoUrl }] of lessons.entries()) {
    if (!videoUrl) continue;
    const scope = (await findFile(ctx, videoUrl))?.scope;
    if (scope?.kind !== 'course' || scope.id !== id)
      throw new Refusal('learning.refusals.videoMissing', { number: index + 1 });
  }
}
