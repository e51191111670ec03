import fc from 'fast-check';
import { expect, test } from 'vitest';

import { beyond, findDoubtful } from './copies';

function serverWith(length) {
  const server = {
    posts: Array.from({ length }, (_, index) => ({ id: `post${index}`, updatedAt: index })),
    audience: 'member',
    reads: 0,
    timesAtOnce: 15,
    within: async ({ from, to }) => count((time) => time >= from && time <= to),
    at: async (times) => count((time) => times.includes(time)),
  };
  function count(matches) {
    server.reads++;
    return server.posts.filter(({ updatedAt }) => matches(updatedAt)).length;
  }
  return server;
}

test('200 unchanged copies cost one read, and none cost nothing', async () => {
  const server = serverWith(600);
  const copies = server.posts.filter(({ updatedAt }) => updatedAt % 3 === 0);
  const { check } = await findDoubtful(copies, undefined, server);
  server.reads = 0;
  expect(await findDoubtful(copies, check, server)).toEqual({ doubtful: [], check });
  await findDoubtful([], check, server);
  expect(server.reads).toBe(1);
});

test('no outdated copy goes unnoticed, whenever it was taken', async () => {
  const event = fc.tuple(fc.constantFrom('copy', 'correct', 'archive', 'check'), fc.nat(11));
  await fc.assert(
    fc.asyncProperty(fc.array(event, { minLength: 20, maxLength: 60 }), async (events) => {
      const server = serverWith(12);
      const copies = new Map();
      let [now, last] = [100, undefined];
      for (const [kind, index] of events) {
        const post = server.posts[index];
        if (post && kind === 'copy') copies.set(post.id, post);
        if (post && kind === 'correct') server.posts[index] = { ...post, updatedAt: now++ };
        if (kind === 'archive') server.posts.splice(index, 1);
        if (kind !== 'check') continue;
        const { doubtful, check } = await findDoubtful([...copies.values()], last, server);
        last = check;
        const trusted = [...copies.values()].filter((copy) => !doubtful.includes(copy));
        expect(trusted.filter((copy) => !server.posts.includes(copy))).toEqual([]);
      }
    }),
  );
});

test('a post that a move brings into view does not hide that another was archived', async () => {
  const server = serverWith(3);
  const copies = [...server.posts];
  const { check } = await findDoubtful(copies, undefined, server);
  server.audience = 'member,location:altona';
  server.posts[1] = { id: 'local', updatedAt: 1.5 };
  expect((await findDoubtful(copies, check, server)).doubtful).toContain(copies[1]);
});

test('only copies past the end of a page follow it, and none follow the last page', () => {
  const rows = Object.entries({ a: 1, b: 5, c: 5, d: 5, e: 9 }).map(([id, time]) => ({ id, time }));
  const following = (hasMore) => beyond({ data: [rows[2]], hasMore }, rows, ({ time }) => time);
  expect(following(true).map(({ id }) => id)).toEqual(['b', 'a']);
  expect(following(false)).toEqual([]);
});
