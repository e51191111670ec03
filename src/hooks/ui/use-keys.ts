import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Single-key shortcuts of the screen in front, by `KeyboardEvent.key`. */
export function useKeys(actions: Record<string, () => void>): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key];
    if (!action || event.repeat || event.altKey || event.ctrlKey || event.metaKey) return;
    // The space bar already presses a button that has the focus.
    if (event.key === ' ' && event.target instanceof HTMLButtonElement) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    if (Platform.OS !== 'web' || !focused) return;
    const listener = (event: KeyboardEvent) => onKey(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [focused]);
}
