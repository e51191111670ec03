import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconCalendarOff from '@tabler/icons-react-native/IconCalendarOff';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconUserEdit from '@tabler/icons-react-native/IconUserEdit';
import { useTranslation } from 'react-i18next';

import type { Post, PostStatus } from '@domain/news/post';

import { useMe } from '@/hooks/auth/use-me';
import { usePostActions } from '@/hooks/news/use-post-actions';

import { Button, type ButtonProps } from '../ui/button';
import { Card } from '../ui/card';
import { Row } from '../ui/stack';
import { DeliverySummary } from './delivery-summary';

function useButtons(post: Post): ButtonProps[] {
  const { t } = useTranslation();
  const { edit, takeOver, unschedule, archive, deleteDraft } = usePostActions(post);
  const mine = useMe().id === post.authorId;
  const change: ButtonProps = mine
    ? { icon: IconPencil, label: t('common.edit'), onPress: edit }
    : { icon: IconUserEdit, label: t('news.takeOver.action'), onPress: takeOver };
  const byStatus: Record<PostStatus, ButtonProps[]> = {
    draft: mine
      ? [
          change,
          { kind: 'danger', icon: IconTrash, label: t('news.deleteDraft.action'), onPress: deleteDraft },
        ]
      : [change],
    scheduled: [
      change,
      { kind: 'secondary', icon: IconCalendarOff, label: t('news.unschedule.action'), onPress: unschedule },
    ],
    published: [
      { kind: 'secondary', icon: IconPencil, label: t('news.correct.action'), onPress: edit },
      { kind: 'danger', icon: IconArchive, label: t('news.archive.action'), onPress: archive },
    ],
    archived: [],
  };
  return byStatus[post.status];
}

/** What only editors see of a post: its audience, its readers and the ways to change it. */
export function EditorPanel({ post }: { post: Post }) {
  const buttons = useButtons(post);
  return (
    <Card>
      <DeliverySummary content={post} />
      {buttons.length > 0 && (
        <Row wrap>
          {buttons.map((button) => (
            <Button key={button.label} {...button} />
          ))}
        </Row>
      )}
    </Card>
  );
}
