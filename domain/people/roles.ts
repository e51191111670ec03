import { z } from 'zod';

import { problem } from '../common/fields';

export const STAFF_ROLES = ['member', 'editor', 'agent', 'admin'] as const;
export const ROLES = [...STAFF_ROLES, 'guest'] as const;
export const role = z.enum(ROLES);
export type Role = z.infer<typeof role>;

/** The roles that one person may hold together, in a fixed order. */
export const roleSet = z
  .array(role)
  .min(1)
  .max(ROLES.length)
  .overwrite((roles) => ROLES.filter((known) => roles.includes(known)))
  .refine((roles) => roles.length < 2 || !roles.includes('guest'), problem('people.problems.guestAlone'));

/** Roles as they are being chosen: the last one decides between guest and staff, which exclude each other. */
export const settleRoles = (chosen: readonly Role[]) =>
  ROLES.filter((one) => chosen.includes(one) && (one === 'guest') === (chosen.at(-1) === 'guest'));

/** What a screen or command asks of an active person: nothing, any role but guest, or one role. */
export type Access = 'signedIn' | 'staff' | 'editor' | 'agent' | 'admin';

export function hasAccess(roles: readonly Role[], access: Access): boolean {
  if (access === 'signedIn') return roles.length > 0;
  if (access === 'staff') return roles.some((held) => held !== 'guest');
  return roles.includes(access);
}
