import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { fold, searchKeys } from '@domain/common/text';
import { audienceKeysOf } from '@domain/news/audience';
import { user, type PersonDetails, type User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { parseDoc, parseDocs, stamp, type Writer } from '../core/documents';
import { hashOf } from '../core/secrets';

export const userRef = (ctx: Context, id: string) => ctx.db.collection('users').doc(id);

export async function findUser(ctx: Context, id: string | null): Promise<User | null> {
  return id ? parseDoc(user, await userRef(ctx, id).get()) : null;
}

export async function requireUser(ctx: Context, tx: Transaction, id: string): Promise<User> {
  const person = parseDoc(user, await tx.get(userRef(ctx, id)));
  if (!person) throw new Refusal('common.refusals.notFound');
  return person;
}

/** `addresses/{hash}` says whose an address is. A query takes 30 addresses at most; this takes a page of an import. */
export const addressRef = (ctx: Context, email: string) => ctx.db.collection('addresses').doc(hashOf(email));

const addressHolder = z.object({ userId: z.string() });

/** The people who have these addresses, by address. */
export async function findByEmail(
  ctx: Context,
  emails: string[],
  reader: Pick<Firestore, 'getAll'> = ctx.db,
): Promise<Map<string, User>> {
  const read = (refs: DocumentReference[], fieldMask: string[]) =>
    refs.length > 0 ? reader.getAll(...refs, { fieldMask }) : [];
  const holders = parseDocs(
    addressHolder,
    await read(
      emails.map((email) => addressRef(ctx, email)),
      ['userId'],
    ),
  );
  const people = await read(
    holders.map(({ userId }) => userRef(ctx, userId)),
    Object.keys(user.shape),
  );
  return new Map(parseDocs(user, people).map((person) => [person.email, person]));
}

/** Someone who is about to be invited. The id exists before the login does, so a crash in between can be resumed. */
export function newPerson(ctx: Context, details: PersonDetails): User {
  return {
    ...details,
    id: ctx.db.collection('users').doc().id,
    photoUrl: null,
    status: 'invited',
    notifyPrefs: { news: true, chat: true, tickets: true, learning: true },
    createdAt: ctx.now(),
    activatedAt: null,
    formerStandings: [],
    inviteState: 'queued',
    inviteSentAt: null,
    claimsVersion: 0,
    claimedRoles: [],
  };
}

/** Writes a person's user document, address and directory entry together, with the fields that queries and rules rely on. */
export function writePerson(ctx: Context, writer: Writer, person: User): void {
  const { id, createdAt, activatedAt, inviteSentAt, ...fields } = person;
  const { displayName, photoUrl, roles, locationId, status, email } = person;
  const sortName = fold(displayName);
  writer.set(userRef(ctx, id), {
    ...fields,
    createdAt: stamp(createdAt),
    activatedAt: activatedAt === null ? null : stamp(activatedAt),
    inviteSentAt: inviteSentAt === null ? null : stamp(inviteSentAt),
    formerStandings: person.formerStandings.map((former) => ({ ...former, until: stamp(former.until) })),
    sortName,
    searchKeys: searchKeys(displayName, email),
    audienceKeys: audienceKeysOf(person),
  });
  writer.set(addressRef(ctx, email), { userId: id });
  writer.set(ctx.db.collection('directory').doc(id), {
    displayName,
    photoUrl,
    roles,
    locationId,
    status,
    sortName,
    searchKeys: searchKeys(displayName),
    staff: !roles.includes('guest'),
  });
}
