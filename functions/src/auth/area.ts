import { FieldPath } from 'firebase-admin/firestore';

import type { Area } from '../core/context';
import { deletePage } from '../core/documents';
import { inviteMail } from './invites';
import { resetMail } from './reset';

export const authArea: Area = {
  mails: [inviteMail, resetMail],
  erase: (ctx, userId) =>
    deletePage(ctx.db.collection('invites').where(FieldPath.documentId(), '==', userId)),
};
