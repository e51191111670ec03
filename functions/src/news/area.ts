import type { Area } from '../core/context';
import { windDown } from './archive';
import { eraseFromNews, readingRecords } from './erase';
import { fanOut } from './fan-out';
import { followPeople } from './follow-people';
import { postImages } from './images';
import { publishDue } from './publish';
import { copyReceipt } from './reads';
import { remindDue } from './remind';
import { requiredReadMail } from './tell';

export const newsArea: Area = {
  triggers: { receiptWritten: { document: 'receipts/{id}', on: 'write', run: copyReceipt } },
  punctual: [publishDue],
  sweeps: [remindDue],
  jobs: [fanOut, windDown],
  mails: [requiredReadMail],
  fileScopes: { post: postImages },
  followPeople,
  erase: eraseFromNews,
  ownRecords: (ctx, userId) => ({
    ...readingRecords(ctx, userId),
    posts: ctx.db.collection('news').where('authorId', '==', userId),
    postRevisions: ctx.db.collection('newsRevisions').where('editorId', '==', userId),
  }),
};
