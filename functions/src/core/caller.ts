import { z } from 'zod';

import type { CommandAccess } from '@domain/common/command';
import { hasAccess, role } from '@domain/people/roles';
import { user, type User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import type { Context } from './context';
import { parseDoc } from './documents';

/** A verified ID token. */
export interface Token {
  uid: string;
  roles?: unknown;
}

const claimedRoles = z.array(role).catch([]);

/** The person behind a token, if they have this access. A token outlives its revocation, so the live document decides too. */
export async function requireCaller(
  ctx: Context,
  token: Token | undefined,
  access: Exclude<CommandAccess, 'anyone'>,
): Promise<User> {
  const person = token && parseDoc(user, await ctx.db.collection('users').doc(token.uid).get());
  if (!person || person.status === 'disabled') throw new Refusal('common.refusals.signedOut');
  if (access === 'invited') return person;
  if (person.status !== 'active' || !hasAccess(person.roles, access))
    throw new Refusal('common.refusals.forbidden');

  const claimed = claimedRoles.parse(token.roles);
  const roles = person.roles.filter((held) => claimed.includes(held));
  if (!hasAccess(roles, access)) throw new Refusal('common.refusals.staleToken');
  return { ...person, roles };
}
