import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { elevation, radius, space } from '@/constants/tokens';
import type { Loading } from '@/hooks/data/use-live';
import { useLayout } from '@/hooks/ui/use-layout';

import { Button, IconButton } from '../ui/button';
import type { Glyph } from '../ui/icon';
import { column, type Measure } from './page';
import { refresh } from './record-list';
import { Screen, type ScreenProps } from './screen';

interface Props extends ScreenProps {
  /** Search, filters or segments, which stay above the list. */
  toolbar?: ReactNode;
  /** `table` above a `RecordTable`. */
  width?: Measure;
  /** The way to add a record: a floating button on a phone, a labelled one in the header otherwise. */
  create?: { label: string; icon?: Glyph; onPress: () => unknown } | false;
  /** Gives browsers, which have no pull to refresh, a button for it. */
  refreshes?: Pick<Loading<unknown>, 'refetch'>;
  /** A `RecordList` or a `RecordTable`. */
  children: ReactNode;
}

export function ListScreen({
  toolbar,
  width = 'reading',
  create,
  refreshes,
  actions,
  children,
  ...screen
}: Props) {
  const { t } = useTranslation();
  const { tablet } = useLayout();
  const allActions = (
    <>
      {create && tablet && <Button icon={IconPlus} {...create} style={styles.inHeader} />}
      {actions}
      {refreshes && Platform.OS === 'web' && (
        <IconButton icon={IconRefresh} label={t('common.refresh')} onPress={() => refresh(refreshes)} />
      )}
    </>
  );
  return (
    <Screen {...screen} actions={allActions}>
      {!!toolbar && (
        <ScrollView
          style={styles.tools}
          contentContainerStyle={[styles.toolbar, column(width)]}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          scrollsToTop={false}
        >
          {toolbar}
        </ScrollView>
      )}
      <View style={styles.body}>
        {children}
        {create && !tablet && (
          <IconButton kind="primary" icon={IconPlus} {...create} style={styles.floating} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // With large text or in a low window the toolbar scrolls, and leaves the list its room.
  tools: { flexGrow: 0, flexShrink: 0, maxHeight: '42%' },
  toolbar: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.snug, paddingBottom: space.xxs },
  body: { flex: 1 },
  inHeader: { marginRight: space.xs },
  floating: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: 56,
    height: 56,
    borderRadius: radius.round,
    boxShadow: elevation.overlay,
  },
});
