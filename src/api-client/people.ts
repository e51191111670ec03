import { orderBy, where } from 'firebase/firestore';

import { auditEntry, type AuditFilter } from '@domain/people/audit';
import { conditionsOf, type PeopleFilter } from '@domain/people/filter';
import { importProgress } from '@domain/people/import/records';
import { user } from '@domain/people/user';

import { docSource, listSource } from './sources';

export function peopleSource(filter: PeopleFilter, limit = 1) {
  const conditions = conditionsOf(filter);
  return listSource({
    path: 'users',
    key: ['filtered', ...conditions.flat()],
    schema: user,
    constraints: [...conditions.map((condition) => where(...condition)), orderBy('sortName')],
    limit,
  });
}

export function auditSource(filter: AuditFilter, limit: number) {
  const chosen = Object.entries(filter).filter(([, value]) => value);
  return listSource({
    path: 'auditLog',
    key: ['filtered', ...chosen.flat()],
    schema: auditEntry,
    constraints: [...chosen.map(([field, value]) => where(field, '==', value)), orderBy('createdAt', 'desc')],
    limit,
  });
}

export const importSource = (importId: string) => docSource('imports', importId, importProgress);

export const runningImportSource = () =>
  listSource({
    path: 'imports',
    key: ['running'],
    schema: importProgress,
    constraints: [where('finishedAt', '==', null)],
    limit: 1,
  });
