import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { useAppNavigation } from './use-app-navigation';

const isShown = (element: unknown): element is HTMLElement =>
  element instanceof HTMLElement && element !== document.body && element.getClientRects().length > 0;

/** If nothing in view has the focus, gives it to the first of these that is. */
function recoverFocus(...candidates: unknown[]) {
  if (!isShown(document.activeElement)) candidates.find(isShown)?.focus({ preventScroll: true });
}

/**
 * A browser drops the keyboard's focus with the screen that held it. This moves it to the title of a new screen, and
 * back to where it was on an earlier one. Returns the id for the title.
 */
export function useScreenFocus(): string {
  const titleId = useId();
  const navigation = useAppNavigation();
  const held = useRef<EventTarget>(null);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      const title = document.getElementById(titleId);
      title?.setAttribute('tabindex', '-1');
      recoverFocus(held.current, title);
      const remember = ({ target }: Event) => {
        if (navigation.isFocused()) held.current = target;
      };
      document.addEventListener('focusin', remember);
      return () => document.removeEventListener('focusin', remember);
    }, [navigation, titleId]),
  );
  return titleId;
}

/** Gives the focus back to whatever opened a dialog. The browser's `Modal` does not when a field in it has `autoFocus`. */
export function useFocusReturn(): void {
  const [opener] = useState(() => Platform.OS === 'web' && document.activeElement);
  useEffect(
    // Once the dialog has stopped holding on to the focus.
    () => () => queueMicrotask(() => opener && recoverFocus(opener)),
    [opener],
  );
}
