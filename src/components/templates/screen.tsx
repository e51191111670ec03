import { useNavigationState } from '@react-navigation/native';
import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, TIGHT_SCALE } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useScreenFocus } from '@/hooks/ui/use-focus';
import { useKeyboardShown } from '@/hooks/ui/use-keyboard-shown';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { Bell } from '../notifications/bell';
import { IconButton } from '../ui/button';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { OfflineBanner } from './offline-banner';
import { column } from './page';
import { InListPane } from './split-view';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Stands before the title, such as an avatar. */
  leading?: ReactNode;
  /** Icon buttons in the header. */
  actions?: ReactNode;
  /** Pinned under the content and above the keyboard, as a row that wraps. */
  footer?: ReactNode;
}

/** The frame of every signed-in screen: header, offline banner, safe areas and room for the keyboard. */
export function Screen({
  title,
  subtitle,
  leading,
  actions,
  footer,
  children,
}: ScreenProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { wide } = useLayout();
  const isTab = useNavigationState((state) => state.type === 'tab');
  const titleId = useScreenFocus();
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
      <Row gap="none" style={styles.header}>
        {!isTab && (
          <IconButton
            icon={IconArrowLeft}
            label={t('common.back')}
            onPress={() => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'))}
          />
        )}
        {!!leading && <View style={isTab && styles.leading}>{leading}</View>}
        <Stack gap="none" grow style={styles.titles}>
          <Text id={titleId} kind="title" level={1} numberOfLines={subtitle ? 1 : 2} style={styles.title}>
            {title || 'Branchline'}
          </Text>
          {!!subtitle && (
            <Text kind="caption" ink="muted" numberOfLines={1} maxFontSizeMultiplier={TIGHT_SCALE}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions}
        {!inListPane && <Bell />}
      </Row>
      {!inListPane && <OfflineBanner />}
      <View style={[styles.content, !footer && { paddingBottom }]}>{children}</View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom }]}>
          <Row wrap style={[styles.footerRow, column('reading')]}>
            {footer}
          </Row>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.card },
  header: { minHeight: 57, paddingHorizontal: space.sm, borderBottomWidth: 1, borderColor: colors.border },
  leading: { paddingLeft: space.sm },
  titles: { paddingHorizontal: space.sm },
  // It takes the focus only to be read out.
  title: { outlineWidth: 0, outlineStyle: 'solid' },
  content: { flex: 1, backgroundColor: colors.page },
  footer: { borderTopWidth: 1, borderColor: colors.border },
  footerRow: { paddingHorizontal: space.md, paddingVertical: space.snug },
}));
