import { useTranslation } from 'react-i18next';

import type { Post } from '@domain/news/post';

import { writeDraft } from '@/api-client/news';
import { showSuccess } from '@/lib/feedback';
import { runCommand } from '@/services/commands';
import { requireOnline } from '@/services/connection';
import { confirm } from '@/stores/confirm';

import { useMe } from '../auth/use-me';
import { usePerson } from '../people/use-person';
import { useAppNavigation } from '../ui/use-app-navigation';

/** What an editor can do with a post, besides writing it. */
export function usePostActions({ id: postId, authorId }: Post) {
  const { t } = useTranslation();
  const me = useMe();
  const navigation = useAppNavigation();
  const { name } = usePerson(authorId);
  const ask = (action: 'takeOver' | 'archive' | 'deleteDraft') =>
    confirm({
      title: t(`news.${action}.question`),
      message: t(`news.${action}.consequence`, { name }),
      action: t(`news.${action}.action`),
      destructive: action !== 'takeOver',
    });

  return {
    edit: () => navigation.navigate('EditPost', { postId }),
    async takeOver() {
      if (await ask('takeOver')) await runCommand('news.takeOver', { postId });
    },
    async unschedule() {
      await runCommand('news.unschedule', { postId });
      showSuccess(t('news.unschedule.done'));
    },
    async archive() {
      if (!(await ask('archive'))) return;
      await runCommand('news.archive', { postId });
      showSuccess(t('news.archive.done'));
    },
    async deleteDraft() {
      if (!(await ask('deleteDraft'))) return;
      requireOnline();
      await writeDraft(postId, me.id, null);
      showSuccess(t('news.deleteDraft.done'));
      navigation.popTo('ManageNews');
    },
  };
}
