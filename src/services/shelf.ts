import type { z } from 'zod';

import { parseStored } from '@/lib/json';

import { accountStorage } from './account-storage';
import { localFiles } from './local-files';

/** Stands in AsyncStorage for an item that is in the local file store. It is not valid JSON, so no value equals it. */
const IN_FILE = '@file';

const LARGEST_INLINE = 50_000;

/**
 * A group of stored items that takes at most `budget` characters of AsyncStorage, and puts the rest in files.
 * Android allows 6 MB there in all, and the outbox must always find room.
 */
export function createShelf(group: string, budget: number) {
  const root = `${group}:`;

  return {
    names: (start = '') => accountStorage.list(root + start).map(([name]) => name.slice(root.length)),

    isInFile: (name: string) => accountStorage.get(root + name) === IN_FILE,

    /** Reads without waiting, which finds every item but those in files. */
    peek: <T>(name: string, schema: z.ZodType<T>) => parseStored(schema, accountStorage.get(root + name)),

    async read<T>(name: string, schema: z.ZodType<T>): Promise<T | undefined> {
      const text = accountStorage.get(root + name);
      return parseStored(
        schema,
        text === IN_FILE ? await localFiles.readText(root + name).catch(() => null) : text,
      );
    },

    async write(name: string, value: unknown): Promise<void> {
      const key = root + name;
      const text = JSON.stringify(value);
      const before = accountStorage.get(key);
      const account = accountStorage.current();
      if (text === before || !account) return;
      const fits = text.length <= LARGEST_INLINE && accountStorage.sizeOf(group) + text.length <= budget;
      // An item that is in a file stays there, so that two quick writes cannot overtake each other.
      if (before !== IN_FILE && fits) {
        return accountStorage.set(key, text);
      }
      await localFiles.writeText(key, text);
      await (account === accountStorage.current()
        ? accountStorage.set(key, IN_FILE)
        : localFiles.remove(key));
    },

    async remove(names: string[]): Promise<void> {
      const keys = names.map((name) => root + name).filter((key) => accountStorage.get(key) !== undefined);
      const files = keys.filter((key) => accountStorage.get(key) === IN_FILE);
      await Promise.all([accountStorage.remove(keys), ...files.map(localFiles.remove)]);
    },
  };
}
