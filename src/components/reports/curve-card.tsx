import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { curvePoints } from '@domain/reports/curve';
import type { ReadReport } from '@domain/reports/report';

import { useLayout } from '@/hooks/ui/use-layout';
import { formatDateTime, formatNumber } from '@/lib/format';
import { useTheme } from '@/lib/theme';

import { Card } from '../ui/card';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

/** Room for the last point's dot, and half a line of the scale's labels. */
const INSET = 8;

/** Confirmations adding up over time, towards the line that means everyone. */
export function CurveCard({ report: { curve, at, asked, confirmed, confirmBy } }: { report: ReadReport }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = useLayout().wide ? 168 : 112;
  const [width, setWidth] = useState(0);
  if (confirmed === 0) return null;

  const points = curvePoints(curve, at);
  const [start, end] = [curve.from, points.at(-1)?.at ?? at];
  const x = (time: number) => ((time - start) / (end - start)) * Math.max(width - INSET, 0);
  const y = (total: number) => INSET + (1 - total / asked) * (height - 2 * INSET);
  const line = `M${points.map((point) => `${x(point.at)} ${y(point.total)}`).join('L')}`;
  const [from, to] = [formatDateTime(start), formatDateTime(end)];
  const due = confirmBy !== null && confirmBy > start && confirmBy < end ? x(confirmBy) : null;
  const caption = (label: string) => (
    <Text kind="caption" ink="muted">
      {label}
    </Text>
  );

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text kind="heading" level={2}>
          {t('reports.curve.title')}
        </Text>
        {due !== null && (
          <Text kind="caption" ink="danger">
            {`┆ ${t('reports.curve.due')}`}
          </Text>
        )}
      </Row>
      <Row
        align="flex-start"
        accessible
        role="img"
        aria-label={t('reports.curve.spoken', { confirmed, asked, from, to })}
      >
        <Stack align="flex-end" justify="space-between" style={{ height }}>
          {caption(formatNumber(asked))}
          {caption('0')}
        </Stack>
        <Stack gap="none" grow>
          <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <Svg width="100%" height={height}>
              {[0, asked / 2, asked].map((level) => (
                <Line key={level} x1={0} x2={x(end)} y1={y(level)} y2={y(level)} stroke={colors.border} />
              ))}
              <Path d={`${line}V${y(0)}Z`} fill={colors.brand} fillOpacity={0.14} />
              <Path d={line} fill="none" stroke={colors.brand} strokeWidth={2} strokeLinejoin="round" />
              {due !== null && (
                <Line
                  x1={due}
                  x2={due}
                  y1={y(asked)}
                  y2={y(0)}
                  stroke={colors.danger}
                  strokeDasharray="4 3"
                />
              )}
              <Circle cx={x(end)} cy={y(confirmed)} r={4} fill={colors.brand} />
            </Svg>
          </View>
          <Row wrap gap="xs" justify="space-between">
            {caption(from)}
            {caption(to)}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
