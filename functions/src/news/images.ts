import { reaches } from '@domain/news/audience';
import { imagesOf } from '@domain/news/content';
import { hasAccess } from '@domain/people/roles';

import type { Context, FileScopeRules } from '../core/context';
import { PAGE } from '../core/documents';
import { findPost } from './records';

/** The numbers of the revisions that show an image, found without reading their bodies. */
async function revisionsShowing(ctx: Context, postId: string, url: string): Promise<unknown[]> {
  const { docs } = await ctx.db
    .collection('newsRevisions')
    .where('postId', '==', postId)
    .where('fileUrls', 'array-contains', url)
    .select('revision')
    .limit(PAGE)
    .get();
  return docs.map((revision) => revision.get('revision'));
}

/** An image that a correction took out stays with the revision that showed it. */
const isListed: FileScopeRules['isListed'] = async (ctx, scope, url) => {
  const post = await findPost(ctx, scope.id);
  if (!post) return false;
  return post.revision === 0
    ? imagesOf(post).includes(url)
    : (await revisionsShowing(ctx, post.id, url)).length > 0;
};

export const postImages: FileScopeRules = {
  isListed,
  mayUpload: (_ctx, _scope, caller) => hasAccess(caller.roles, 'editor'),
  async mayRead(ctx, scope, url, caller) {
    if (hasAccess(caller.roles, 'editor')) return isListed(ctx, scope, url);
    const post = await findPost(ctx, scope.id);
    if (post?.status !== 'published' || !reaches(post.audienceKeys, caller)) return false;
    return (await revisionsShowing(ctx, post.id, url)).includes(post.revision);
  },
};
