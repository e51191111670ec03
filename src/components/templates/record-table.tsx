import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { space } from '@/constants/tokens';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { Card, Divider } from '../ui/card';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { column } from './page';
import { RecordList, type RecordListProps } from './record-list';

export interface Column<Row> {
  title: string;
  /** A string is shown as plain text. */
  cell: (row: Row) => ReactNode;
  /** Its share of the free width, unless it has a fixed `width`. */
  flex?: number;
  width?: number;
  /** Left out on phones. */
  roomy?: boolean;
}

interface Props<Row> extends Pick<RecordListProps<Row>, 'query' | 'empty' | 'reorders'> {
  columns: Column<Row>[];
  onOpen?: (row: Row) => unknown;
  /** The row that is open in the other pane. */
  openId?: string;
  /** How many records there are in all. */
  total?: number;
}

/** A zebra table in a card, with a count beneath. Where large text leaves no room for columns, a row's cells stack. */
export function RecordTable<Row extends { id: string }>({
  columns,
  onOpen,
  openId,
  total,
  query,
  ...list
}: Props<Row>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scale, cramped, tablet, short } = useLayout();
  const shown = query.data?.length ?? 0;
  const all = query.hasMore ? total : shown;

  const heading = ({ title }: Column<Row>) => (
    <Text kind="overline" ink="muted">
      {title}
    </Text>
  );
  const widthOf = ({ width, flex = 1 }: Column<Row>) => (width ? { width: width * scale } : { flex });

  const cells = (content: (column: Column<Row>) => ReactNode) =>
    columns
      .filter(({ roomy }) => tablet || !roomy)
      .map((one, index) => {
        const value = content(one);
        return (
          <View key={one.title} style={!cramped && widthOf(one)}>
            {cramped && index > 0 && heading(one)}
            {typeof value === 'string' ? (
              <Text kind="small" numberOfLines={2}>
                {value}
              </Text>
            ) : (
              value
            )}
          </View>
        );
      });

  function renderRow(row: Row, index: number) {
    const look = [
      styles.row,
      styles.record,
      cramped && styles.stacked,
      index % 2 === 1 && styles.stripe,
      row.id === openId && styles.open,
    ];
    const content = cells(({ cell }) => cell(row));
    return onOpen ? (
      <Touchable style={look} onPress={() => onOpen(row)}>
        {content}
      </Touchable>
    ) : (
      <View tabIndex={0} style={look}>
        {content}
      </View>
    );
  }

  return (
    <View style={[styles.frame, column('table')]}>
      <Card flush style={styles.card}>
        {shown > 0 && !cramped && (
          <>
            <View style={styles.row}>{cells(heading)}</View>
            <Divider />
          </>
        )}
        <RecordList {...list} query={query} layout="rows" renderRow={renderRow} />
        {shown > 0 && !short && (
          <>
            <Divider />
            <Text kind="overline" ink="muted" center style={styles.count}>
              {all === undefined
                ? t('common.shown', { shown })
                : t('common.shownOf', { shown, total: Math.max(all, shown) })}
            </Text>
          </>
        )}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.snug },
  card: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.snug,
    paddingVertical: 10,
  },
  record: { minHeight: 52 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.sm },
  stripe: { backgroundColor: colors.surface },
  open: { backgroundColor: colors.brandWash },
  count: { padding: 10 },
}));
