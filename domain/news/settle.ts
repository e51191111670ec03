import type { User } from '../people/user';
import { reaches } from './audience';
import { heldAt, requestTimes, type Post } from './post';
import { countingConfirmation, readId, type Confirmations } from './receipt';
import { REMIND_AFTER, type RequiredRead } from './required-read';

type Asking = Pick<Post, 'status' | 'requiresReceipt' | 'audienceKeys' | 'askedRevision'>;
type Asked = Pick<User, 'status' | 'roles' | 'locationId'>;

/** Whether a post asks this person to confirm it, whether or not they have. */
export const asks = (post: Asking, person: Asked) =>
  post.status === 'published' &&
  post.requiresReceipt &&
  person.status === 'active' &&
  reaches(post.audienceKeys, person);

/** The record of someone who has never owed the post. */
export const blankRead = (postId: string, userId: string): RequiredRead => ({
  id: readId(postId, userId),
  postId,
  userId,
  state: 'released',
  locationId: null,
  revision: 0,
  since: 0,
  confirmedAt: null,
  confirmedRevision: null,
  archived: false,
  remindAt: null,
  remindedAt: null,
  periods: [],
  confirmations: {},
});

const openPeriod = ({ periods }: RequiredRead) => periods.find(({ to }) => to === null);

/** The record with these confirmations, and the state that follows from them. */
export function withConfirmations(read: RequiredRead, confirmations: Confirmations): RequiredRead {
  const counting = countingConfirmation(confirmations, read.revision);
  const state = !openPeriod(read) ? 'released' : counting ? 'confirmed' : 'outstanding';
  return {
    ...read,
    confirmations,
    state,
    confirmedAt: counting?.at ?? null,
    confirmedRevision: counting?.revision ?? null,
    remindAt: state === 'outstanding' ? read.remindAt : null,
  };
}

/** The record of someone who owes nothing from `at` on. */
function released(read: RequiredRead, at: number): RequiredRead {
  if (!openPeriod(read)) return read;
  const periods = read.periods.map((period) => ({ ...period, to: period.to ?? at }));
  return withConfirmations({ ...read, periods }, read.confirmations);
}

/** The record once post and person have stood like this since `from`. */
function changed(read: RequiredRead, post: Asking, person: Asked, from: number): RequiredRead {
  if (!asks(post, person)) return released(read, from);

  const open = openPeriod(read);
  const asked = { locationId: person.locationId, revision: post.askedRevision };
  const sameRequest = open?.revision === asked.revision;
  if (sameRequest && open.locationId === asked.locationId) return read;
  return withConfirmations(
    {
      ...read,
      ...asked,
      ...(!sameRequest && { since: from, remindAt: from + REMIND_AFTER }),
      periods: [...released(read, from).periods, { ...asked, from, to: null }],
    },
    read.confirmations,
  );
}

/**
 * The record with every change to the post or the person that it lacks, each at its own date, so the result does not
 * depend on when or in which order work runs. It is the same object if it lacks nothing.
 */
export function settled(read: RequiredRead, post: Post, person: User): RequiredRead {
  // Someone who is being deleted has no past left to go by.
  if (person.status !== 'active' && person.formerStandings.length === 0) return read;
  const last = read.periods.at(-1);
  const start = Math.max(last?.to ?? last?.from ?? 0, post.publishedAt ?? 0, person.activatedAt ?? 0);
  const changes = [...requestTimes(post), ...person.formerStandings.map(({ until }) => until)];

  let result = read;
  for (const at of [start, ...changes.filter((time) => time > start).sort((a, b) => a - b)]) {
    if (post.archivedAt !== null && at >= post.archivedAt) break;
    const postThen = { ...post, ...heldAt(post.formerRequests, at), status: 'published' as const };
    result = changed(result, postThen, { ...person, ...heldAt(person.formerStandings, at) }, at);
  }
  return result !== read && post.status === 'archived'
    ? { ...result, archived: true, remindAt: null }
    : result;
}

/** Whether the change leaves the person with something to confirm that they did not have before. */
export const cameToOwe = (before: RequiredRead, after: RequiredRead) =>
  after.state === 'outstanding' &&
  !after.archived &&
  (before.state !== 'outstanding' || before.revision !== after.revision);
