import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { keptFor } from '@domain/files/scope';
import { hasAccess } from '@domain/people/roles';

import type { Area, Context, FileScopeRules } from '../core/context';
import { parseDoc, stamp, updatePage, won } from '../core/documents';
import { runEach } from '../core/jobs';
import { findUser } from '../people/records';
import { dropExpiredGrants, dropGrantsOf } from '../video/grants';
import { rulesOf } from './access';
import { bytesOf, ORIGINAL } from './byte-store';
import { fileRecord, FILES_PAGE, isStored, removeFile, removeFilePage, uploadsOf } from './records';

const temporary: FileScopeRules = {
  mayUpload: (_, scope, caller) => scope.id === caller.id && hasAccess(caller.roles, 'staff'),
  mayRead: () => false,
  isListed: () => false,
};

/** A photo opens for those who can read the person's directory entry. */
const person: FileScopeRules = {
  mayUpload: (_, scope, caller) => scope.id === caller.id,
  async mayRead(ctx, scope, url, { roles }) {
    const shown = await findUser(ctx, scope.id);
    if (shown?.photoUrl !== url) return false;
    return hasAccess(shown.roles, 'staff')
      ? hasAccess(roles, 'staff')
      : hasAccess(roles, 'editor') || hasAccess(roles, 'admin');
  },
  isListed: async (ctx, scope, url) => (await findUser(ctx, scope.id))?.photoUrl === url,
};

async function keepOrRemove(ctx: Context, snapshot: QueryDocumentSnapshot): Promise<void> {
  const file = parseDoc(fileRecord, snapshot);
  const unchanged = { lastUpdateTime: snapshot.updateTime };
  if (
    !isStored(file) ||
    (await rulesOf(ctx, file.scope)?.isListed(ctx, file.scope, file.info.url)) === false
  ) {
    return removeFile(ctx, snapshot.id, unchanged);
  }
  // A function that died just after finishing the upload has left the original behind.
  if (file.info.form !== 'document') await bytesOf(ctx, file.id).remove(ORIGINAL);
  await won(snapshot.ref.update({ checkAt: stamp(ctx.now() + keptFor(file.scope)) }, unchanged));
}

/** Removes the files whose record never arrived or is gone. */
async function sweepFiles(ctx: Context): Promise<void> {
  const due = ctx.db.collection('files').where('checkAt', '<=', stamp(ctx.now()));
  await runEach((await due.limit(FILES_PAGE).get()).docs, (snapshot) => keepOrRemove(ctx, snapshot));
}

export const filesArea: Area = {
  fileScopes: { person, temporary },
  sweeps: [sweepFiles, dropExpiredGrants],
  async erase(ctx, userId, aliasId) {
    // Their photos and temporary files go; what they attached to a record stays with it.
    const removed = await removeFilePage(ctx, uploadsOf(ctx, userId).where('scope.id', '==', userId));
    return (
      removed ||
      (await dropGrantsOf(ctx, userId)) ||
      updatePage(uploadsOf(ctx, userId), { uploaderId: aliasId })
    );
  },
  ownRecords: (ctx, userId) => ({ files: uploadsOf(ctx, userId) }),
};
