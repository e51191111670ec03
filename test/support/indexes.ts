import { readFileSync } from 'node:fs';

import { ports } from '../../dev/emulator-env';
import { LOOPBACK } from '../../dev/ports';

const spell = (fields) =>
  fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);

/** Whether Firestore could answer from these indexes: it merges those that end in the same order and cover the filters between them. */
export function isServed(needed, declared) {
  const fields = spell(needed.fields);
  const firstDescending = fields.findIndex((field) => field.endsWith('DESCENDING'));
  const order = fields.slice(firstDescending);
  const filters = fields.slice(0, -order.length);
  const covered = declared
    .filter(
      (index) => index.collectionGroup === needed.collectionGroup && index.queryScope === needed.queryScope,
    )
    .map((index) => spell(index.fields))
    .filter((own) => own.slice(-order.length).join() === order.join())
    .map((own) => own.slice(0, -order.length))
    .filter((own) => own.every((field) => filters.includes(field)))
    .flat();
  return filters.every((field) => covered.includes(field));
}

/** The emulator answers every query, but it records the composite indexes that production would have needed. */
export async function expectIndexes(projectId) {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${LOOPBACK}:${ports.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The emulator did not report its index usage: ${response.status}`);

  const { reports = [] } = await response.json();
  const { indexes } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const missing = reports
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: name.split('/').at(-3),
      queryScope,
      fields: fields.slice(0, -1),
    }))
    .filter((needed) => !isServed(needed, indexes));
  if (missing.length > 0)
    throw new Error(
      `firestore.indexes.json lacks:\n${missing.map((index) => JSON.stringify(index)).join(',\n')}`,
    );
}
