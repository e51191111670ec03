import { Timestamp } from 'firebase-admin/firestore';

import { chunked } from '@domain/common/lists';
import { PAGE } from '@server/core/documents';

import { withoutTriggers } from '../../bench/support/triggers';
import { documentsUnder } from '../support/traces';

const byKey = ([a], [b]) => (a < b ? -1 : 1);

function mapInside(value, change) {
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map(change);
  if (value.constructor !== Object)
    throw new Error(`The export has no notation for a ${value.constructor.name}`);
  return Object.fromEntries(
    Object.entries(value)
      .sort(byKey)
      .map(([key, inner]) => [key, change(inner)]),
  );
}

function encode(value) {
  if (value instanceof Uint8Array) return { $bytes: Buffer.from(value).toString('base64') };
  if (!(value instanceof Timestamp)) return mapInside(value, encode);
  const second = new Date(value.seconds * 1000).toISOString().slice(0, -'.000Z'.length);
  return { $timestamp: `${second}.${String(value.nanoseconds).padStart(9, '0')}Z` };
}

function decode(value) {
  if (value?.$bytes !== undefined) return Buffer.from(value.$bytes, 'base64');
  if (!value?.$timestamp) return mapInside(value, decode);
  const [second, nanoseconds] = value.$timestamp.slice(0, -1).split('.');
  return new Timestamp(Date.parse(`${second}Z`) / 1000, Number(nanoseconds));
}

/** Every document by its path, as JSON. */
export async function exportDocuments(db) {
  const documents = (await documentsUnder(db)).filter(({ data }) => data);
  return encode(Object.fromEntries(documents.map(({ path, data }) => [path, data])));
}

/** Raises no triggers, just as a new release raises none for what is already there. */
export const importDocuments = (db, documents) =>
  withoutTriggers(async () => {
    for (const page of chunked(Object.entries(decode(documents)), PAGE))
      await page.reduce((batch, [path, data]) => batch.create(db.doc(path), data), db.batch()).commit();
  });
