import type { Query } from 'firebase-admin/firestore';

import { fileUrlsIn } from '@domain/files/url';
import { hasAccess } from '@domain/people/roles';

import type { FileScopeRules } from '../core/context';
import { manuals, versionsOf } from './records';

/** Few at a time, since the latest version nearly always settles it. */
const VERSIONS_AT_ONCE = 2;

async function anyShows(versions: Query, url: string): Promise<boolean> {
  const { docs } = await versions.select('body', 'version').limit(VERSIONS_AT_ONCE).get();
  if (docs.some((version) => fileUrlsIn(String(version.get('body'))).includes(url))) return true;
  return docs.length === VERSIONS_AT_ONCE && anyShows(versions.startAfter(docs.at(-1)), url);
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
