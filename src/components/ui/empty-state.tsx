import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Accent } from '@/constants/palette';
import { measure, space } from '@/constants/tokens';

import { IconTile, type Glyph } from './icon';
import { Stack } from './stack';
import { Text } from './text';

export interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  accent?: Accent;
  /** The button for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, accent, children }: EmptyStateProps) {
  return (
    <Stack align="center" justify="center" gap="snug" style={styles.state}>
      <IconTile icon={icon} size={88} accent={accent} round />
      <Text kind="figure" level={2} center>
        {title}
      </Text>
      {!!message && (
        <Text kind="small" ink="muted" center style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.xxl },
  message: { maxWidth: measure.dialog },
});
