import { AsyncLocalStorage } from 'node:async_hooks';

import { Firestore, Transaction, WriteBatch } from 'firebase-admin/firestore';

// Every write of the server is a batch or a transaction: a single `set` makes a batch of its own.

const watchers = new AsyncLocalStorage();
const staged = new WeakMap();

function wrap(prototype, name, around) {
  const original = prototype[name];
  prototype[name] = function (...args) {
    return around(original.bind(this), this, ...args);
  };
}

for (const { prototype } of [WriteBatch, Transaction]) {
  for (const name of ['create', 'set', 'update', 'delete']) {
    wrap(prototype, name, (write, writer, ref, ...rest) => {
      staged.set(writer, (staged.get(writer) ?? new Set()).add(ref.path));
      return write(ref, ...rest);
    });
  }
}

function announce(moment, writer) {
  if (staged.has(writer)) watchers.getStore()?.[moment]?.([...staged.get(writer)]);
}

wrap(WriteBatch.prototype, 'commit', async (commit, batch) => {
  announce('before', batch);
  const results = await commit();
  announce('after', batch);
  return results;
});

wrap(Firestore.prototype, 'runTransaction', async (run, _, work, options) => {
  const [transaction, result] = await run(async (tx) => {
    staged.delete(tx);
    const outcome = await work(tx);
    announce('before', tx);
    return [tx, outcome];
  }, options);
  announce('after', transaction);
  return result;
});

/** Runs `work` as a function that dies after this many commits: none of its later ones is made. */
export async function dyingAfter(commits, work) {
  const death = new Error('The function died');
  function before() {
    if (commits-- <= 0) throw death;
  }
  await watchers.run({ before }, work).catch((error) => error === death || Promise.reject(error));
}

/** The result of `work` or its error, and the paths that it wrote. */
export async function outcomeOf(work) {
  const written = [];
  return watchers.run({ after: (paths) => written.push(...paths) }, work).then(
    (result) => ({ result, written }),
    (error) => ({ error, written }),
  );
}
