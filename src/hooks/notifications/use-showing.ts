import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { markRead } from '@/services/notifications/read-marks';

import { useUnreadEntries } from './use-inbox';

const showing = new Set<string>();

export const isShowing = (path: string) => showing.has(path);

/** Whether the person can see this screen: it is in front, and so is the app. */
export function useInView(): boolean {
  const appInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && appInFront;
}

/** For the screen of a record that notices point to: while it is in view, they count as read and raise no banner. */
export function useShowing(path: string): void {
  const inView = useInView();
  const { data: unread } = useUnreadEntries();

  useEffect(() => {
    if (!inView) return;
    showing.add(path);
    return () => void showing.delete(path);
  }, [inView, path]);

  // An entry whose mark fails comes back as unread, and must not be marked in a loop.
  const tried = useRef(new Set<string>());
  useEffect(() => {
    if (!inView) return;
    for (const entry of unread ?? []) {
      const event = `${entry.id} ${entry.createdAt}`;
      if (entry.path !== path || tried.current.has(event)) continue;
      tried.current.add(event);
      markRead(entry);
    }
  }, [inView, path, unread]);
}
