import IconArrowsHorizontal from '@tabler/icons-react-native/IconArrowsHorizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';

import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { useMarkdownStyles } from './styles';

/** A table fills the text's width, and scrolls sideways where that is too little. It says so, since iOS shows no bar. */
export function TableFrame({ width, children }: { width: number; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useMarkdownStyles();
  const [room, setRoom] = useState(0);
  return (
    <Stack gap="xs" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        style={styles.table_frame}
        contentContainerStyle={styles.table}
      >
        <View role="table" style={[styles.table, { width }]}>
          {children}
        </View>
      </ScrollView>
      {room > 0 && room < width && (
        <Row gap="xs" aria-hidden>
          <Icon icon={IconArrowsHorizontal} size={16} ink="muted" />
          <Text kind="caption" ink="muted" grow>
            {t('markdown.wideTable')}
          </Text>
        </Row>
      )}
    </Stack>
  );
}
