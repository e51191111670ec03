import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { locale } from '@domain/common/fields';

export const THEMES = ['system', 'light', 'dark'] as const;

const preferences = z.object({
  theme: z.enum(THEMES).catch('system'),
  /** Follows the signed-in person's language, and stays for the sign-in screen. */
  locale: locale.catch(() => locale.catch('en').parse(getLocales()[0].languageCode)),
});

/** What belongs to the device rather than to an account, and so outlives signing out. */
export const usePreferences = create(
  persist(() => preferences.parse({}), {
    name: 'branchline:device:preferences',
    version: 1,
    storage: createJSONStorage(() => ({
      ...AsyncStorage,
      // On a full device the choice still holds until the app is closed.
      setItem: (key: string, value: string) => AsyncStorage.setItem(key, value).catch(console.warn),
    })),
    merge: (stored, defaults) => preferences.catch(defaults).parse(stored),
  }),
);
