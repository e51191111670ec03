import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconSchool from '@tabler/icons-react-native/IconSchool';
import { useTranslation } from 'react-i18next';

import { isBlankCard, type CourseContent } from '@domain/learning/course';
import { gapsOf, type Gap } from '@domain/learning/gaps';

import type { OpenCourse } from '@/hooks/learning/use-course-editor';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { showSuccess } from '@/lib/feedback';
import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

import { LeadCard } from '../../templates/detail-screen';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Section } from '../../ui/card';
import { Figures } from '../../ui/figures';
import { Icon, IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { DraftBadges } from './draft-badges';

interface Props extends OpenCourse {
  content: CourseContent;
  /** Whether learners have the draft as it is. */
  upToDate: boolean;
  announce: boolean;
  onAnnounce: (announce: boolean) => void;
  onGap: (gap: Gap) => void;
}

export function PublishStep({
  courseId,
  editor,
  stored,
  content,
  upToDate,
  announce,
  onAnnounce,
  onGap,
}: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, lessons, questions, passMark } = content;
  const gaps = gapsOf(content);
  const agrees = (action: 'unpublish' | 'delete') =>
    confirm({
      title: t(`learning.publish.${action}.title`),
      message: t(`learning.publish.${action}.message`),
      action: t(`learning.publish.${action}.action`),
      destructive: true,
    });

  async function unpublish() {
    if (!(await agrees('unpublish'))) return;
    await runCommand('learning.unpublish', { courseId });
    showSuccess(t('learning.publish.unpublish.done'));
  }

  async function remove() {
    if (!(await agrees('delete'))) return;
    await editor.remove();
    navigation.popTo('ManageCourses');
  }

  return (
    <>
      {gaps.length > 0 && (
        <Section title={t('learning.publish.incomplete')} flush>
          {gaps.map((gap, index) => (
            <ListRow
              key={index}
              title={t(`learning.gaps.${gap.kind}`, { replace: gap })}
              leading={<Icon icon={IconAlertTriangle} ink="warning" />}
              onPress={() => onGap(gap)}
            />
          ))}
        </Section>
      )}

      <LeadCard
        leading={<IconTile icon={IconSchool} size={48} />}
        title={title || t('learning.untitled')}
        badges={<DraftBadges draft={stored} />}
      >
        <Figures
          items={[
            { label: t('learning.lessons'), value: lessons.length },
            {
              label: t('learning.publish.cards'),
              value: lessons.flatMap(({ cards }) => cards).filter((card) => !isBlankCard(card)).length,
            },
            { label: t('learning.publish.questions'), value: questions.length },
            {
              label: t('learning.publish.passMark'),
              value: questions.length > 0 ? t('learning.percent', { value: passMark }) : '–',
            },
          ]}
        />
        {upToDate ? (
          <Callout accent="brand" message={t('learning.publish.upToDate')} />
        ) : (
          <>
            <Text kind="small" ink="muted">
              {t(stored?.published ? 'learning.publish.againHint' : 'learning.publish.firstHint')}
            </Text>
            <SwitchRow
              label={t('learning.publish.announce')}
              hint={t('learning.publish.announceHint')}
              value={announce}
              onChange={onAnnounce}
            />
          </>
        )}
      </LeadCard>

      {stored?.published && (
        <Button kind="danger" label={t('learning.publish.unpublish.action')} onPress={unpublish} />
      )}
      {stored?.version === 0 && (
        <Button kind="danger" label={t('learning.publish.delete.action')} onPress={remove} />
      )}
    </>
  );
}
