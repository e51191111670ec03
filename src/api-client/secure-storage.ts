import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

/** At three bytes a character at most, a part stays under the 2,048 bytes that SecureStore is sure to take. */
const PART_LENGTH = 600;

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore takes only letters, digits and `.-_` in a key. */
const encode = (key: string) => key.replace(/[^A-Za-z0-9]/g, (char) => `_${char.charCodeAt(0)}_`);

// The list of a value's parts is kept in AsyncStorage. Unlike the keychain, that goes when the app is
// uninstalled, so a reinstalled app does not find the last owner's login.
const indexKey = (key: string) => `branchline:device:secure:${encode(key)}`;
const partsOf = async (key: string) => (await AsyncStorage.getItem(indexKey(key)))?.split(' ') ?? [];
const partName = (key: string, side: string, index: number) => `${side}.${encode(key)}.${index}`;

async function clearSide(key: string, side: string): Promise<void> {
  for (
    let index = 0;
    (await SecureStore.getItemAsync(partName(key, side, index), options)) !== null;
    index++
  ) {
    await SecureStore.deleteItemAsync(partName(key, side, index), options);
  }
}

async function removeItem(key: string): Promise<void> {
  await AsyncStorage.removeItem(indexKey(key));
  await clearSide(key, 'a');
  await clearSide(key, 'b');
}

async function getItem(key: string): Promise<string | null> {
  const parts = await Promise.all(
    (await partsOf(key)).map((name) => SecureStore.getItemAsync(name, options)),
  );
  if (parts.length > 0 && !parts.includes(null)) return parts.join('');
  await removeItem(key);
  return null;
}

/** Writes beside the old value and then switches over, so that being killed halfway leaves a whole login. */
async function setItem(key: string, value: string): Promise<void> {
  const [old, side] = (await partsOf(key))[0]?.startsWith('a')
    ? (['a', 'b'] as const)
    : (['b', 'a'] as const);
  const parts = value.match(new RegExp(`[^]{1,${PART_LENGTH}}`, 'g')) ?? [''];
  await Promise.all(
    parts.map((part, index) => SecureStore.setItemAsync(partName(key, side, index), part, options)),
  );
  await AsyncStorage.setItem(indexKey(key), parts.map((_, index) => partName(key, side, index)).join(' '));
  await clearSide(key, old);
}

/** The keychain or keystore, in the shape that Firebase Auth expects. */
export const secureStorage = { getItem, setItem, removeItem };
