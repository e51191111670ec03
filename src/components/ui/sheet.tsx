import IconX from '@tabler/icons-react-native/IconX';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { elevation, measure, radius, space } from '@/constants/tokens';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { IconButton } from './button';
import { ConfirmHost } from './confirm-host';
import { Overlay } from './overlay';
import { Row } from './stack';
import { Text } from './text';
import { ToastHost } from './toast-host';

interface Props {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view. */
  footer?: ReactNode;
  /** For content that scrolls and pads itself. */
  flush?: boolean;
  children: ReactNode;
}

/** A short task over the screen: from the bottom on a phone, centred otherwise. Render it only while it is open. */
export function Sheet({ title, onClose, footer, flush, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tablet } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[tablet ? styles.centred : styles.docked, { paddingTop: top + space.lg }]}
    >
      <View style={[styles.panel, tablet ? styles.floating : { paddingBottom: bottom }]}>
        <Row style={styles.header}>
          <Text kind="heading" level={2} grow>
            {title}
          </Text>
          <IconButton icon={IconX} label={t('common.close')} onPress={onClose} />
        </Row>
        {flush ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        )}
        {!!footer && (
          <Row wrap style={styles.footer}>
            {footer}
          </Row>
        )}
      </View>
      {/* A modal covers the app's own hosts. */}
      <ConfirmHost />
      <ToastHost />
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  centred: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  docked: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: elevation.overlay,
  },
  floating: { width: measure.sheet, borderRadius: radius.sheet },
  header: { padding: space.sm, paddingLeft: space.md, borderBottomWidth: 1, borderColor: colors.border },
  body: { padding: space.md, gap: space.md },
  footer: { padding: space.md, borderTopWidth: 1, borderColor: colors.border },
}));
