import type { Query } from 'firebase-admin/firestore';

import { fileUrlsIn } from '@domain/files/url';
import { hasAccess } from '@domain/people/roles';

import type { FileScopeRules } from '../core/context';
import { pagesOf } from '../core/documents';
import { manuals, versionsOf } from './records';

async function anyShows(versions: Query, url: string): Promise<boolean> {
  // The latest version nearly always settles it.
  for await (const docs of pagesOf(versions.select('body', 'version'), 1))
    if (docs.some((version) => fileUrlsIn(String(version.get('body'))).includes(url))) return true;
  return false;
}

/** The scope's id is the manual's stable one, so a new version keeps its images. */
export const manualImages: FileScopeRules = {
  mayUpload: (_ctx, _scope, { roles }) => hasAccess(roles, 'editor'),
  mayRead(ctx, { id }, url, { roles }) {
    if (hasAccess(roles, 'editor')) return anyShows(versionsOf(ctx, id), url);
    const released = manuals(ctx).where('manualId', '==', id).where('status', '==', 'released');
    return hasAccess(roles, 'staff') && anyShows(released, url);
  },
  isListed: (ctx, { id }, url) => anyShows(versionsOf(ctx, id), url),
};
