import type { Area } from '../core/context';
import { removeFilesOf } from '../files/records';
import { announce, dropOldMarks, tellMembers } from './announce';
import { clearGroup } from './groups';
import { messageImages } from './images';
import { eraseFromChat, handOverGroups, recordsOf } from './leavers';
import { conversations } from './records';
import { summarise } from './summary';

export const chatArea: Area = {
  triggers: {
    messageCreated: {
      document: 'conversations/{conversationId}/messages/{id}',
      on: 'create',
      async run(ctx, id, { conversationId = '' }) {
        await summarise(ctx, conversationId, id);
        await announce(ctx, conversationId, id);
      },
    },
    // Deleting a person rewrites all their messages, so a deleted message is signalled by a document of its own.
    messageRetracted: {
      document: 'conversations/{conversationId}/retractions/{id}',
      on: 'create',
      async run(ctx, id, { conversationId = '' }) {
        await summarise(ctx, conversationId, id);
        await removeFilesOf(ctx, { kind: 'message', id, parentId: conversationId });
        await conversations(ctx).doc(conversationId).collection('retractions').doc(id).delete();
      },
    },
  },
  fileScopes: { message: messageImages },
  jobs: [tellMembers, clearGroup],
  sweeps: [dropOldMarks],
  followPeople: handOverGroups,
  erase: eraseFromChat,
  ownRecords: recordsOf,
};
