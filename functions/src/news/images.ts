import { reaches } from '@domain/news/audience';
import { hasAccess } from '@domain/people/roles';

import type { FileScopeRules } from '../core/context';
import { findPost } from './records';

/** An image that a correction took out stays with the revision that showed it. */
const isListed: FileScopeRules['isListed'] = async (ctx, scope, url) => {
  if ((await findPost(ctx, scope.id))?.imageUrls.includes(url)) return true;
  const revisions = ctx.db
    .collection('newsRevisions')
    .where('postId', '==', scope.id)
    .where('imageUrls', 'array-contains', url);
  return !(await revisions.select().limit(1).get()).empty;
};

export const postImages: FileScopeRules = {
  isListed,
  mayUpload: (_ctx, _scope, caller) => hasAccess(caller.roles, 'editor'),
  async mayRead(ctx, scope, url, caller) {
    if (hasAccess(caller.roles, 'editor')) return isListed(ctx, scope, url);
    const post = await findPost(ctx, scope.id);
    return post?.status === 'published' && reaches(post.audienceKeys, caller) && post.imageUrls.includes(url);
  },
};
