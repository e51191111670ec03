import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { space, TITLE_SCALE } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useScreenFocus } from '@/hooks/ui/use-focus';
import { useKeyboardShown } from '@/hooks/ui/use-keyboard-shown';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { IconButton } from '../ui/button';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

export interface Titles {
  title: string;
  subtitle?: string;
  /** Stands before the title, such as an avatar. */
  leading?: ReactNode;
}

interface Props extends Titles {
  back: boolean;
  /** The buttons at its end. */
  children: ReactNode;
}

export function ScreenHeader({ title, subtitle, leading, back, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const titleId = useScreenFocus();
  const typing = useKeyboardShown();
  // Large text does not fit between the buttons. Its own line gives way to the keyboard.
  const ownLine = useLayout().cramped && back;

  const titles = (
    <View style={styles.titles}>
      <Text
        id={titleId}
        kind="title"
        level={1}
        numberOfLines={subtitle || ownLine ? 1 : 2}
        style={styles.title}
      >
        {title || t('common.appName')}
      </Text>
      {!!subtitle && (
        <Text kind="caption" ink="muted" numberOfLines={1} maxFontSizeMultiplier={TITLE_SCALE}>
          {subtitle}
        </Text>
      )}
    </View>
  );

  return (
    <View style={styles.header}>
      <Row gap="none" style={styles.buttons}>
        {back && (
          <IconButton
            icon={IconArrowLeft}
            label={t('common.back')}
            onPress={() => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'))}
          />
        )}
        {!!leading && <View style={!back && styles.leading}>{leading}</View>}
        <Stack grow>{!ownLine && titles}</Stack>
        {children}
      </Row>
      {ownLine && !typing && titles}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { paddingHorizontal: space.sm, borderBottomWidth: 1, borderColor: colors.border },
  buttons: { minHeight: 56 },
  leading: { paddingLeft: space.sm },
  titles: { paddingHorizontal: space.sm, paddingVertical: space.xxs },
  // It takes the focus only to be read out.
  title: { outlineWidth: 0, outlineStyle: 'solid' },
}));
