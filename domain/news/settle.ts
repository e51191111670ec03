import type { User } from '../people/user';
import { reaches } from './audience';
import type { Post } from './post';
import { countingConfirmation, readId, type Confirmations } from './receipt';
import { REMIND_AFTER, type RequiredRead } from './required-read';

type Asking = Pick<Post, 'status' | 'requiresReceipt' | 'audienceKeys' | 'askedRevision'>;
type Asked = Pick<User, 'status' | 'roles' | 'locationId' | 'activatedAt'>;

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
export function released(read: RequiredRead, at: number): RequiredRead {
  if (read.archived || !openPeriod(read)) return read;
  const periods = read.periods.map((period) => ({ ...period, to: period.to ?? Math.max(at, period.from) }));
  return withConfirmations({ ...read, periods }, read.confirmations);
}

/** The record in line with the post and the person, changed as of `at`. It is the same object if nothing changes. */
export function settled(read: RequiredRead, post: Asking, person: Asked, at: number): RequiredRead {
  if (post.status === 'archived') return read;
  if (!asks(post, person)) return released(read, at);

  const open = openPeriod(read);
  const asked = { locationId: person.locationId, revision: post.askedRevision };
  const sameRequest = open?.revision === asked.revision;
  if (sameRequest && open.locationId === asked.locationId) return read;

  // Work arrives out of order, and periods must not overlap.
  const { periods } = released(read, at);
  const from = Math.max(at, person.activatedAt ?? 0, periods.at(-1)?.to ?? 0);
  return withConfirmations(
    {
      ...read,
      ...asked,
      ...(!sameRequest && { since: from, remindAt: from + REMIND_AFTER }),
      periods: [...periods, { ...asked, from, to: null }],
    },
    read.confirmations,
  );
}

/** Whether the change leaves the person with something to confirm that they did not have before. */
export const cameToOwe = (before: RequiredRead, after: RequiredRead) =>
  after.state === 'outstanding' && (before.state !== 'outstanding' || before.revision !== after.revision);
