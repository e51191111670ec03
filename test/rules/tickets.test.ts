import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeAll, describe, expect, test } from 'vitest';

import { DAY, HOUR } from '@domain/common/fields';
import { REOPEN_DAYS } from '@domain/tickets/moves';
import {
  ATTACHMENTS_MAX,
  CATEGORIES,
  PRIORITIES,
  SUBJECT_MAX,
  SUBJECT_MIN,
  TEXT_MAX,
} from '@domain/tickets/ticket';

import { rulesProject, STAFF } from '../support/rules';

const { as, seed, whoCan, letThrough } = rulesProject();

const urls = (count) => Array.from({ length: count }, (_, index) => `/files/file${index}`);
const fresh = () => ({ attachmentUrls: [], pending: true, createdAt: serverTimestamp() });
const list = (db, path, filters) =>
  getDocs(
    query(
      collection(db, path),
      ...Object.entries(filters).map(([field, value]) => where(field, '==', value)),
    ),
  );

const sharedMisses = {
  tooManyFiles: { attachmentUrls: urls(ATTACHMENTS_MAX + 1) },
  foreignFile: { attachmentUrls: ['https://example.com/files/a'] },
  unannounced: { pending: false },
  backdated: { createdAt: new Date(0) },
  reservedId: { id: 'change_abc' },
};

beforeAll(async () => {
  const resolved = (ago) => ({
    creatorId: 'member',
    status: 'resolved',
    resolvedAt: new Date(Date.now() - ago),
  });
  await seed('tickets/own', { creatorId: 'member', status: 'open', resolvedAt: null });
  await seed('tickets/unnumbered', { creatorId: 'member' });
  await seed('tickets/agents', { creatorId: 'agent', status: 'open' });
  await seed('tickets/lastHour', resolved(REOPEN_DAYS * DAY - HOUR));
  await seed('tickets/overdue', resolved(REOPEN_DAYS * DAY));
  await seed('tickets/closed', { creatorId: 'member', status: 'closed' });
  for (const ticketId of ['own', 'agents']) {
    await seed(`comments/${ticketId}Reply`, { ticketId, authorId: 'agent', internal: false });
    await seed(`comments/${ticketId}Note`, { ticketId, authorId: 'someone', internal: true });
  }
});

describe('tickets', () => {
  const raise = (db, creatorId, { id = crypto.randomUUID(), ...fields } = {}) =>
    setDoc(doc(db, 'tickets', id), {
      creatorId,
      category: 'it',
      priority: 'low',
      subject: 'Till',
      description: '',
      updatedAt: serverTimestamp(),
      ...fresh(),
      ...fields,
    });

  test('staff raise their own, and nobody changes one', async () => {
    expect(await whoCan(raise)).toEqual(STAFF);
    expect(await whoCan((db) => raise(db, 'member'))).toEqual(['member']);
    expect(await whoCan((db, id) => raise(db, id, { id: 'own' }))).toEqual([]);
    expect(await whoCan((db) => updateDoc(doc(db, 'tickets/own'), { status: 'resolved' }))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, 'tickets/own')))).toEqual([]);
    expect(await whoCan((db) => setDoc(doc(db, 'counters/tickets'), { last: 0 }))).toEqual([]);
  });

  test('the creator and agents read one', async () => {
    expect(await whoCan((db) => getDoc(doc(db, 'tickets/own')))).toEqual(['agent', 'member']);
    expect(await whoCan((db) => list(db, 'tickets', { creatorId: 'member' }))).toEqual(['agent', 'member']);
    expect(await whoCan((db) => list(db, 'tickets', {}))).toEqual(['agent']);
    expect(await whoCan((db) => getDoc(doc(db, 'tickets/missing')))).toEqual(STAFF);
  });

  test('the limits are those of the form', async () => {
    const fits = {
      shortest: { subject: 'x'.repeat(SUBJECT_MIN) },
      longest: {
        subject: 'ü'.repeat(SUBJECT_MAX),
        description: 'ü'.repeat(TEXT_MAX),
        attachmentUrls: urls(ATTACHMENTS_MAX),
      },
      ...Object.fromEntries(CATEGORIES.map((category) => [category, { category }])),
      ...Object.fromEntries(PRIORITIES.map((priority) => [priority, { priority }])),
    };
    const misses = {
      ...sharedMisses,
      shortSubject: { subject: 'x'.repeat(SUBJECT_MIN - 1) },
      longSubject: { subject: 'x'.repeat(SUBJECT_MAX + 1) },
      longDescription: { description: 'x'.repeat(TEXT_MAX + 1) },
      category: { category: 'legal' },
      priority: { priority: 'urgent' },
      number: { number: 1 },
      status: { status: 'open' },
      assignee: { assigneeId: 'agent' },
      pinned: { updatedAt: new Date('2999-01-01') },
    };
    expect(
      await letThrough({ ...fits, ...misses }, (fields) => raise(as('member'), 'member', fields)),
    ).toEqual(Object.keys(fits));
  });
});

describe('comments', () => {
  const comment = (db, authorId, { id = crypto.randomUUID(), ...fields } = {}) =>
    setDoc(doc(db, 'comments', id), {
      ticketId: 'own',
      authorId,
      text: 'Hello',
      internal: false,
      ...fresh(),
      ...fields,
    });

  test('the creator and agents write their own, and nobody changes one', async () => {
    expect(await whoCan(comment)).toEqual(['agent', 'member']);
    expect(await whoCan((db) => comment(db, 'agent'))).toEqual(['agent']);
    expect(await whoCan((db, id) => comment(db, id, { internal: true }))).toEqual(['agent']);
    expect(await whoCan((db, id) => comment(db, id, { internal: true, ticketId: 'agents' }))).toEqual([]);
    expect(await whoCan((db) => updateDoc(doc(db, 'comments/ownReply'), { text: 'Changed' }))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, 'comments/ownReply')))).toEqual([]);
  });

  test('a note is closed to the creator, also one who is an agent', async () => {
    expect(await whoCan((db) => list(db, 'comments', { ticketId: 'own', internal: false }))).toEqual([
      'agent',
      'member',
    ]);
    expect(await whoCan((db) => list(db, 'comments', { ticketId: 'own' }))).toEqual(['agent']);
    expect(await whoCan((db) => getDoc(doc(db, 'comments/ownNote')))).toEqual(['agent']);
    expect(await whoCan((db) => list(db, 'comments', { ticketId: 'agents', internal: false }))).toEqual([
      'agent',
    ]);
    expect(await whoCan((db) => list(db, 'comments', { ticketId: 'agents' }))).toEqual([]);
    expect(await whoCan((db) => getDoc(doc(db, 'comments/agentsNote')))).toEqual([]);
    expect(await whoCan((db) => list(db, 'comments', { internal: true }))).toEqual([]);
    expect(await whoCan((db) => getDoc(doc(db, 'comments/missing')))).toEqual(STAFF);
  });

  test.each(['member', 'agent'])(
    'the %s keeps to the limits, and to tickets that are not closed',
    async (id) => {
      const fits = {
        longest: { text: 'ü'.repeat(TEXT_MAX), attachmentUrls: urls(ATTACHMENTS_MAX) },
        fileAlone: { text: '', attachmentUrls: urls(1) },
        unnumbered: { ticketId: 'unnumbered' },
        lastHour: { ticketId: 'lastHour' },
      };
      const misses = {
        ...sharedMisses,
        empty: { text: '' },
        long: { text: 'x'.repeat(TEXT_MAX + 1) },
        undecided: { internal: null },
        change: { change: { move: 'resolve', assigneeId: null } },
        overdue: { ticketId: 'overdue' },
        closed: { ticketId: 'closed' },
        missing: { ticketId: 'missing' },
        oddTicketId: { ticketId: 'a b' },
      };
      expect(await letThrough({ ...fits, ...misses }, (fields) => comment(as(id), id, fields))).toEqual(
        Object.keys(fits),
      );
    },
  );
});
