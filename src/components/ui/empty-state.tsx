import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Accent } from '@/constants/palette';
import { measure, space } from '@/constants/tokens';
import { useLayout } from '@/hooks/ui/use-layout';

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
  const { cramped, short } = useLayout();
  return (
    <Stack align="center" justify="center" gap="snug" style={[styles.state, !short && styles.roomy]}>
      {!short && <IconTile icon={icon} size={88} accent={accent} round />}
      <Text kind={cramped ? 'heading' : 'figure'} level={2} center style={styles.title}>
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
  state: { flexGrow: 1, padding: space.md },
  roomy: { paddingHorizontal: space.lg, paddingVertical: space.xxl },
  title: { maxWidth: '100%' },
  message: { maxWidth: measure.dialog },
});
