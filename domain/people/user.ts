import { z } from 'zod';

import { id, instant, line, locale } from '../common/fields';
import { role, roleSet } from './roles';

export const NAME_MAX = 100;

export const STATUSES = ['invited', 'active', 'disabled'] as const;
export type UserStatus = (typeof STATUSES)[number];

export const emailAddress = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());
export const displayName = line(1, NAME_MAX);

export const NOTIFY_AREAS = ['news', 'chat', 'tickets', 'learning'] as const;
export type NotifyArea = (typeof NOTIFY_AREAS)[number];

/** `directory/{id}`: what colleagues may know of a person. */
export const directoryEntry = z.object({
  id,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  roles: z.array(role),
  locationId: id.nullable(),
  status: z.enum(STATUSES),
});
export type DirectoryEntry = z.infer<typeof directoryEntry>;

/** A person's status, roles and location up to a change of them. */
const formerStanding = directoryEntry
  .pick({ status: true, roles: true, locationId: true })
  .extend({ until: instant });

/** `users/{id}`: read by the person and by admins. */
export const user = directoryEntry.extend({
  email: z.string(),
  locale,
  notifyPrefs: z.record(z.enum(NOTIFY_AREAS), z.boolean()),
  createdAt: instant,
  /** When the invite was accepted. */
  activatedAt: instant.nullable(),
  /** Oldest first. Work that follows a change takes its date from here, however late it runs. */
  formerStandings: z.array(formerStanding).default([]),
  /** How the latest invite mail fared; null once the person is in. */
  inviteState: z.enum(['queued', 'sent', 'failed']).nullable(),
  /** When an invite mail last went out. */
  inviteSentAt: instant.nullable().default(null),
  /** Raised once new claims are set, which tells the app to refresh its token. */
  claimsVersion: z.number(),
  /** The roles in those claims, which follow `roles` after a moment. */
  claimedRoles: z.array(role),
});
export type User = z.infer<typeof user>;

/** What an admin decides about a person. */
export const personDetails = z.object({
  email: emailAddress,
  displayName,
  roles: roleSet,
  locationId: id.nullable(),
  locale,
});
export type PersonDetails = z.infer<typeof personDetails>;
