import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Post } from '@domain/news/post';

import { STEPS, usePostForm, type UnsavedPost } from '@/hooks/news/use-post-form';
import { usePostSaving } from '@/hooks/news/use-post-saving';
import { confirmDiscard } from '@/hooks/ui/use-leave-guard';
import { Problem } from '@/lib/errors';

import { FormScreen } from '../../templates/form-screen';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Row } from '../../ui/stack';
import { AudienceStep } from './audience-step';
import { ContentStep } from './content-step';
import { PreviewStep } from './preview-step';

/** Writes a new post (null), a draft or a scheduled post, or corrects a published one. */
export function PostEditor({ post, unsaved }: { post: Post | null; unsaved: UnsavedPost }) {
  const { t } = useTranslation();
  const form = usePostForm(post, unsaved);
  const { finish, saveDraft } = usePostSaving(post, form);
  const [uploading, setUploading] = useState(false);
  const { control, step } = form;
  const scheduling = useWatch({ control, name: 'publishAt' }) !== null;
  const published = post?.status === 'published' ? post : null;

  /** Leaving the first step would end an upload. */
  const afterUploads = (work: () => unknown) => () => {
    if (uploading) throw new Problem(t('news.editor.stillUploading'));
    return work();
  };
  const goTo = (target: number) => afterUploads(() => form.goTo(target))();
  const finishing = published
    ? 'news.correct.submit'
    : scheduling
      ? 'news.schedule.action'
      : 'news.publish.action';
  const others = [
    ...(step > 0 ? [{ label: t('news.editor.previous'), onPress: () => goTo(step - 1) }] : []),
    ...(!post || post.status === 'draft'
      ? [{ label: t('news.editor.saveDraft'), onPress: afterUploads(saveDraft) }]
      : []),
  ];

  return (
    <FormScreen
      title={t(published ? 'news.correct.title' : post ? 'news.editor.edit' : 'news.editor.new')}
      steps={{
        labels: STEPS.map(({ name }) => t(`news.editor.steps.${name}`)),
        current: step,
        onSelect: goTo,
      }}
      unsaved={form.unsaved || uploading}
      onDiscard={form.forget}
      others={others.length > 0 ? others : undefined}
      submit={
        step < STEPS.length - 1
          ? { label: t('common.next'), onPress: () => goTo(step + 1) }
          : { label: t(finishing), onPress: finish }
      }
    >
      {step === 0 && form.restored && (
        <Callout message={t('news.editor.restored')}>
          <Row>
            <Button
              kind="secondary"
              label={t('common.leave.action')}
              onPress={async () => (await confirmDiscard()) && form.dropRestored()}
            />
          </Row>
        </Callout>
      )}
      {step === 0 && <ContentStep control={control} postId={form.postId} onUploading={setUploading} />}
      {step === 1 && <AudienceStep control={control} published={published} />}
      {step === 2 && <PreviewStep control={control} published={published} />}
    </FormScreen>
  );
}
