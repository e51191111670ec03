import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isUnread, readUpTo, type TimelineRow } from '@domain/chat/timeline';

import { elevation, radius, space } from '@/constants/tokens';
import { useMe } from '@/hooks/auth/use-me';
import { useMarkRead, useReadUpTo } from '@/hooks/chat/use-conversation';
import { useInView } from '@/hooks/notifications/use-showing';

import { IconButton } from '../ui/button';

interface Props {
  conversationId: string;
  rows: TimelineRow[];
  scrolledBack: boolean;
  toLatest: () => void;
}

/** At the end of the list it marks the messages as read. Further up it counts the new ones, and leads to them. */
export function ReadingPosition({ conversationId, rows, scrolledBack, toLatest }: Props) {
  const { t } = useTranslation();
  const mark = { since: useReadUpTo(conversationId) ?? 0, readerId: useMe().id };
  useMarkRead(conversationId, useInView() && !scrolledBack ? readUpTo(rows) : undefined);

  if (!scrolledBack) return null;
  return (
    <IconButton
      kind="secondary"
      icon={IconArrowDown}
      label={t('chat.toLatest')}
      count={rows.filter(({ message }) => isUnread(message, mark)).length}
      onPress={toLatest}
      style={styles.toLatest}
    />
  );
}

const styles = StyleSheet.create({
  toLatest: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.round,
    boxShadow: elevation.overlay,
  },
});
