import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import type { Accent } from '@/constants/palette';
import { space } from '@/constants/tokens';
import type { Loading } from '@/hooks/data/use-live';
import { describeError } from '@/lib/errors';
import { themedStyles, useTheme } from '@/lib/theme';
import { useOnline } from '@/stores/connection';

import { CountBubble } from '../ui/badge';
import { Button } from '../ui/button';
import { Card, Divider } from '../ui/card';
import { IconTile, type Glyph } from '../ui/icon';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

export const WIDGET_ROWS = 3;

interface Props<Item> {
  title: string;
  icon: Glyph;
  accent?: Accent;
  /** How many things wait for the person. */
  count?: number | string;
  query: Loading<Item[]>;
  /** A `ListRow`. Only the first few are shown. */
  renderRow: (item: Item) => ReactNode;
  /** Said when there are no rows. */
  empty: string;
  onViewAll: () => void;
}

/** One area's card on Home. */
export function Widget<Item extends { id: string }>({
  title,
  icon,
  accent = 'brand',
  count,
  query,
  renderRow,
  empty,
  onViewAll,
}: Props<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const online = useOnline();
  const waiting = query.error
    ? describeError(query.error)
    : t(online ? 'common.loading' : 'common.notOffline.title');
  return (
    <View role="region" aria-label={title}>
      <Card flush>
        <View style={{ height: space.xs, backgroundColor: colors[accent] }} />
        <Row wrap style={styles.header}>
          <IconTile icon={icon} size={28} accent={accent} />
          <Row grow style={{ minWidth: 100 * PixelRatio.getFontScale() }}>
            <Text kind="strong" level={2} style={styles.title}>
              {title}
            </Text>
            <CountBubble count={count} />
          </Row>
          <Button
            kind="quiet"
            label={t('home.viewAll')}
            aria-label={`${t('home.viewAll')}: ${title}`}
            onPress={onViewAll}
          />
        </Row>
        {query.data?.slice(0, WIDGET_ROWS).map((item) => (
          <View key={item.id}>
            <Divider />
            {renderRow(item)}
          </View>
        ))}
        {!query.data?.length && (
          <Text kind="small" ink="muted" style={styles.note}>
            {query.data ? empty : waiting}
          </Text>
        )}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { paddingLeft: space.md, paddingRight: space.sm, paddingVertical: space.xxs },
  title: { flexShrink: 1 },
  note: { padding: space.md, borderTopWidth: 1, borderColor: colors.border },
}));
