import { z } from 'zod';

import { createOutbox } from '@/services/outbox/engine';

const failure = (code) => Object.assign(new Error(code), { code });
const never = () => new Promise(() => undefined);

/** Lets everything run that does not wait for the clock. */
const settle = () => new Promise((resolve) => setImmediate(resolve));

/**
 * A device and a server around the real outbox. Storage and network take time on a clock that the test moves, and
 * the server, like the rules, refuses to create a record twice.
 */
export function outboxWorld() {
  let [time, ids] = [0, 0];
  const timers = new Set();

  const world = {
    online: true,
    full: false,
    clockError: 0,
    /** What goes wrong with the next requests: `outage`, `silence`, `lostAnswer` or `refusedAnswer`. */
    faults: [],
    disk: new Map(),
    records: [],
    uploaded: new Set(),
    drafts: [],
    released: [],
    errors: [],
    tabs: new Set(),
    /** The tab that has the focus, which is at first the newest. */
    inUse: undefined,
    open,
    async pass(millis) {
      const end = time + millis;
      for (;;) {
        await settle();
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next) break;
        timers.delete(next);
        time = next.at;
        next.run();
      }
      time = end;
    },
    turnTo(tab) {
      world.inUse = tab;
      tab?.outbox.wake();
    },
    setOnline(online) {
      world.online = online;
      if (online) for (const tab of world.tabs) tab.outbox.wake();
    },
  };

  function after(millis, run) {
    const timer = { at: time + millis, run };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  /** Starts the app. With a stale token, the server refuses everything until the token is refreshed. */
  function open({ staleToken = false, undoes = false, opensThread = false } = {}) {
    let alive = true;
    const wait = (millis) => new Promise((resolve) => after(millis, () => alive && resolve()));

    async function request(handle) {
      await wait(30);
      const fault = world.online ? world.faults.shift() : 'silence';
      if (fault === 'outage') throw failure('unavailable');
      if (fault === 'silence') return never();
      const answer = handle();
      await wait(30);
      if (fault === 'lostAnswer') return never();
      // Firestore repeats a write whose answer it missed, and then reports the second one's refusal.
      if (fault === 'refusedAnswer' && answer === 'created') throw failure('permission-denied');
      return answer;
    }

    const holds = ({ id }) => world.records.some((record) => record.id === id);
    const note = {
      name: 'note',
      payload: z.object({ text: z.string(), forbidden: z.boolean().optional() }),
      send: (item) =>
        request(() => {
          if (staleToken || item.payload.forbidden || holds(item)) throw failure('permission-denied');
          world.records.push({
            ...item,
            filesThere: item.attachmentUrls.every((url) => world.uploaded.has(url)),
          });
          return 'created';
        }),
      arrived: (item) => request(() => holds(item)),
      opensThread,
      recall: undoes && {
        send: ({ id }) => request(() => (world.records = world.records.filter((record) => record.id !== id))),
        arrived: (item) => request(() => !holds(item)),
      },
      scope: ({ id }) => ({ kind: 'ticket', id }),
      async rescue(item) {
        await wait(2);
        if (world.full) throw new Error('full');
        world.drafts.push(item);
      },
    };
    const progress = {
      name: 'progress',
      payload: z.array(z.number()),
      send: (item) => request(() => world.records.push(item)),
      arrived: async () => false,
      merge: (waiting, later) => [...waiting, ...later],
    };

    const list = (start) => [...world.disk].filter(([key]) => key.startsWith(start));
    async function change(apply) {
      await wait(2);
      apply();
      for (const other of world.tabs) if (other !== tab) void other.outbox.reload();
    }

    const tab = {
      items: [],
      progress,
      send: (id, { thread = 'chat', forbidden = false, attached = false } = {}) =>
        tab.outbox.enqueue(note, {
          id,
          thread,
          payload: { text: `Text of ${id}`, forbidden },
          attachments: attached ? [{ id: `file-${id}`, name: 'plan.png', size: 1, image: true }] : [],
        }),
      /** Ends the app at once: whatever it was doing stays half done. */
      kill() {
        alive = false;
        world.tabs.delete(tab);
        tab.outbox.stop();
      },
    };
    tab.outbox = createOutbox({
      userId: 'me',
      kinds: [note, progress],
      storage: {
        list,
        load: (start) => wait(2).then(() => list(start)),
        set: (key, text) =>
          change(() => {
            if (world.full) throw new Error('full');
            world.disk.set(key, text);
          }),
        remove: (keys) => change(() => keys.forEach((key) => world.disk.delete(key))),
      },
      now: () => time + world.clockError,
      // Falling, so that no order comes from the ids.
      newId: () => `id${999_999 - ids++}`,
      after,
      backoff: (failures) => Math.min(500 * 2 ** failures, 30_000),
      isOnline: () => world.online,
      isInUse: () => world.inUse === tab,
      refreshToken: () => request(() => void (staleToken = false)),
      writesAnswered: () => wait(60),
      upload: (_, { url, onProgress }) =>
        Promise.race([
          request(() => world.uploaded.add(url)).then(() => onProgress(1)),
          wait(60_000).then(() => Promise.reject(failure('timeout'))),
        ]),
      release: async ({ attachments }) => world.released.push(...attachments.map(({ id }) => id)),
      onChange: (items) => (tab.items = items),
      onDamaged: () => world.errors.push('damaged'),
      onTooLate: () => world.errors.push('tooLate'),
      onRefused: () => world.errors.push('refused'),
    });
    world.tabs.add(tab);
    world.inUse = tab;
    return tab;
  }

  return world;
}
