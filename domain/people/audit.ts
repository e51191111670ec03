import { z } from 'zod';

import { id, instant } from '../common/fields';

export const AUDIT_ACTIONS = [
  'invited',
  'imported',
  'changedRoles',
  'changedLocation',
  'changedEmail',
  'disabled',
  'enabled',
  'deleted',
  'rejectedDeletion',
  'publishedPost',
  'correctedPost',
  'archivedPost',
  'releasedManual',
  'withdrewManual',
  'publishedCourse',
  'unpublishedCourse',
  'exportedPeople',
  'exportedReadReport',
  'exportedCourseReport',
  'exportedOwnData',
] as const;

/** `auditLog/{id}`. People appear by id alone, so that deleting one leaves no name behind. */
export const auditEntry = z.object({
  id: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  /** Null for the operator's command line. */
  actorId: id.nullable(),
  /** The person whom the action was about. */
  subjectId: id.nullable(),
  /** The title of a record, a list of roles or a count. Never a person's name or address. */
  detail: z.string(),
  createdAt: instant,
});
export type AuditEntry = z.infer<typeof auditEntry>;

/** As it comes from a link: one that is malformed shows everything. */
export const auditFilter = z
  .object({ action: z.enum(AUDIT_ACTIONS), actorId: id, subjectId: id })
  .partial()
  .catch({});
export type AuditFilter = z.infer<typeof auditFilter>;
