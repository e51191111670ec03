import { useTranslation } from 'react-i18next';

import type { PostForm } from '@domain/news/form';
import type { Post } from '@domain/news/post';

import { writeDraft } from '@/api-client/news';
import { showSuccess } from '@/lib/feedback';
import { runCommand } from '@/services/commands';
import { requireOnline } from '@/services/connection';
import { confirm } from '@/stores/confirm';

import { useMe } from '../auth/use-me';
import { useAppNavigation } from '../ui/use-app-navigation';
import type { PostFormState } from './use-post-form';

/** The two ways out of the editor: as a draft, or finished, which publishes, schedules or corrects. */
export function usePostSaving(post: Post | null, form: PostFormState) {
  const { t } = useTranslation();
  const me = useMe();
  const navigation = useAppNavigation();
  const { postId } = form;
  const ask = (action: 'publish' | 'overwrite') =>
    confirm({
      title: t(`news.${action}.question`),
      message: t(`news.${action}.consequence`),
      action: t(`news.${action}.action`),
      destructive: action === 'overwrite',
    });

  /** A colleague may have corrected the post meanwhile, or its author saved it on another device. */
  const mayReplace = async () => !post || post.updatedAt === form.basedOn || ask('overwrite');

  async function publish({ askAgain, ...content }: PostForm) {
    const now = content.publishAt === null;
    if (now && !(await ask('publish'))) return null;
    await runCommand('news.publish', { ...content, postId });
    return now ? 'publish' : 'schedule';
  }

  async function correct(current: Post, { askAgain, requiresReceipt, publishAt, ...content }: PostForm) {
    await runCommand('news.correct', {
      ...content,
      postId,
      revision: current.revision,
      askAgain: current.requiresReceipt ? !!askAgain : requiresReceipt,
    });
    return 'correct' as const;
  }

  return {
    async finish() {
      const values = await form.finished();
      if (!values || !(await mayReplace())) return;
      const done = await (post?.status === 'published' ? correct(post, values) : publish(values));
      if (!done) return;
      form.forget();
      showSuccess(t(`news.${done}.done`));
      navigation.popTo('Post', { postId });
    },
    async saveDraft() {
      const content = await form.unfinished();
      if (!content || !(await mayReplace())) return;
      requireOnline();
      await writeDraft(postId, me.id, content);
      form.forget();
      showSuccess(t('news.editor.draftSaved'));
      navigation.popTo('ManageNews');
    },
  };
}
