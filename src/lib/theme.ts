import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { palettes, type Palette } from '@/constants/palette';

import { usePreferences } from './preferences';

export type Scheme = keyof typeof palettes;

export function useChosenScheme(): Scheme {
  const chosen = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return chosen === 'system' ? system : chosen;
}

/** Every text and icon reads this, and a context costs them far less than a subscription each. */
export const SchemeContext = createContext<Scheme>('light');

export function useTheme(): { scheme: Scheme; colors: Palette } {
  const scheme = use(SchemeContext);
  return { scheme, colors: palettes[scheme] };
}

/** Makes a hook for a style sheet that depends on the palette. Both sheets are built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T): () => T {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}
