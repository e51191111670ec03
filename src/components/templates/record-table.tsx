import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import { space, TIGHT_SCALE } from '@/constants/tokens';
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

/** A zebra table in a card, with a count beneath. */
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
  const { tablet } = useLayout();
  const scale = Math.min(PixelRatio.getFontScale(), TIGHT_SCALE);
  const shown = query.data?.length ?? 0;
  const all = query.hasMore ? total : shown;

  const cells = (content: (column: Column<Row>) => ReactNode) =>
    columns
      .filter(({ roomy }) => tablet || !roomy)
      .map((one) => {
        const value = content(one);
        return (
          <View key={one.title} style={one.width ? { width: one.width * scale } : { flex: one.flex ?? 1 }}>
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
        {shown > 0 && (
          <>
            <View style={styles.row}>
              {cells(({ title }) => (
                <Text kind="overline" ink="muted" maxFontSizeMultiplier={TIGHT_SCALE}>
                  {title}
                </Text>
              ))}
            </View>
            <Divider />
          </>
        )}
        <RecordList {...list} query={query} layout="rows" renderRow={renderRow} />
        {shown > 0 && (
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
  stripe: { backgroundColor: colors.surface },
  open: { backgroundColor: colors.brandWash },
  count: { padding: 10 },
}));
