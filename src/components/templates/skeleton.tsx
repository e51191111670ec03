import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';

import { radius, space } from '@/constants/tokens';
import { useReducedMotion } from '@/hooks/ui/use-reduced-motion';
import { themedStyles } from '@/lib/theme';

import { Card } from '../ui/card';
import { Row, Stack } from '../ui/stack';
import { column } from './page';

const FADE = { duration: 800, isInteraction: false, useNativeDriver: Platform.OS !== 'web' };

/** Each block of a shape, as the widths of its lines in per cent. */
const shapes = {
  rows: [
    [45, 70],
    [60, 40],
    [35, 65],
    [50, 30],
  ],
  cards: [
    [55, 90, 30],
    [70, 80, 25],
    [40, 85, 35],
  ],
  record: [
    [60, 35],
    [30, 95, 90, 95, 60],
  ],
};

export type SkeletonShape = keyof typeof shapes;

function usePulse(): Animated.Value {
  const [opacity] = useState(() => new Animated.Value(1));
  const still = useReducedMotion();
  useEffect(() => {
    if (still) return;
    const fades = [0.5, 1].map((toValue) => Animated.timing(opacity, { toValue, ...FADE }));
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  return opacity;
}

/** Grey blocks in the shape of what is loading. */
export function Skeleton({ shape }: { shape: SkeletonShape }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = usePulse();

  const blocks = shapes[shape].map((widths, index) => {
    const lines = (
      <Row gap="snug">
        {shape === 'record' && index === 0 && <View style={styles.tile} />}
        <Stack gap="snug" grow>
          {widths.map((width, line) => (
            <View key={line} style={[styles.line, line === 0 && styles.title, { width: `${width}%` }]} />
          ))}
        </Stack>
      </Row>
    );
    return shape === 'rows' ? (
      <View key={index} style={styles.row}>
        {lines}
      </View>
    ) : (
      <Card key={index}>{lines}</Card>
    );
  });

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.blocks, shape !== 'rows' && styles.spaced, { opacity }]}
    >
      {blocks}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  blocks: { flexShrink: 1, overflow: 'hidden' },
  spaced: { ...column('reading'), gap: space.snug, paddingHorizontal: space.md, paddingVertical: space.snug },
  row: { padding: space.md, borderBottomWidth: 1, borderColor: colors.border },
  tile: { width: 48, height: 48, borderRadius: radius.card, backgroundColor: colors.fill },
  line: { height: 10, borderRadius: radius.control, backgroundColor: colors.fill },
  title: { height: 14 },
}));
