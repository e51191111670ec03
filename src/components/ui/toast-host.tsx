import IconBell from '@tabler/icons-react-native/IconBell';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { Accent } from '@/constants/palette';
import { elevation, measure, space } from '@/constants/tokens';
import { keepUnreadToast } from '@/lib/feedback';

import { Button } from './button';
import { accentIcons } from './callout';
import { Card } from './card';
import { IconTile } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';

function ToastCard({
  text1,
  text2,
  isVisible,
  hide,
  onPress,
  accent,
}: ToastConfigParams<unknown> & { accent: Accent }) {
  const { t } = useTranslation();
  if (!isVisible) return null;
  const notice = accent === 'info';
  const open = () => {
    hide();
    onPress();
  };
  return (
    <View role="alert" aria-live="polite" style={styles.holder}>
      <Card style={styles.card}>
        <Row gap="snug" grow style={styles.passive}>
          <IconTile icon={notice ? IconBell : accentIcons[accent]} accent={accent} size={32} round />
          <Stack gap="none" grow>
            <Text kind="strong">{text1}</Text>
            {!!text2 && (
              <Text kind="small" ink="muted" numberOfLines={2}>
                {text2}
              </Text>
            )}
          </Stack>
        </Row>
        {notice && <Button kind="quiet" label={t('common.show')} onPress={open} />}
      </Card>
    </View>
  );
}

const config: ToastConfig = {
  success: (params) => <ToastCard {...params} accent="brand" />,
  error: (params) => <ToastCard {...params} accent="danger" />,
  info: (params) => <ToastCard {...params} accent="info" />,
};

const BELOW_HEADER = 64;

/** Like sheets and dialogs, a toast appears without moving, which also suits those who asked for reduced motion. */
const AT_ONCE = { type: 'timing', duration: 0 } as const;

export function ToastHost() {
  useEffect(() => keepUnreadToast, []);
  return (
    <Toast
      config={config}
      animationConfig={AT_ONCE}
      swipeable={false}
      topOffset={useSafeAreaInsets().top + BELOW_HEADER}
    />
  );
}

// Taps go through a toast, so that it never stands between a person and their next step.
const styles = StyleSheet.create({
  holder: { width: '92%', maxWidth: measure.dialog, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.snug,
    gap: space.sm,
    boxShadow: elevation.overlay,
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
});
