import { expect, test } from 'vitest';

import { DAY, MINUTE } from '../common/fields';
import { previewOf } from './message';
import { readUpTo, timeline } from './timeline';

const NOON = new Date(2027, 0, 7, 12).getTime();
const said = (id, senderId, after, fields = {}) => ({
  id,
  senderId,
  text: id,
  attachmentUrl: null,
  createdAt: NOON + after,
  deletedAt: null,
  ...fields,
});
const idsWith = (rows, flag) => rows.filter((row) => row[flag]).map(({ message }) => message.id);

test('days and runs start where the date, the sender or the pace changes', () => {
  const all = [
    said('a', 'mia', -DAY),
    said('b', 'mia', 0),
    said('c', 'mia', MINUTE),
    said('d', 'jonas', 2 * MINUTE),
    said('e', 'jonas', 20 * MINUTE),
  ];
  const rows = timeline(all.toReversed(), []);
  expect(idsWith(rows, 'startsDay')).toEqual(['a', 'b']);
  expect(idsWith(rows, 'startsRun')).toEqual(['a', 'b', 'd', 'e']);
});

test('a waiting message comes last and once, even with its echo and a clock that is a day behind', () => {
  const mine = said('mine', 'mia', -DAY);
  const rows = timeline([said('theirs', 'jonas', 0), mine], [mine]);
  expect(idsWith(rows, 'message')).toEqual(['theirs', 'mine']);
  expect(idsWith(rows, 'waiting')).toEqual(['mine']);
  expect(idsWith(rows, 'startsDay')).toEqual(['theirs']);
});

test('the unread line stands before the first message that the reader has yet to read', () => {
  const all = [
    said('read', 'jonas', 0),
    said('own', 'mia', 1),
    said('gone', 'jonas', 2, { deletedAt: NOON + 5 }),
    said('new', 'jonas', 3),
    said('newer', 'jonas', 4),
  ];
  const rows = timeline(all.toReversed(), [], { unread: { since: NOON, readerId: 'mia' } });
  expect(idsWith(rows, 'startsUnread')).toEqual(['new']);
});

test('a preview is one short line that splits no emoji', () => {
  const { text } = previewOf(said('a', 'mia', 0, { text: `ab\n\n${'🥐'.repeat(200)}` }));
  expect(text).toBe(`ab ${'🥐'.repeat(117)}`);
});

test('a read mark takes no time from the device, whose clock may be ahead', () => {
  const stored = [said('answered', 'mia', DAY, { echo: true }), said('theirs', 'jonas', 0)];
  expect(readUpTo(timeline(stored, [said('unsent', 'mia', DAY)]))).toBe(NOON);
});
