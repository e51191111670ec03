import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { MARK_PATH } from '@/constants/mark';
import { solid } from '@/constants/palette';
import { useTheme } from '@/lib/theme';

import { Row } from './stack';
import { Text } from './text';

export function Logo({ large }: { large?: boolean }) {
  const { colors } = useTheme();
  const size = large ? 44 : 32;
  return (
    <Row accessible role="img" aria-label="Branchline">
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="-4 -4 32 32">
          <Rect x={-4} y={-4} width={32} height={32} rx={7} fill={solid.green} />
          <Path
            d={MARK_PATH}
            fill="none"
            stroke={colors.onSolid}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text kind={large ? 'display' : 'title'} allowFontScaling={false}>
        Branchline
      </Text>
    </Row>
  );
}
