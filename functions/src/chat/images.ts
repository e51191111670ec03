import { conversation } from '@domain/chat/conversation';
import { message } from '@domain/chat/message';
import type { FileScope } from '@domain/files/scope';
import { hasAccess } from '@domain/people/roles';
import type { User } from '@domain/people/user';

import type { Context, FileScopeRules } from '../core/context';
import { parseDoc } from '../core/documents';
import { conversations, messagesOf } from './records';

async function isMember(ctx: Context, { parentId }: FileScope, caller: User): Promise<boolean> {
  if (!parentId || !hasAccess(caller.roles, 'staff')) return false;
  const chat = parseDoc(conversation, await conversations(ctx).doc(parentId).get());
  return chat?.memberIds.includes(caller.id) ?? false;
}

async function isListed(ctx: Context, { id, parentId }: FileScope, url: string): Promise<boolean> {
  return (
    !!parentId && parseDoc(message, await messagesOf(ctx, parentId).doc(id).get())?.attachmentUrl === url
  );
}

/** A message's image opens for the conversation's members, for as long as that very message shows it. */
export const messageImages: FileScopeRules = {
  mayUpload: isMember,
  mayRead: async (ctx, scope, url, caller) =>
    (await isMember(ctx, scope, caller)) && isListed(ctx, scope, url),
  isListed,
};
