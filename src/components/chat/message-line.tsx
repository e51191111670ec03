import IconDots from '@tabler/icons-react-native/IconDots';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { radius, space, TOUCH } from '@/constants/tokens';
import { useMe } from '@/hooks/auth/use-me';
import type { MessageRow } from '@/hooks/chat/use-timeline';
import { formatDay } from '@/lib/format';
import { themedStyles } from '@/lib/theme';

import { SendStatus } from '../outbox/send-status';
import { PersonAvatar } from '../people/person-avatar';
import { column } from '../templates/page';
import { IconButton } from '../ui/button';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { MessageBubble } from './message-bubble';

const AVATAR = 32;

interface Props extends MessageRow {
  inGroup: boolean;
  onMenu: (messageId: string) => void;
}

/** One message with what stands around it: its day, the line above new messages, and its sender's photo. */
function Line(props: Props) {
  const { message, item, startsDay, startsUnread, startsRun, inGroup } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const own = useMe().id === message.senderId;
  const onMenu =
    message.deletedAt === null && (own || message.text) ? () => props.onMenu(message.id) : undefined;
  const [pointed, setPointed] = useState(false);
  const [focused, setFocused] = useState(false);

  return (
    <View
      style={[styles.line, column('reading')]}
      onPointerEnter={() => setPointed(own)}
      onPointerLeave={() => setPointed(false)}
    >
      {startsDay && (
        <View style={styles.day}>
          <Text kind="tag" ink="muted" level={2}>
            {formatDay(message.createdAt)}
          </Text>
        </View>
      )}
      {startsUnread && (
        <Row style={styles.apart}>
          <View style={styles.rule} />
          <Text kind="tag" ink="brand">
            {t('chat.newMessages')}
          </Text>
          <View style={styles.rule} />
        </Row>
      )}
      <View testID="message" style={[own ? styles.own : styles.theirs, startsRun && styles.apart]}>
        {inGroup && !own && (
          <View style={styles.sender}>
            {startsRun && <PersonAvatar userId={message.senderId} size={AVATAR} />}
          </View>
        )}
        {own && (
          <View style={styles.margin}>
            {/* A mouse has no long press. */}
            {onMenu && Platform.OS === 'web' && (
              <IconButton
                icon={IconDots}
                ink="muted"
                label={t('chat.menu.open')}
                onPress={onMenu}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                style={!pointed && !focused && styles.unseen}
              />
            )}
          </View>
        )}
        <MessageBubble {...props} own={own} named={inGroup && !own && startsRun} onMenu={onMenu} />
      </View>
      {!!item?.failure && (
        <View style={styles.apart}>
          <SendStatus item={item} />
        </View>
      )}
    </View>
  );
}

/** Each earlier page brings all messages anew, so they are compared by their fields. */
export const MessageLine = memo(
  Line,
  ({ message: a, ...before }, { message: b, ...now }) => shallow(before, now) && shallow(a, b),
);

const useStyles = themedStyles((colors) => ({
  line: { paddingHorizontal: space.snug, paddingTop: space.xs },
  day: {
    alignSelf: 'center',
    marginTop: space.snug,
    paddingHorizontal: space.snug,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.brand },
  apart: { marginTop: space.sm },
  own: { flexDirection: 'row', justifyContent: 'flex-end' },
  theirs: { flexDirection: 'row', paddingRight: space.xl },
  sender: { width: AVATAR, marginRight: space.sm },
  unseen: { opacity: 0 },
  margin: { width: TOUCH, justifyContent: 'center', marginVertical: -space.xxs },
}));
