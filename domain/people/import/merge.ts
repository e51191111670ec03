import type { Locale } from '../../common/fields';
import { sameSet } from '../../common/lists';
import { tidyCell } from './cells';
import type { ImportedFields, ImportRow, Outcome } from './records';

/** What a row asks for, once its location has an id. */
export type Wish = Pick<ImportRow, 'displayName' | 'roles' | 'locale'> & { locationId: string | null };

/** A person after a row is applied. An empty cell takes nothing away, and makes someone new a member. */
export function merge(before: ImportedFields | null, wish: Wish, usualLocale: Locale): ImportedFields {
  const sameName = before && tidyCell(before.displayName) === wish.displayName;
  return {
    displayName: sameName ? before.displayName : wish.displayName,
    roles: wish.roles.length > 0 ? wish.roles : (before?.roles ?? ['member']),
    locationId: wish.locationId ?? before?.locationId ?? null,
    locale: wish.locale ?? before?.locale ?? usualLocale,
  };
}

export const changedFields = (before: ImportedFields, after: ImportedFields) =>
  (['displayName', 'roles', 'locationId', 'locale'] as const).filter((field) =>
    field === 'roles' ? !sameSet(before.roles, after.roles) : before[field] !== after[field],
  );

export function outcomeOf(before: ImportedFields | null, after: ImportedFields): Outcome {
  if (!before) return 'added';
  return changedFields(before, after).length > 0 ? 'changed' : 'unchanged';
}
