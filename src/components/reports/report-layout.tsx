import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { space } from '@/constants/tokens';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { column } from '../templates/page';
import { Card } from '../ui/card';
import { Row, Stack } from '../ui/stack';

interface Props {
  /** Cards with the figures. */
  summary: ReactNode;
  /** What chooses the list. */
  controls: ReactNode;
  /** Keeps a short summary above the list on a wide screen too. */
  stacked?: boolean;
  /** The list, given what scrolls away above its rows. */
  children: (header: ReactNode) => ReactNode;
}

/** Figures beside the list on a wide screen. On a phone the controls stay at the top, and the figures lead the list. */
export function ReportLayout({ summary, controls, stacked, children }: Props) {
  const styles = useStyles();
  const { wide } = useLayout();
  const toolbar = (
    <Stack gap="sm" style={styles.controls}>
      {controls}
    </Stack>
  );
  if (!wide) {
    return (
      <>
        {toolbar}
        {children(
          summary && (
            <Stack gap="snug" style={styles.above}>
              {summary}
            </Stack>
          ),
        )}
      </>
    );
  }
  if (stacked) {
    return (
      <Stack grow style={[styles.frame, styles.cards, column('reading')]}>
        {summary}
        <Card flush style={styles.side}>
          {toolbar}
          {children(null)}
        </Card>
      </Stack>
    );
  }
  return (
    <Row grow gap="md" align="stretch" style={[styles.frame, column('table')]}>
      <View style={styles.side}>
        <ScrollView contentContainerStyle={styles.cards}>{summary}</ScrollView>
      </View>
      <Card flush style={styles.list}>
        {toolbar}
        {children(null)}
      </Card>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: {
    paddingHorizontal: space.md,
    paddingVertical: space.snug,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  above: { padding: space.md, borderBottomWidth: 1, borderColor: colors.border },
  frame: { paddingHorizontal: space.md },
  side: { flex: 2 },
  cards: { gap: space.md, paddingVertical: space.md },
  list: { flex: 3, marginVertical: space.md },
}));
