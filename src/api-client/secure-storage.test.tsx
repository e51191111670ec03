import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from './secure-storage';

const mockKeychain = new Map();

// It refuses what the phone's module refuses.
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
  setItemAsync: jest.fn(async (key, value) => {
    if (!/^[\w.-]+$/.test(key) || new TextEncoder().encode(value).length > 2048) throw new Error('refused');
    mockKeychain.set(key, value);
  }),
}));

const KEY = 'firebase:authUser:key:[DEFAULT]';
const login = JSON.stringify({ token: 'x'.repeat(3000), name: '語'.repeat(1500) });

beforeEach(() => secureStorage.setItem(KEY, login));

test('a long login under Firebase’s key is kept in the keychain alone, and removed whole', async () => {
  expect(await secureStorage.getItem(KEY)).toBe(login);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('xxx');
  await secureStorage.setItem(KEY, 'short');
  expect([...mockKeychain.values()]).toEqual(['short']);
  await secureStorage.removeItem(KEY);
  expect(mockKeychain.size).toBe(0);
});

test('a write that fails halfway leaves the login before it', async () => {
  setItemAsync.mockRejectedValueOnce(new Error('killed'));
  await expect(secureStorage.setItem(KEY, 'y'.repeat(2000))).rejects.toThrow('killed');
  expect(await secureStorage.getItem(KEY)).toBe(login);
});

test('a reinstalled app does not find the login that the keychain kept', async () => {
  await AsyncStorage.clear();
  expect(await secureStorage.getItem(KEY)).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
