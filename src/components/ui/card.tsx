import type { ReactNode } from 'react';
import { PixelRatio, View, type ViewProps } from 'react-native';

import { elevation, radius, space } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

import { Icon, type Glyph } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'testID' | 'aria-label'> {
  /** No padding, for rows that reach the edges. */
  flush?: boolean;
  onPress?: () => unknown;
}

export function Card({ flush, onPress, style, ...rest }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  return onPress ? <Touchable {...rest} onPress={onPress} style={look} /> : <View {...rest} style={look} />;
}

interface SectionProps extends Omit<CardProps, 'onPress'> {
  title: string;
  icon?: Glyph;
  /** Shown at the end of the heading. */
  aside?: ReactNode;
}

/** With less than this for the title, what stands aside goes beneath it. */
const TITLE_ROOM = 80;

/** A card under a ruled heading: one part of a detail screen or a form. */
export function Section({ title, icon, aside, flush, children, ...rest }: SectionProps) {
  const styles = useStyles();
  return (
    <Card {...rest} flush>
      <Row wrap={!!aside} style={styles.heading}>
        {icon && <Icon icon={icon} ink="brand" />}
        <Text kind="heading" level={2} grow style={{ minWidth: TITLE_ROOM * PixelRatio.getFontScale() }}>
          {title}
        </Text>
        {aside}
      </Row>
      <View style={!flush && styles.padded}>{children}</View>
    </Card>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: elevation.raised,
    overflow: 'hidden',
  },
  padded: { padding: space.md, gap: space.md },
  heading: {
    minHeight: 52,
    alignContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
