import IconLock from '@tabler/icons-react-native/IconLock';
import { useTranslation } from 'react-i18next';

import type { Comment } from '@domain/tickets/ticket';

import { space } from '@/constants/tokens';
import { usePerson } from '@/hooks/people/use-person';
import type { Shown } from '@/hooks/tickets/unsent';
import { formatDay, formatTime } from '@/lib/format';
import { themedStyles } from '@/lib/theme';

import { AttachmentList } from '../files/attachment-list';
import { LocalAttachments } from '../files/local-attachments';
import { SendStatus } from '../outbox/send-status';
import { PersonAvatar } from '../people/person-avatar';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

export const formatMoment = (time: number) => `${formatDay(time)}, ${formatTime(time)}`;

type Props = Shown<Pick<Comment, 'authorId' | 'text' | 'attachmentUrls' | 'createdAt'>> & {
  internal?: boolean;
};

/** A comment, an internal note, or the description that opens the thread. */
export function CommentCard({ authorId, text, attachmentUrls, createdAt, internal, unsent }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = usePerson(authorId);
  return (
    <Card style={[styles.card, internal && styles.note]}>
      {internal && <Badge label={t('tickets.thread.note')} color="amber" icon={IconLock} />}
      <Row>
        {!!authorId && <PersonAvatar userId={authorId} size={32} />}
        <Stack gap="none" grow>
          <Text kind="strong">{name}</Text>
          <Text kind="caption" ink="muted">
            {formatMoment(createdAt)}
          </Text>
        </Stack>
      </Row>
      {!!text && <Text selectable>{text}</Text>}
      <AttachmentList urls={attachmentUrls} />
      {unsent && (
        <>
          <LocalAttachments attachments={unsent.attachments} progress={unsent.progress} />
          <SendStatus item={unsent} />
        </>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.sm },
  note: { backgroundColor: colors.warningWash, borderColor: colors.warning, borderStyle: 'dashed' },
}));
