import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { SplitTab, TabProps } from '@/constants/routes';

import { useLayout } from './use-layout';

/** For a tab with a `SplitView`: the record in its right pane, and the way to open one there or on its own screen. */
export function useOpenPane(openScreen: (id: string) => void) {
  const tab = useNavigation<TabProps<SplitTab>['navigation']>();
  const openId = useRoute<TabProps<SplitTab>['route']>().params?.open;
  const { wide } = useLayout();

  // Turning a tablet upright takes the right pane away, so its record gets a screen of its own.
  const moveOut = useEffectEvent((id: string) => {
    tab.setParams({ open: undefined });
    openScreen(id);
  });
  useEffect(() => {
    if (wide || !openId) return;
    if (!tab.isFocused()) return tab.addListener('focus', () => moveOut(openId));
    moveOut(openId);
  }, [wide, openId, tab]);

  return {
    openId: wide ? openId : undefined,
    open: (id: string) => (wide ? tab.setParams({ open: id }) : openScreen(id)),
  };
}
