import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/lib/theme';

import { column } from '../templates/page';

/** A screen's whole body in the card colour, for rows that run from edge to edge. */
export function Panel({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.card }}>
      <View style={[{ flex: 1 }, column('reading')]}>{children}</View>
    </View>
  );
}
