import type { ReactNode, Ref } from 'react';
import { Platform, ScrollView, View, type ScrollViewProps } from 'react-native';

import { innerFocusRing, measure, space } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

export type Measure = keyof typeof measure;

/** Centres content and stops it from growing wider than is good to read. */
export const column = (width: Measure) =>
  ({ width: '100%', maxWidth: measure[width], alignSelf: 'center' }) as const;

/** A screen's scrolling body: cards in one centred column. */
export function Page({
  width = 'reading',
  children,
  ...rest
}: ScrollViewProps & { width?: Measure; ref?: Ref<ScrollView> }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // A page of plain text must scroll by keyboard too.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      {...rest}
      style={[innerFocusRing, rest.style]}
      contentContainerStyle={[styles.content, column(width), rest.contentContainerStyle]}
    >
      {children}
    </ScrollView>
  );
}

/** The bare page colour, with anything on it in the middle. */
export function Ground({ children }: { children?: ReactNode }) {
  return <View style={useStyles().ground}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  content: { padding: space.md, gap: space.md },
  ground: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
