import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';
import type { Loading } from '@/hooks/data/use-live';
import type { Paged } from '@/hooks/data/use-paged-list';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { usePress } from '@/hooks/ui/use-press';
import { useOnline } from '@/stores/connection';

import { Button } from '../ui/button';
import { Divider } from '../ui/card';
import { EmptyState, type EmptyStateProps } from '../ui/empty-state';
import { DRAW_DISTANCE, ListCell } from './list-cell';
import { Pending } from './loaded';
import { column } from './page';

/** Long enough for the person to see that their pull was noticed. */
const REFRESH_SHOWN = 500;

/** Room under the last row for the floating button. */
const END_ROOM = 88;

/** FlashList would fill a screen two rows at a time, laying it out anew after each pair. */
const FIRST_DRAWING = { initialDrawBatchSize: 12 };

export const refresh = (query: Pick<Loading<unknown>, 'refetch'>) =>
  Promise.all([query.refetch(), new Promise((resolve) => setTimeout(resolve, REFRESH_SHOWN))]);

export interface RecordListProps<Row> {
  query: Loading<Row[]> & Partial<Paged<Row>>;
  /** Rows are recycled while scrolling, so they keep no state of their own. */
  renderRow: (row: Row, index: number) => ReactElement;
  empty: EmptyStateProps;
  /** `cards` spaces rows out in a centred column; `rows` runs them edge to edge between rules. */
  layout?: 'cards' | 'rows';
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** The list returns to its top whenever this changes, such as the text of a search. */
  topWith?: string;
  /**
   * For rows that often change places. FlashList moves a row without moving its element, which in a browser would
   * leave the keyboard and screen readers with the old order.
   */
  reorders?: boolean;
}

/** A long list with its loading, empty, failed and offline states, paging and pull to refresh. */
export function RecordList<Row extends { id: string }>({
  query,
  renderRow,
  empty,
  layout = 'cards',
  header,
  topWith,
  reorders,
}: RecordListProps<Row>) {
  const { t } = useTranslation();
  const online = useOnline();
  const navigation = useAppNavigation();
  const pull = usePress(() => refresh(query));
  const cell = layout === 'cards' && styles.card;
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    if (topWith !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topWith]);
  return (
    <FlashList
      ref={list}
      CellRendererComponent={ListCell}
      data={query.data}
      // A search draws all its rows anew at each keystroke, so it draws few beyond those in view.
      drawDistance={topWith === undefined ? DRAW_DISTANCE : 50}
      overrideProps={FIRST_DRAWING}
      keyExtractor={({ id }, index) => (reorders ? String(index) : id)}
      renderItem={({ item, index }) => (
        <View style={cell}>
          {renderRow(item, index)}
          {layout === 'rows' && <Divider />}
        </View>
      )}
      ListHeaderComponent={header ? <View style={cell}>{header}</View> : null}
      ListEmptyComponent={
        query.data ? (
          query.hasMore ? null : (
            <EmptyState {...empty} />
          )
        ) : (
          <Pending query={query} shape={layout} />
        )
      }
      ListFooterComponent={
        <View style={styles.end}>
          {query.hasMore && online && (
            <Button kind="quiet" label={t('common.showMore')} onPress={query.loadMore} />
          )}
        </View>
      }
      // In the browser a covered screen has no height, so its list would seem to be at its end after every page.
      onEndReached={() => navigation.isFocused() && query.hasMore && query.loadMore?.()}
      onEndReachedThreshold={0.3}
      onRefresh={() => void pull.press()}
      refreshing={pull.busy}
      // New rows arrive at the top, and should come into view there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  card: { ...column('reading'), paddingHorizontal: space.md, paddingTop: space.snug },
  end: { minHeight: END_ROOM, alignItems: 'center', paddingTop: space.sm },
});
