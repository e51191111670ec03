import { FieldPath } from 'firebase-admin/firestore';

import type { Area, Context } from '../core/context';
import { deletePage } from '../core/documents';
import { importDocument } from './job';
import { imports } from './records';

const importOf = (ctx: Context, userId: string) => imports(ctx).where(FieldPath.documentId(), '==', userId);

export const wordImportArea: Area = {
  jobs: [importDocument],
  erase: (ctx, userId) => deletePage(importOf(ctx, userId)),
  ownRecords: (ctx, userId) => ({ manualImports: importOf(ctx, userId) }),
};
