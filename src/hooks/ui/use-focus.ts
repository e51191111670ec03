import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { useAppNavigation } from './use-app-navigation';

/** The id of the tab bar or the rail, which hand the focus on to the screen that they open. */
export const MAIN_NAVIGATION = 'main-navigation';

const isOnScreen = (element: unknown): element is HTMLElement =>
  element instanceof HTMLElement &&
  element !== document.body &&
  element.isConnected &&
  !element.closest(`[aria-hidden=true], #${MAIN_NAVIGATION}`);

/** If nothing on the screen in front has the focus, gives it to the first of these that is there. */
function recoverFocus(...candidates: unknown[]) {
  if (!isOnScreen(document.activeElement)) candidates.find(isOnScreen)?.focus({ preventScroll: true });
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
      const recover = () => recoverFocus(held.current, title);
      recover();
      // After the browser's Forward, a tab may come into view only after it has been told so.
      const retry = requestAnimationFrame(recover);
      const remember = ({ target }: Event) => {
        if (navigation.isFocused() && isOnScreen(target)) held.current = target;
      };
      document.addEventListener('focusin', remember);
      return () => {
        cancelAnimationFrame(retry);
        document.removeEventListener('focusin', remember);
      };
    }, [navigation, titleId]),
  );
  return titleId;
}

/**
 * Gives the focus back to whatever opened a dialog, or to the screen's title if that is gone. The browser's `Modal` does
 * not when a field in it has `autoFocus`.
 */
export function useFocusReturn(): void {
  const [opener] = useState(() => Platform.OS === 'web' && document.activeElement);
  useEffect(
    // Once the dialog has stopped holding on to the focus.
    () => () => queueMicrotask(() => opener && recoverFocus(opener, ...document.querySelectorAll('h1'))),
    [opener],
  );
}
