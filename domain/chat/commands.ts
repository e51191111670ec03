import { z } from 'zod';

import { command } from '../common/command';
import { id } from '../common/fields';
import { groupDetails, groupTitle, newMembers } from './conversation';

const group = z.object({ conversationId: id });

export const chatCommands = {
  'chat.openDirect': command('staff', z.object({ userId: id })).returns<{ conversationId: string }>(),
  /** The app chooses the id, so that a retry makes no second group. */
  'chat.createGroup': command('staff', groupDetails.extend({ conversationId: z.uuid() })).returns(),
  'chat.renameGroup': command('staff', group.extend(groupTitle.shape)).returns(),
  'chat.addMembers': command('staff', group.extend(newMembers.shape)).returns(),
  'chat.removeMember': command('staff', group.extend({ userId: id })).returns(),
  'chat.leaveGroup': command('staff', group).returns(),
};

export type ChatRefusal = 'cannotChat' | 'groupFull' | 'notOwner';
