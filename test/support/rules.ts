import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';

import { connectBackend } from '../../dev/backend';

const ALL_STAFF_ROLES = ['member', 'editor', 'agent', 'admin'];

/** The people of the rules tests, by id: their user document, and the roles in their token where those differ. */
const cast = {
  member: { user: { roles: ['member'], locationId: 'north' } },
  colleague: { user: { roles: ['member'], locationId: 'south' } },
  editor: { user: { roles: ['editor'] } },
  coEditor: { user: { roles: ['editor'] } },
  agent: { user: { roles: ['agent'] } },
  admin: { user: { roles: ['admin'] } },
  guest: { user: { roles: ['guest'], locationId: 'north' } },
  /** Still a member, with a token from when they held every role. */
  demoted: { user: { roles: ['member'] }, claims: ALL_STAFF_ROLES },
  disabled: { user: { roles: ALL_STAFF_ROLES, locationId: 'north', status: 'disabled' } },
  invited: { user: { roles: ALL_STAFF_ROLES, locationId: 'north', status: 'invited' }, claims: [] },
  /** Registered with Firebase on their own. */
  stranger: {},
  nobody: {},
};

export const EVERYONE = Object.keys(cast).sort();
export const EDITORS = ['coEditor', 'editor'];
export const STAFF = ['admin', 'agent', 'coEditor', 'colleague', 'demoted', 'editor', 'member'];
export const ACTIVE = [...STAFF, 'guest'].sort();

/** Whether the rules let an operation through. Any other failure is the test's own. */
export const passes = (operation) =>
  operation.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/** Sets a test file up with the real rules and the cast, in a project of its own. */
export function rulesProject() {
  const projectId = `demo-${crypto.randomUUID().slice(0, 8)}`;
  const backend = connectBackend(projectId);
  const clients = {};
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    await backend.addCrowd(Object.entries(cast).flatMap(([id, { user }]) => (user ? [{ id, ...user }] : [])));
  });
  afterAll(() => environment.cleanup());

  function as(id) {
    const roles = cast[id].claims ?? cast[id].user?.roles;
    const context = () =>
      id === 'nobody'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(id, roles && { roles });
    return (clients[id] ??= context().firestore());
  }

  return {
    backend,
    /** One person's client. */
    as,
    /** Writes as the server. */
    seed: (path, data) => backend.db.doc(path).set(data),
    /** Lets everyone try in turn, and returns the sorted ids of those who were let through. */
    async whoCan(attempt) {
      const through = [];
      for (const id of EVERYONE) if (await passes(attempt(as(id), id))) through.push(id);
      return through;
    },
    /** Tries each named near miss, and returns the names of those that were let through. */
    async letThrough(misses, attempt) {
      const through = [];
      for (const [name, miss] of Object.entries(misses)) if (await passes(attempt(miss))) through.push(name);
      return through;
    },
  };
}
