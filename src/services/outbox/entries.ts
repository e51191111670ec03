import { z } from 'zod';

import { attachment } from '@domain/files/file';

import { parseStored } from '@/lib/json';

import type { OutboxKind, Waiting } from './kind';

export const OUTBOX_PREFIX = 'outbox:';

/** The part of the account's storage that the outbox needs. */
interface OutboxStorage {
  list(start: string): [key: string, text: string][];
  load(start: string): Promise<[key: string, text: string][]>;
  set(key: string, text: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

const storedItem = z.object({
  kind: z.string(),
  id: z.string(),
  thread: z.string(),
  order: z.number(),
  payload: z.unknown(),
  attachments: z.array(attachment),
  attachmentUrls: z.array(z.string()),
  userId: z.string(),
  createdAt: z.number(),
});

export interface Entry extends Waiting {
  order: number;
}

export interface EntriesSetup {
  storage: OutboxStorage;
  kinds: readonly OutboxKind[];
  onChange(items: Waiting[]): void;
  /** A stored item could not be read and was dropped. */
  onDamaged(): void;
}

/**
 * The outbox's items, in memory and on the device. A stored item is written once under a key of its own and never
 * changed, so two browser tabs cannot overwrite each other's.
 */
export function createEntries({ storage, kinds, onChange, onDamaged }: EntriesSetup) {
  let entries: Entry[] = [];
  const dropped = new Set<string>();
  /** Kept apart from the entries, so that saving one draws no screen again. */
  const saving = new Set<string>();
  const isSaved = ({ key }: Entry) => !saving.has(key);

  function publish(next: Entry[]): void {
    entries = next.sort((a, b) => a.order - b.order || (a.key < b.key ? -1 : 1));
    onChange(entries);
  }

  const patch = (key: string, change: (entry: Entry) => Partial<Entry>) =>
    publish(entries.map((entry) => (entry.key === key ? { ...entry, ...change(entry) } : entry)));

  async function drop(key: string): Promise<void> {
    dropped.add(key);
    publish(entries.filter((entry) => entry.key !== key));
    // If this fails, the item is sent once more after a restart, which the server takes as a resend.
    await storage.remove([key]).catch(console.warn);
  }

  function revive([key, text]: [string, string]): Entry[] {
    if (dropped.has(key) || entries.some((entry) => entry.key === key)) return [];
    const item = parseStored(storedItem, text);
    const kind = kinds.find(({ name }) => name === item?.kind);
    // It is left for the newer release that wrote it.
    if (item && !kind) return [];
    const payload = kind?.payload.safeParse(item?.payload);
    if (item && payload?.success) {
      return [{ ...item, payload: payload.data, key, failure: null, progress: {} }];
    }
    void drop(key);
    onDamaged();
    return [];
  }

  return {
    all: () => entries,
    isSaved,
    patch,
    drop,

    restore: () => publish(storage.list(OUTBOX_PREFIX).flatMap(revive)),

    /** Takes in what another tab added, and lets go of what it sent or deleted. */
    async reload(): Promise<void> {
      const gone = new Set(entries.filter(isSaved).map(({ key }) => key));
      const stored = await storage.load(OUTBOX_PREFIX);
      for (const [key] of stored) gone.delete(key);
      const added = stored.flatMap(revive);
      if (added.length + gone.size > 0) publish([...entries.filter(({ key }) => !gone.has(key)), ...added]);
    },

    /** Shows the entry at once, in place of the one that it replaces. If the device is full, all is as before. */
    async add(entry: Entry, replaced?: Entry): Promise<void> {
      const without = (key?: string) => entries.filter((other) => other.key !== key);
      if (replaced) dropped.add(replaced.key);
      saving.add(entry.key);
      publish([...without(replaced?.key), entry]);
      try {
        await storage.set(entry.key, JSON.stringify(storedItem.parse(entry)));
      } catch (error) {
        if (replaced) dropped.delete(replaced.key);
        publish([...without(entry.key), ...(replaced ? [replaced] : [])]);
        throw error;
      } finally {
        saving.delete(entry.key);
      }
      if (replaced) await drop(replaced.key);
    },
  };
}
