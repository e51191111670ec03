import AsyncStorage from '@react-native-async-storage/async-storage';

const ROOT = 'branchline:account:';
const OWNER = `${ROOT}owner`;

/** Part of every key. A change to a stored shape raises it and migrates the keys of the version before. */
const FORMAT = 1;

/** Items by name, with a running total for each group: adding up on every write would make a large download quadratic. */
class Items {
  readonly texts = new Map<string, string>();
  /** Characters, by what their names start with up to the first colon. */
  readonly sizes = new Map<string, number>();

  put(name: string, text: string | undefined): void {
    const group = name.slice(0, name.indexOf(':') + 1);
    const size = (held?: string) => (held === undefined ? 0 : name.length + held.length);
    this.sizes.set(group, (this.sizes.get(group) ?? 0) + size(text) - size(this.texts.get(name)));
    if (text === undefined) this.texts.delete(name);
    else this.texts.set(name, text);
  }
}

let prefix: string | null = null;
let items = new Items();

const prefixOf = (userId: string) => `${ROOT}v${FORMAT}:${userId}:`;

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
    prefix = prefixOf(userId);
    const stored = await load('');
    items = new Items();
    for (const [name, text] of stored) items.put(name, text);
    await AsyncStorage.setItem(OWNER, userId).catch(console.warn);
  },

  /** Differs from one account to the next, for work that must not outlive its session. */
  current: () => prefix,

  get: (name: string) => items.texts.get(name),

  /** How many characters the items named `group:…` take. */
  sizeOf: (group: string) => items.sizes.get(`${group}:`) ?? 0,

  /** The items whose name starts like this, as this tab knows them. */
  list: (start: string) => [...items.texts].filter(([name]) => name.startsWith(start)),

  /** The same from the device, where another browser tab may have changed them. */
  load,

  /** Rejects when the device is full, and then keeps what was there. */
  async set(name: string, text: string): Promise<void> {
    if (!prefix) return;
    const held = items;
    const before = held.texts.get(name);
    held.put(name, text);
    try {
      await AsyncStorage.setItem(prefix + name, text);
    } catch (error) {
      if (held.texts.get(name) === text) held.put(name, before);
      throw error;
    }
  },

  async remove(names: string[]): Promise<void> {
    const account = prefix;
    if (!account || names.length === 0) return;
    for (const name of names) items.put(name, undefined);
    await AsyncStorage.multiRemove(names.map((name) => account + name));
  },

  /** Removes everyone's items but those of the person who comes next. Resolves to whether that person has any. */
  async wipe(nextUserId: string | null): Promise<boolean> {
    prefix = null;
    items = new Items();
    const keys = await storedKeys(ROOT);
    const isSpared = (key: string) => nextUserId !== null && key.startsWith(prefixOf(nextUserId));
    const taken = keys.some(isSpared);
    const gone = taken ? keys.filter((key) => key !== OWNER && !isSpared(key)) : keys;
    if (gone.length > 0) await AsyncStorage.multiRemove(gone);
    return taken;
  },
};
