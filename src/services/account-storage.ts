import AsyncStorage from '@react-native-async-storage/async-storage';

const ROOT = 'branchline:account:';
const OWNER = `${ROOT}owner`;

/** Part of every key. A change to a stored shape raises it and migrates the keys of the version before. */
const FORMAT = 1;

let prefix: string | null = null;
let items = new Map<string, string>();

const storedKeys = async (start: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(start));

async function load(start: string): Promise<[name: string, text: string][]> {
  const account = prefix;
  if (!account) return [];
  const pairs = await AsyncStorage.multiGet(await storedKeys(account + start));
  return pairs.flatMap(([key, text]) => (text === null ? [] : [[key.slice(account.length), text]]));
}

/**
 * The signed-in person's part of AsyncStorage, one key an item. It is read into memory when the session opens, so
 * that screens can show it in their first frame. With nobody signed in it holds nothing and takes nothing.
 */
export const accountStorage = {
  /** Whose data the device holds. */
  owner: () => AsyncStorage.getItem(OWNER),

  async open(userId: string): Promise<void> {
    prefix = `${ROOT}v${FORMAT}:${userId}:`;
    items = new Map(await load(''));
    await AsyncStorage.setItem(OWNER, userId).catch(console.warn);
  },

  /** Differs from one account to the next, for work that must not outlive its session. */
  current: () => prefix,

  get: (name: string) => items.get(name),

  /** The items whose name starts like this, as this tab knows them. */
  list: (start: string) => [...items].filter(([name]) => name.startsWith(start)),

  /** The same from the device, where another browser tab may have changed them. */
  load,

  /** Rejects when the device is full, and then keeps what was there. */
  async set(name: string, text: string): Promise<void> {
    if (!prefix) return;
    const held = items;
    const before = held.get(name);
    held.set(name, text);
    try {
      await AsyncStorage.setItem(prefix + name, text);
    } catch (error) {
      if (before === undefined) held.delete(name);
      else held.set(name, before);
      throw error;
    }
  },

  async remove(names: string[]): Promise<void> {
    const account = prefix;
    if (!account || names.length === 0) return;
    for (const name of names) items.delete(name);
    await AsyncStorage.multiRemove(names.map((name) => account + name));
  },

  async wipe(): Promise<void> {
    prefix = null;
    items = new Map();
    const keys = await storedKeys(ROOT);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
