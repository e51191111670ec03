import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { coursePath } from '@domain/learning/course';

import { CourseOverview } from '@/components/learning/course-overview';
import { UnsentProgress } from '@/components/learning/unsent-progress';
import { DetailScreen } from '@/components/templates/detail-screen';
import { IconButton } from '@/components/ui/button';
import type { RouteProps } from '@/constants/routes';
import { useCan, useMe } from '@/hooks/auth/use-me';
import { useMyCourse } from '@/hooks/learning/use-my-courses';
import { useShowing } from '@/hooks/notifications/use-showing';
import { showError } from '@/lib/feedback';
import { recordShortenedDecks } from '@/services/learning/record';

export function CourseScreen({ route, navigation }: RouteProps<'Course'>) {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const userId = useMe().id;
  const { course, ...mine } = useMyCourse(courseId);
  useShowing(coursePath(courseId));
  useEffect(() => {
    if (course.data) recordShortenedDecks(userId, course.data).catch(showError);
  }, [course.data, userId]);

  const actions = useCan('editor') && (
    <>
      <IconButton
        icon={IconChartBar}
        label={t('learning.report.title')}
        onPress={() => navigation.navigate('CourseReport', { courseId })}
      />
      <IconButton
        icon={IconPencil}
        label={t('common.edit')}
        onPress={() => navigation.navigate('CourseBuilder', { courseId })}
      />
    </>
  );
  return (
    <DetailScreen title={t('learning.course.title')} query={course} actions={course.data && actions}>
      {(loaded) => (
        <CourseOverview
          course={loaded}
          {...mine}
          note={<UnsentProgress courseId={courseId} />}
          onLesson={(lessonId) => navigation.navigate('Lesson', { courseId, lessonId })}
          onTest={() => navigation.navigate('FinalTest', { courseId })}
        />
      )}
    </DetailScreen>
  );
}
