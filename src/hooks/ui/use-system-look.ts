import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';

import { palettes } from '@/constants/palette';
import { usePreferences } from '@/lib/preferences';
import type { Scheme } from '@/lib/theme';

/** Carries theme and language to what the system draws: pickers, scroll bars, the window behind the app. */
export function useSystemLook(scheme: Scheme): void {
  const { theme, locale } = usePreferences();
  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].page);
    if (Platform.OS !== 'web') return Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    document.documentElement.lang = locale;
    document.documentElement.style.colorScheme = scheme;
  }, [theme, locale, scheme]);
}
