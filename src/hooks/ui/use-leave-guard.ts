import { usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { confirm } from '@/stores/confirm';

import { useAppNavigation } from './use-app-navigation';

export const confirmDiscard = () =>
  confirm({
    title: t('common.leave.title'),
    message: t('common.leave.message'),
    action: t('common.leave.action'),
    destructive: true,
  });

/** A screen and its sheet may each have a guard. Only the first deals with an attempt to leave. */
const dealtWith = new WeakSet<object>();

/** Asks before unsaved changes are left behind. Returns a wrapper for work that saves them and may then navigate. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void) {
  const navigation = useAppNavigation();
  const saving = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (dealtWith.has(data.action)) return;
    dealtWith.add(data.action);
    if (!saving.current) {
      // After a reload, the navigator cannot undo the browser's Back. Any change brings this screen's address back.
      if (!(await confirmDiscard())) return navigation.isFocused() && navigation.setParams({});
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return async (work: () => unknown): Promise<void> => {
    saving.current = true;
    try {
      await work();
    } finally {
      saving.current = false;
    }
  };
}
