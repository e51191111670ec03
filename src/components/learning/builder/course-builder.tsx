import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconEye from '@tabler/icons-react-native/IconEye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { gapsOf } from '@domain/learning/gaps';
import { Refusal } from '@domain/refusal';

import type { OpenCourse } from '@/hooks/learning/use-course-editor';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { Problem } from '@/lib/errors';
import { showSuccess } from '@/lib/feedback';
import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

import { FormScreen } from '../../templates/form-screen';
import { IconButton } from '../../ui/button';
import { Kept } from './block';
import { DetailsStep } from './details-step';
import { LessonsStep } from './lessons-step';
import { PublishStep } from './publish-step';
import { SaveNotice } from './save-notice';
import { TestStep } from './test-step';

const STEPS = ['details', 'lessons', 'test', 'publish'] as const;

/** The header's way to a draft's preview and, once it has been published, to its report. */
export function DraftLinks({ courseId, stored }: OpenCourse) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      {!!stored?.version && (
        <IconButton
          icon={IconChartBar}
          label={t('learning.report.title')}
          onPress={() => navigation.navigate('CourseReport', { courseId })}
        />
      )}
      <IconButton
        icon={IconEye}
        label={t('learning.preview.title')}
        onPress={() => navigation.navigate('CoursePreview', { courseId })}
      />
    </>
  );
}

export function CourseBuilder(course: OpenCourse) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { courseId, editor, stored } = course;
  const { content, dirty, atRisk, error } = useStore(editor.store);
  const [current, setCurrent] = useState(0);
  const [openId, onOpen] = useState<string>();
  const [announceChosen, setAnnounce] = useState<boolean>();
  const announce = announceChosen ?? !stored?.published;
  const [uploading, setUploading] = useState<Record<string, boolean>>({});
  const anyUploading = Object.values(uploading).includes(true);
  const publishLabel = t(stored?.published ? 'learning.publish.changes' : 'learning.publish.action');
  const step = STEPS[current];
  const editing = { content, change: editor.change, openId, onOpen };

  async function publish() {
    if (anyUploading) throw new Problem(t('learning.publish.uploading'));
    const revision = await editor.save();
    if (!revision || gapsOf(content).length > 0) throw new Refusal('learning.refusals.incomplete');
    const message = t(announce ? 'learning.publish.loudly' : 'learning.publish.quietly');
    if (!(await confirm({ title: t('learning.publish.question'), message, action: publishLabel }))) return;
    await runCommand('learning.publish', { courseId, revision, announce });
    setAnnounce(undefined);
    showSuccess(t('learning.publish.done'));
  }

  const steps = {
    labels: STEPS.map((name) => t(`learning.builder.steps.${name}`)),
    current,
    onSelect: setCurrent,
  };
  const upToDate =
    !dirty && !anyUploading && !!stored?.published && stored.revision === stored.publishedRevision;
  const stuck = atRisk ? 'unsaved' : 'onDevice';
  const atRest = upToDate ? 'published' : 'saved';
  const finish = upToDate
    ? { label: t('common.done'), onPress: () => navigation.goBack() }
    : { label: publishLabel, onPress: publish };
  return (
    <FormScreen
      title={content.title || t('learning.manage.create')}
      subtitle={
        dirty || stored
          ? t(`learning.builder.status.${!dirty ? atRest : error ? stuck : 'saving'}`)
          : undefined
      }
      actions={<DraftLinks {...course} />}
      unsaved={(dirty && atRisk) || anyUploading}
      steps={steps}
      others={
        current > 0 ? [{ label: t('learning.builder.previous'), onPress: () => setCurrent(current - 1) }] : []
      }
      submit={
        step === 'publish' ? finish : { label: t('common.next'), onPress: () => setCurrent(current + 1) }
      }
    >
      <SaveNotice {...course} />
      {step === 'details' && <DetailsStep {...editing} />}
      <Kept shown={step === 'lessons'}>
        <LessonsStep
          {...editing}
          courseId={courseId}
          uploading={uploading}
          onUploading={(id, busy) => setUploading((before) => ({ ...before, [id]: busy }))}
        />
      </Kept>
      {step === 'test' && <TestStep {...editing} />}
      {step === 'publish' && (
        <PublishStep
          {...course}
          content={content}
          upToDate={upToDate}
          announce={announce}
          onAnnounce={setAnnounce}
          onGap={(gap) => {
            setCurrent(STEPS.indexOf(gap.part));
            if ('id' in gap) onOpen(gap.id);
          }}
        />
      )}
    </FormScreen>
  );
}
