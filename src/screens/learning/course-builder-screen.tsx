import IconSchool from '@tabler/icons-react-native/IconSchool';
import { useTranslation } from 'react-i18next';

import { CourseBuilder, DraftLinks } from '@/components/learning/builder/course-builder';
import { DraftBadges } from '@/components/learning/builder/draft-badges';
import { DetailScreen, LeadCard } from '@/components/templates/detail-screen';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { RouteProps } from '@/constants/routes';
import { useMe } from '@/hooks/auth/use-me';
import { useCourseEditor } from '@/hooks/learning/use-course-editor';
import { usePerson } from '@/hooks/people/use-person';
import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

export function CourseBuilderScreen({ route }: RouteProps<'CourseBuilder'>) {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const myId = useMe().id;
  const course = useCourseEditor(courseId);
  const ownerId = course.data?.stored?.ownerId ?? myId;
  const { name } = usePerson(ownerId);
  if (course.data && ownerId === myId) return <CourseBuilder key={courseId} {...course.data} />;

  async function takeOver() {
    const question = {
      title: t('learning.takeOver.title'),
      message: t('learning.takeOver.message', { name }),
      action: t('learning.takeOver.action'),
    };
    if (await confirm(question)) await runCommand('learning.takeOver', { courseId });
  }

  return (
    <DetailScreen
      title={t('learning.builder.title')}
      query={course}
      actions={course.data && <DraftLinks {...course.data} />}
    >
      {({ stored }) => (
        <LeadCard
          leading={<IconTile icon={IconSchool} size={48} />}
          title={stored?.title || t('learning.untitled')}
          badges={<DraftBadges draft={stored} />}
        >
          <Text kind="small">{t('learning.takeOver.owned', { name })}</Text>
          <Button label={t('learning.takeOver.action')} onPress={takeOver} />
        </LeadCard>
      )}
    </DetailScreen>
  );
}
