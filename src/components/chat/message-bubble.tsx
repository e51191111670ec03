import IconBan from '@tabler/icons-react-native/IconBan';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { elevation, radius, space } from '@/constants/tokens';
import type { MessageRow } from '@/hooks/chat/use-timeline';
import { usePerson } from '@/hooks/people/use-person';
import { formatTime } from '@/lib/format';
import { themedStyles } from '@/lib/theme';

import { AttachmentImage } from '../files/file-image';
import { Photo } from '../files/photo';
import { SendStatus } from '../outbox/send-status';
import { controlKeys } from '../ui/control-keys';
import { Icon } from '../ui/icon';
import { ProgressBar } from '../ui/progress-bar';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { LinkedText } from './linked-text';

interface Props extends Pick<MessageRow, 'message' | 'item' | 'startsRun'> {
  own: boolean;
  named: boolean;
  onMenu?: () => void;
}

export function MessageBubble({ message, item, startsRun, own, named, onMenu }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = usePerson(named ? message.senderId : null);
  const deleted = message.deletedAt !== null;
  const [photo] = item?.attachments ?? [];
  const uploaded = photo && item?.progress[photo.id];
  // One's own messages have a button for the menu. On the others, Enter opens it.
  const keys = !own && onMenu && controlKeys('link', onMenu);

  return (
    <Pressable
      // A screen reader must reach the photo's own button, which has the menu too.
      accessible={!message.attachmentUrl}
      tabIndex={keys ? 0 : -1}
      {...keys}
      onLongPress={onMenu}
      accessibilityActions={onMenu && [{ name: 'menu', label: t('chat.menu.open') }]}
      onAccessibilityAction={onMenu}
      style={[
        styles.bubble,
        own && styles.own,
        !!message.attachmentUrl && styles.withPhoto,
        startsRun && (own ? styles.ownFirst : styles.first),
      ]}
    >
      {named && (
        <Text kind="tag" ink="brand" numberOfLines={1}>
          {name || ' '}
        </Text>
      )}
      {photo ? (
        <AttachmentImage attachment={photo} label={t('chat.photo')} style={styles.photo} />
      ) : (
        !!message.attachmentUrl && (
          <Photo key={message.id} url={message.attachmentUrl} style={styles.photo} onLongPress={onMenu} />
        )
      )}
      {photo && uploaded !== undefined && (
        <ProgressBar share={uploaded} label={t('files.uploading', { name: photo.name })} />
      )}
      <View style={styles.words}>
        {deleted && (
          <Row gap="xs" style={styles.text}>
            <Icon icon={IconBan} size={14} ink="muted" />
            <Text kind="small" ink="muted" style={[styles.text, styles.deleted]}>
              {t('chat.deleted')}
            </Text>
          </Row>
        )}
        {!!message.text && (
          <Text style={styles.text}>
            <LinkedText text={message.text} />
          </Text>
        )}
        <Row gap="xs" style={styles.facts}>
          <Text kind="caption" ink="muted">
            {formatTime(message.createdAt)}
          </Text>
          {item && !item.failure && <SendStatus item={item} compact />}
          {own && !item && !deleted && <Icon icon={IconCheck} size={14} ink="brand" label={t('chat.sent')} />}
        </Row>
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: 520,
    gap: space.xxs,
    paddingHorizontal: space.snug,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.input,
    boxShadow: elevation.raised,
    cursor: 'auto',
  },
  own: { backgroundColor: colors.brandWash },
  first: { borderTopLeftRadius: radius.small },
  ownFirst: { borderTopRightRadius: radius.small },
  // A set size keeps the list still while photos load.
  withPhoto: { width: 280 },
  photo: {
    height: 192,
    marginVertical: space.xs,
    borderRadius: radius.control,
  },
  // The time shares a short message's line, and drops below a long one.
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.sm },
  text: { flexShrink: 1, maxWidth: '100%' },
  deleted: { fontStyle: 'italic', lineHeight: 24 },
  facts: { marginLeft: 'auto' },
}));
