import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import type { SplitTab } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { Ground } from './page';

/** True in the left pane, whose header leaves the bell and the offline banner to the right one. */
export const InListPane = createContext(false);

/** A tab's list, and on a wide screen the open record beside it. Both are whole `Screen`s. */
export function SplitView({
  list,
  detail,
  listWidth = 380,
}: {
  list: ReactNode;
  detail: ReactNode;
  listWidth?: number | `${number}%`;
}) {
  const styles = useStyles();
  const { wide } = useLayout();
  return (
    <View style={styles.panes}>
      <View style={wide ? [styles.list, { width: listWidth }] : styles.fill}>
        <InListPane value={wide}>{list}</InListPane>
      </View>
      {wide && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

/** For a record's own route: shows it on a phone, and on a wide screen opens it in its tab's right pane. */
export function OwnScreenOrPane({ tab, id, children }: { tab: SplitTab; id: string; children: ReactNode }) {
  const navigation = useAppNavigation();
  const { wide } = useLayout();
  // Moving would close any screen above this one.
  const inFront = useIsFocused();
  useEffect(() => {
    if (wide && inFront) navigation.popTo('Tabs', { screen: tab, params: { open: id } });
  }, [wide, inFront, navigation, tab, id]);
  return wide ? <Ground /> : children;
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { borderRightWidth: 1, borderColor: colors.border },
  fill: { flex: 1 },
}));
