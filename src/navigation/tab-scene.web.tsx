import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/**
 * Hides a tab that is not in front from the eye and the keyboard. It keeps its size: at none, its list would find room
 * for every row and draw them all, only to measure them again on the way back.
 */
export function TabScene({ children }: { children: ReactNode }) {
  const visibility = useIsFocused() ? undefined : 'hidden';
  return <div style={{ display: 'flex', flex: 1, contain: 'strict', visibility }}>{children}</div>;
}
