import type { UserRecord } from 'firebase-admin/auth';

import { user, type User } from '@domain/people/user';

import type { Context } from '../core/context';
import { hasCode, parseDoc, won } from '../core/documents';
import { userRef } from './records';

async function orNull(lookUp: Promise<UserRecord>): Promise<UserRecord | null> {
  try {
    return await lookUp;
  } catch (error) {
    if (hasCode(error, 'auth/user-not-found')) return null;
    throw error;
  }
}

/** The person's Firebase account, made if it is missing and moved if their address was corrected. */
export async function ensureLogin(ctx: Context, { id: uid, email }: User): Promise<UserRecord> {
  const holder = await orNull(ctx.auth.getUserByEmail(email));
  if (holder?.uid === uid) return holder;
  // Anyone can register an address that is not theirs. Such an account is removed, never adopted.
  if (holder && !(await userRef(ctx, holder.uid).get()).exists) await ctx.auth.deleteUser(holder.uid);
  try {
    return await ctx.auth.createUser({ uid, email });
  } catch (error) {
    if (!hasCode(error, 'auth/uid-already-exists', 'auth/email-already-exists')) throw error;
    return ctx.auth.updateUser(uid, { email });
  }
}

/** Makes the Firebase account match the user document: its claims, and whether it can sign in. */
export async function syncLogin(ctx: Context, userId: string): Promise<void> {
  const snapshot = await userRef(ctx, userId).get();
  const person = parseDoc(user, snapshot);
  if (!person) return;

  const disabled = person.status === 'disabled';
  // A person who is being deleted is disabled first, and must not get their login back.
  const login = await (disabled ? orNull(ctx.auth.getUser(userId)) : ensureLogin(ctx, person));
  if (!login) return;
  if (login.disabled !== disabled) await ctx.auth.updateUser(userId, { disabled });
  if (disabled) await ctx.auth.revokeRefreshTokens(userId);

  const roles = person.status === 'active' ? person.roles : [];
  const { roles: claimed = [], version = 0 } = login.customClaims ?? {};
  const upToDate = String(claimed) === String(roles) && version === person.claimsVersion;
  const claimsVersion = person.claimsVersion + (upToDate ? 0 : 1);
  if (!upToDate) await ctx.auth.setCustomUserClaims(userId, { roles, version: claimsVersion });
  // If the person changed meanwhile, what was just set may be out of date.
  if (
    !(await won(
      snapshot.ref.update({ claimsVersion, claimedRoles: roles }, { lastUpdateTime: snapshot.updateTime }),
    ))
  ) {
    await syncLogin(ctx, userId);
  }
}
