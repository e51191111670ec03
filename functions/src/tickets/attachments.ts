import type { FileScope } from '@domain/files/scope';
import { hasAccess } from '@domain/people/roles';
import { partiesOf, seesNotes } from '@domain/tickets/moves';
import { comment, type Comment } from '@domain/tickets/ticket';

import type { Context, FileScopeRules } from '../core/context';
import { parseDoc } from '../core/documents';
import { comments, findTicket } from './records';

const mayUpload: FileScopeRules['mayUpload'] = (_, __, { roles }) => hasAccess(roles, 'staff');

async function ticketListing(ctx: Context, scope: FileScope, url: string) {
  const found = await findTicket(ctx, scope.id);
  return found?.attachmentUrls.includes(url) ? found : null;
}

async function commentListing(ctx: Context, scope: FileScope, url: string): Promise<Comment | null> {
  const found = parseDoc(comment, await comments(ctx).doc(scope.id).get());
  return found?.attachmentUrls.includes(url) && found.ticketId === scope.parentId ? found : null;
}

export const ticketFiles: FileScopeRules = {
  mayUpload,
  isListed: async (ctx, scope, url) => !!(await ticketListing(ctx, scope, url)),
  async mayRead(ctx, scope, url, caller) {
    const about = await ticketListing(ctx, scope, url);
    return !!about && partiesOf(caller, about).length > 0;
  },
};

export const commentFiles: FileScopeRules = {
  mayUpload,
  isListed: async (ctx, scope, url) => !!(await commentListing(ctx, scope, url)),
  async mayRead(ctx, scope, url, caller) {
    const entry = await commentListing(ctx, scope, url);
    const about = entry && (await findTicket(ctx, entry.ticketId));
    if (!about) return false;
    const parties = partiesOf(caller, about);
    return entry.internal ? seesNotes(parties) : parties.length > 0;
  },
};
