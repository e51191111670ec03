import { describe, expect, test } from 'vitest';

import { DAY } from '../common/fields';
import { applyMove, isOffered, MOVES, partiesOf, seesNotes, TICKET_STATUSES, turnOf } from './moves';

const raised = { creatorId: 'mia' };
const actors = {
  creator: partiesOf({ id: 'mia', roles: ['member'] }, raised),
  agent: partiesOf({ id: 'sam', roles: ['agent'] }, raised),
  both: partiesOf({ id: 'mia', roles: ['agent'] }, raised),
  admin: partiesOf({ id: 'ada', roles: ['admin', 'editor'] }, raised),
  system: ['system'],
};

const standing = (status, assigneeId = null) => ({
  status,
  assigneeId,
  resolvedAt: status === 'resolved' || status === 'closed' ? 0 : null,
});

/** Tries every status × move × actor, and lists what is legal. */
const legalAt = (now) =>
  TICKET_STATUSES.flatMap((status) =>
    MOVES.flatMap((move) => {
      const outcomes = Object.entries(actors).flatMap(([name, parties]) => {
        const after = applyMove(standing(status), { move, parties, now, agentId: 'sam' });
        if (after) expect(isOffered(status, move, parties)).toBe(true);
        return after ? [{ name, to: after.status }] : [];
      });
      const targets = [...new Set(outcomes.map(({ to }) => to))];
      return targets.map((to) => `${status} ${move} ${to}: ${outcomes.map(({ name }) => name).join(' ')}`);
    }),
  );

const whileUnresolved = [
  'open assign in_progress: agent both',
  'open ask waiting: agent both',
  'open resolve resolved: agent both',
  'open unassign open: system',
  'in_progress assign in_progress: agent both',
  'in_progress ask waiting: agent both',
  'in_progress resolve resolved: agent both',
  'in_progress unassign in_progress: system',
  'waiting assign waiting: agent both',
  'waiting ask waiting: agent both',
  'waiting answer in_progress: creator both',
  'waiting resolve resolved: agent both',
  'waiting unassign waiting: system',
];

describe('every status × move × actor', () => {
  test('a millisecond before the 14 days end', () => {
    expect(legalAt(14 * DAY - 1)).toEqual([
      ...whileUnresolved,
      'resolved reopen open: creator both',
      'resolved unassign resolved: system',
    ]);
  });

  test('as they end', () => {
    expect(legalAt(14 * DAY)).toEqual([...whileUnresolved, 'resolved close closed: system']);
  });
});

test.each([
  ['assign', 'in_progress', 'kim', 'sam'],
  ['ask', 'open', null, 'sam'],
  ['resolve', 'open', null, 'sam'],
  ['resolve', 'waiting', 'kim', 'kim'],
  ['reopen', 'resolved', 'kim', 'kim'],
  ['reopen', 'resolved', null, null],
  ['unassign', 'waiting', 'kim', null],
])('%s from %s with the assignee %s leaves %s', (move, status, before, after) => {
  const attempt = { move, parties: ['agent', 'creator', 'system'], now: 1, agentId: 'sam' };
  expect(applyMove(standing(status, before), attempt).assigneeId).toBe(after);
});

test('only an agent who did not raise the ticket sees its notes', () => {
  expect(Object.keys(actors).filter((name) => seesNotes(actors[name]))).toEqual(['agent']);
});

test('whose turn it is', () => {
  expect(TICKET_STATUSES.map((status) => turnOf(standing(status, 'sam')))).toEqual([
    'assignee',
    'assignee',
    'creator',
    'nobody',
    'nobody',
  ]);
  expect(turnOf(standing('in_progress'))).toBe('anyAgent');
});
