import type { chatCommands } from '@domain/chat/commands';

import type { Handlers } from '../core/context';
import { openDirect } from './direct';
import { addMembers, changeGroup, createGroup, dropMember } from './groups';
import { conversations } from './records';

export const chatHandlers: Handlers<typeof chatCommands> = {
  'chat.openDirect': (ctx, { userId }, caller) => openDirect(ctx, caller.id, userId),

  'chat.createGroup': (ctx, details, caller) => createGroup(ctx, caller.id, details),

  'chat.renameGroup': (ctx, { conversationId, title }, { id }) =>
    changeGroup(ctx, conversationId, { id, as: 'owner' }, (tx) =>
      tx.update(conversations(ctx).doc(conversationId), { title }),
    ),

  'chat.addMembers': (ctx, { conversationId, memberIds }, { id }) =>
    changeGroup(ctx, conversationId, { id, as: 'owner' }, (tx, group) =>
      addMembers(ctx, tx, group, memberIds),
    ),

  'chat.removeMember': (ctx, { conversationId, userId }, { id }) =>
    changeGroup(ctx, conversationId, { id, as: 'owner' }, (tx, group) => dropMember(ctx, tx, group, userId)),

  'chat.leaveGroup': (ctx, { conversationId }, { id }) =>
    changeGroup(ctx, conversationId, { id, as: 'member' }, (tx, group) => dropMember(ctx, tx, group, id)),
};
