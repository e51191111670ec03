import { FieldPath, type Query, type Transaction } from 'firebase-admin/firestore';

import { courseStanding, standingId } from '@domain/learning/standing';
import { directoryEntry, type DirectoryEntry } from '@domain/people/user';

import type { Context } from '../core/context';
import { parseDocs } from '../core/documents';
import { count } from '../reports/records';
import { activeStaff, activeStandings } from './records';

/** The characters of an id, in the order of Firestore's keys. */
const CHARACTERS = '-0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ_abcdefghijklmnopqrstuvwxyz';

/** Reading this many people costs about as much as halving them once more. */
const FEW = 4;

/** The people whose ids run from `from` up to, but not including, `before`. */
interface Stretch {
  from: string;
  before: string;
}

/** The ids that begin with `prefix` and go on with one of the `next` characters. */
interface Branch {
  prefix: string;
  next: string;
}

interface Tally {
  staff: number;
  started: number;
}

function halves({ prefix, next }: Branch): [Branch, Branch] {
  if (next.length === 1) return halves({ prefix: prefix + next, next: CHARACTERS });
  return [
    { prefix, next: next.slice(0, next.length / 2) },
    { prefix, next: next.slice(next.length / 2) },
  ];
}

/**
 * The active staff who have not started a course, by id and after the id `after`. They have no standing to ask for.
 * But a stretch of ids with as many standings as people holds none of them, so halving the other stretches finds
 * each with a few counts, without reading those who have started.
 */
export async function unstarted(ctx: Context, tx: Transaction, courseId: string, after = '') {
  const within = (records: Query, { from, before }: Stretch, idOf = (userId: string) => userId) =>
    records.orderBy(FieldPath.documentId()).startAt(idOf(from)).endBefore(idOf(before));
  const staffIn = (stretch: Stretch) => within(activeStaff(ctx), stretch);
  const startedIn = (stretch: Stretch) =>
    within(activeStandings(ctx, courseId), stretch, (userId) => standingId({ courseId, userId }));

  async function tallyOf(stretch: Stretch): Promise<Tally> {
    const [staff, started] = await Promise.all([count(staffIn(stretch), tx), count(startedIn(stretch), tx)]);
    return { staff, started };
  }

  async function read(stretch: Stretch, { started }: Tally, wanted: number): Promise<DirectoryEntry[]> {
    const [people, standings] = await Promise.all([
      tx.get(staffIn(stretch).limit(started + wanted)),
      tx.get(startedIn(stretch)),
    ]);
    const starters = parseDocs(courseStanding, standings.docs).map(({ userId }) => userId);
    return parseDocs(directoryEntry, people.docs)
      .filter(({ id }) => !starters.includes(id))
      .slice(0, wanted);
  }

  async function find(
    stretch: Stretch,
    branch: Branch,
    tally: Tally,
    wanted: number,
  ): Promise<DirectoryEntry[]> {
    if (wanted <= 0 || tally.staff <= tally.started) return [];
    if (tally.started <= FEW) return read(stretch, tally, wanted);

    const [lower, upper] = halves(branch);
    const middle = upper.prefix + upper.next.charAt(0);
    if (middle <= stretch.from) return find(stretch, upper, tally, wanted);
    const [below, above] = [
      { ...stretch, before: middle },
      { ...stretch, from: middle },
    ];
    const first = await tallyOf(below);
    const rest = { staff: tally.staff - first.staff, started: tally.started - first.started };
    const found = await Promise.all([
      find(below, lower, first, wanted),
      find(above, upper, rest, wanted - Math.max(first.staff - first.started, 0)),
    ]);
    return found.flat();
  }

  // "!" sorts before every character of an id, and "~" after.
  const everyone = { from: `${after}!`, before: '~' };
  const tally = await tallyOf(everyone);
  return {
    ...tally,
    first: (wanted: number) => find(everyone, { prefix: '', next: CHARACTERS }, tally, wanted),
  };
}
