import {
  getFocusedRouteNameFromRoute,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeContext } from '@/hooks/auth/use-me';
import { useLayout } from '@/hooks/ui/use-layout';
import { useConfirmation } from '@/stores/confirm';

import { shortcutOf, tabOf } from './destinations';
import { SideRail } from './tab-links';

interface Props {
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

/** Puts the side rail beside every screen of a wide window. */
export function Frame({ state, navigation, children }: Props) {
  const { wide } = useLayout();
  const top = state.routes[state.index];
  const current = (top?.name === 'Tabs' ? getFocusedRouteNameFromRoute(top) : tabOf(top?.name)) ?? 'Home';
  // The browser's Back can leave a screen while its question is open.
  useEffect(() => () => useConfirmation.getState().question?.answer(false), [top?.key, current]);
  return (
    <View style={styles.frame}>
      {wide && use(MeContext) && (
        <SideRail current={shortcutOf(top?.name) ?? current} navigation={navigation} />
      )}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' }, main: { flex: 1 } });
