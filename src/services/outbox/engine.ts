import { fileUrlOf } from '@domain/files/url';

import { deliver, TimedOut, type DeliverySetup, type Outcome } from './delivery';
import { createEntries, OUTBOX_PREFIX, type EntriesSetup, type Entry } from './entries';
import type { NewItem, OutboxItem, OutboxKind, Waiting } from './kind';
import { recallKind, type RecallSetup } from './recall';

/** A write shows as failed after this many tries in a row. */
const PATIENCE = 3;

/** An upload costs data, so it shows as failed at once and is tried again only after the longest pause. */
const UPLOAD_PENALTY = 6;

export interface OutboxSetup extends EntriesSetup, DeliverySetup, RecallSetup {
  userId: string;
  now(): number;
  newId(): string;
  backoff(failures: number): number;
  isOnline(): boolean;
  /** Whether this is the browser tab that the person works in. Only that one turns a refused item into a draft. */
  isInUse(): boolean;
  /** The item's attachments are no longer needed on the device. */
  release(item: OutboxItem): Promise<unknown>;
  onRefused(error: unknown, rescued: boolean): void;
}

/** One person's outbox in one running app. It saves first and then sends, each thread in order and on its own. */
export function createOutbox(setup: OutboxSetup) {
  const kinds = setup.kinds.flatMap((kind) => [kind, recallKind(kind, setup)]);
  const kindNamed = (name: string) => kinds.find((kind) => kind.name === name);
  const entries = createEntries({
    ...setup,
    kinds,
    onChange: (items) => void (stopped || setup.onChange(items)),
  });
  /** For each thread that is sending or pausing: which entry, and how to break off. */
  const busy = new Map<string, { key: string; pausing: boolean; cancel(): void }>();
  const failures = new Map<string, number>();
  /** Refused items that wait for the person to come back. They hold up nothing. */
  const refusals = new Map<string, Outcome>();
  let stopped = false;

  async function remove(entry: Entry, keepFiles = false): Promise<void> {
    failures.delete(entry.key);
    await entries.drop(entry.key);
    if (!keepFiles) await setup.release(entry).catch(console.warn);
  }

  const withDependents = (kind: OutboxKind, entry: Entry) =>
    kind.opensThread ? entries.all().filter(({ thread }) => thread === entry.thread) : [entry];

  async function giveUp(kind: OutboxKind, entry: Entry, error: unknown): Promise<void> {
    // Another tab may have dealt with it, or a merged item taken its place.
    await entries.reload();
    if (stopped || !entries.all().some(({ key }) => key === entry.key)) return;
    const leaving = withDependents(kind, entry);
    await kind.rescue?.(entry);
    await Promise.all(leaving.map((each) => remove(each, !!kind.rescue)));
    setup.onRefused(error, !!kind.rescue);
  }

  function pause({ key, thread }: Entry, error: unknown, weight: number): void {
    const count = (failures.get(key) ?? 0) + weight;
    failures.set(key, count);
    if (count >= PATIENCE && setup.isOnline()) entries.patch(key, () => ({ failure: error }));
    const cancel = setup.after(setup.backoff(count), () => free(thread));
    busy.set(thread, { key, pausing: true, cancel });
  }

  async function settle(kind: OutboxKind, entry: Entry, outcome: Outcome): Promise<Outcome> {
    try {
      if (outcome.is === 'sent') await remove(entry);
      else if (outcome.is === 'refused' && setup.isInUse()) await giveUp(kind, entry, outcome.error);
      else if (outcome.is === 'refused') refusals.set(entry.key, outcome);
      return outcome;
    } catch (error) {
      // Its text found no other place, so the item stays.
      return { is: 'interrupted', error, uploading: false };
    }
  }

  async function send(kind: OutboxKind, entry: Entry): Promise<void> {
    const { key, thread } = entry;
    const attempt = new AbortController();
    busy.set(thread, { key, pausing: false, cancel: () => attempt.abort() });
    const showProgress = (fileId: string, share: number) =>
      entries.patch(key, ({ progress }) => ({ progress: { ...progress, [fileId]: share } }));
    const delivered = refusals.get(key) ?? (await deliver(setup, kind, entry, attempt.signal, showProgress));
    refusals.delete(key);
    if (attempt.signal.aborted) return;
    const outcome = await settle(kind, entry, delivered);
    if (attempt.signal.aborted) return;
    if (outcome.is === 'interrupted') pause(entry, outcome.error, outcome.uploading ? UPLOAD_PENALTY : 1);
    else free(thread);
  }

  /** Starts the first item of every thread that is idle. */
  function advance(): void {
    if (stopped || !setup.isOnline()) return;
    const seen = new Set<string>();
    for (const entry of entries.all()) {
      if (refusals.has(entry.key) && !setup.isInUse()) continue;
      const kind = kindNamed(entry.kind);
      if (kind && entries.isSaved(entry) && !seen.has(entry.thread) && !busy.has(entry.thread))
        void send(kind, entry);
      seen.add(entry.thread);
    }
  }

  function free(thread: string): void {
    busy.get(thread)?.cancel();
    busy.delete(thread);
    advance();
  }

  async function enqueue<Payload>(kind: OutboxKind<Payload>, item: NewItem<Payload>): Promise<void> {
    if (!kindNamed(kind.name)) throw new Error(`No area lists ${kind.name}`);
    const { id, thread = `${kind.name}/${id}`, attachments = [] } = item;
    const earlier = entries.all().findLast((entry) => entry.kind === kind.name && entry.id === id);
    if (earlier && !kind.merge) return;
    const later = kind.payload.parse(item.payload);
    const entry = {
      key: OUTBOX_PREFIX + setup.newId(),
      kind: kind.name,
      id,
      thread,
      // The clock orders the items of two tabs; in one tab they stay in order even if it is set back.
      order: Math.max(setup.now(), (entries.all().at(-1)?.order ?? 0) + 1),
      payload: earlier && kind.merge ? kind.merge(kind.payload.parse(earlier.payload), later) : later,
      attachments,
      attachmentUrls: attachments.map(() => fileUrlOf(setup.newId())),
      userId: setup.userId,
      createdAt: setup.now(),
    };
    await entries.add({ ...entry, failure: null, progress: {} }, earlier).finally(advance);
  }

  entries.restore();
  advance();

  return {
    enqueue,

    /** Tries a failed item again now. */
    retry(key: string): void {
      entries.patch(key, () => ({ failure: null }));
      for (const [thread, work] of [...busy]) if (work.key === key && work.pausing) free(thread);
    },

    /** False for a write that is on its way and cannot be undone. */
    canDiscard: ({ kind, failure }: Waiting) => !(failure instanceof TimedOut) || !!kindNamed(kind)?.recall,

    /** Also takes an item that has gone out while the person was asked. */
    async discard(item: Waiting): Promise<void> {
      const { key, thread, id, payload } = item;
      const kind = kindNamed(item.kind);
      if (!kind) return;
      const entry = entries.all().find((other) => other.key === key);
      const removals = entry ? withDependents(kind, entry).map((each) => remove(each)) : [];
      if (busy.get(thread)?.key === key) free(thread);
      await Promise.all([...removals, enqueue(recallKind(kind, setup), { id, payload })]);
    },

    /** Ends every pause, for when the connection or the person is back. */
    wake(): void {
      for (const [thread, { pausing }] of [...busy]) if (pausing) free(thread);
      advance();
    },

    /** Follows what another browser tab did to the stored items. */
    async reload(): Promise<void> {
      await entries.reload();
      const held = new Set(entries.all().map(({ key }) => key));
      for (const [thread, { key }] of [...busy]) if (!held.has(key)) free(thread);
      advance();
    },

    stop(): void {
      stopped = true;
      for (const thread of [...busy.keys()]) free(thread);
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
