import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { palettes, type Palette } from '@/constants/palette';

import { usePreferences } from './preferences';

// One value for the whole app: with a copy each, as `useColorScheme` keeps, components can end up disagreeing.
const useSystemScheme = create(() => Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState(colorScheme, true));

export function useTheme(): { scheme: 'light' | 'dark'; colors: Palette } {
  const chosen = usePreferences((preferences) => preferences.theme);
  const system = useSystemScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  return { scheme, colors: palettes[scheme] };
}

/** Makes a hook for a style sheet that depends on the palette. Both sheets are built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T): () => T {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
