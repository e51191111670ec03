import { useNavigationState } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/tokens';
import { useKeyboardShown } from '@/hooks/ui/use-keyboard-shown';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { Bell } from '../notifications/bell';
import { Row } from '../ui/stack';
import { OfflineBanner } from './offline-banner';
import { column } from './page';
import { ScreenHeader, type Titles } from './screen-header';
import { InListPane } from './split-view';

export interface ScreenProps extends Titles {
  /** Icon buttons in the header. */
  actions?: ReactNode;
  /** Pinned under the content and above the keyboard, as a row that wraps. */
  footer?: ReactNode;
}

/** The frame of every signed-in screen: header, offline banner, safe areas and room for the keyboard. */
export function Screen({ actions, footer, children, ...titles }: ScreenProps & { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { wide } = useLayout();
  const isTab = useNavigationState((state) => state.type === 'tab');
  const inListPane = use(InListPane);
  // The tab bar or the keyboard, when there is one, already covers the home bar.
  const paddingBottom = useKeyboardShown() || (isTab && !wide) ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.frame,
        { paddingTop: insets.top, paddingLeft: wide ? 0 : insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader {...titles} back={!isTab}>
        {actions}
        {!inListPane && <Bell />}
      </ScreenHeader>
      {!inListPane && <OfflineBanner />}
      <View style={[styles.content, !footer && { paddingBottom }]}>{children}</View>
      {!!footer && (
        <ScrollView
          style={styles.footer}
          contentContainerStyle={{ paddingBottom }}
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          scrollsToTop={false}
        >
          <Row wrap style={styles.footerRow}>
            {footer}
          </Row>
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.card },
  content: { flex: 1, minHeight: space.xxl, backgroundColor: colors.page },
  // It scrolls only when the window is too low for it.
  footer: { flexGrow: 0, borderTopWidth: 1, borderColor: colors.border },
  footerRow: { ...column('reading'), paddingHorizontal: space.md, paddingVertical: space.snug },
}));
