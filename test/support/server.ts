import { onTestFinished } from 'vitest';

import { connectBackend } from '../../dev/backend';
import { expectIndexes } from './indexes';

import { sweep } from '@server/core/sweep';

/**
 * The server in a project of its own, with a clock that the test moves. Nothing runs by itself here: the test
 * calls `runJobs`, `fire` and `sweep`, in whatever order and as often as it likes.
 */
export function testServer(overrides = {}) {
  const projectId = `demo-${crypto.randomUUID().slice(0, 8)}`;
  const pushes = [];
  let time = Date.now();
  const pushSender = {
    async send(deliveries) {
      pushes.push(...deliveries);
      return { deadTokens: [] };
    },
  };
  const backend = connectBackend(projectId, { now: () => time, pushSender, ...overrides });
  onTestFinished(() => expectIndexes(projectId));

  return {
    ...backend,
    projectId,
    now: () => time,
    setTime: (to) => void (time = new Date(to).getTime()),
    advance: (millis) => void (time += millis),
    sweep: () => sweep(backend.ctx),
    read: async (path) => (await backend.db.doc(path).get()).data(),
    readAll: async (path) =>
      (await backend.db.collection(path).get()).docs.map((doc) => ({ id: doc.id, ...doc.data() })),
    /** Gives a person a device that push can reach, and returns its id. */
    async addDevice(person, pushToken = `token-${person.id}`) {
      const id = `${crypto.randomUUID()}_${person.id}`;
      await backend.db
        .doc(`devices/${id}`)
        .set({ userId: person.id, pushToken, platform: 'ios', updatedAt: new Date(time) });
      return id;
    },
    pushesTo: (person) =>
      pushes.filter(({ device }) => device.userId === person.id).map(({ message }) => message),
  };
}

/** For `rejects.toMatchObject`. */
export const refusal = (key) => ({ key });
