import { View } from 'react-native';

import type { Ink } from '@/constants/palette';
import { radius, space } from '@/constants/tokens';
import { useLayout } from '@/hooks/ui/use-layout';
import { formatNumber } from '@/lib/format';
import { themedStyles } from '@/lib/theme';

import { Row } from './stack';
import { Text } from './text';

/** Statistics as tiles: two abreast on a phone. */
export function Figures({ items }: { items: { label: string; value: number | string; ink?: Ink }[] }) {
  const tile = [useStyles().tile, { flexBasis: 120 * useLayout().scale }];
  return (
    <Row wrap align="stretch">
      {items.map(({ label, value, ink }) => {
        const figure = typeof value === 'number' ? formatNumber(value) : value;
        return (
          <View key={label} accessible role="group" aria-label={`${label}: ${figure}`} style={tile}>
            <Text kind="figure" ink={ink} center>
              {figure}
            </Text>
            <Text kind="caption" ink="muted" center>
              {label}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    padding: space.snug,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
