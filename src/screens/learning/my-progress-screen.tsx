import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconRepeat from '@tabler/icons-react-native/IconRepeat';
import { useTranslation } from 'react-i18next';

import { lessonsToRepeat } from '@domain/learning/standing';

import { CourseCard } from '@/components/learning/course-card';
import { ReviewRow } from '@/components/learning/review-row';
import { TestFigures } from '@/components/learning/test-figures';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordList } from '@/components/templates/record-list';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { RouteProps } from '@/constants/routes';
import { useDueCards } from '@/hooks/learning/use-due-cards';
import { useMyCourses, type MyCourse } from '@/hooks/learning/use-my-courses';

export function MyProgressScreen({ navigation }: RouteProps<'MyProgress'>) {
  const { t } = useTranslation();
  const courses = useMyCourses();
  const due = useDueCards().data ?? [];

  function adviceFor({ id, lessonIds, standing }: MyCourse) {
    const toRepeat = lessonsToRepeat(lessonIds, standing).length;
    if (toRepeat > 0) return t('learning.progress.repeatLessons', { count: toRepeat });
    const count = due.filter(({ course }) => course.courseId === id).length;
    return count > 0 && t('learning.review.due', { count });
  }

  function renderRow(course: MyCourse) {
    const advice = adviceFor(course);
    return (
      <CourseCard course={course}>
        <TestFigures standing={course.standing} />
        {course.hasTest && !course.standing?.attempts && (
          <Text kind="small" ink="muted">
            {t('learning.progress.noAttempt')}
          </Text>
        )}
        {!!advice && <Callout accent="warning" icon={IconRepeat} message={advice} />}
      </CourseCard>
    );
  }

  return (
    <ListScreen title={t('learning.progress.title')}>
      <RecordList
        query={{ ...courses, data: courses.data?.filter(({ state }) => state !== 'notStarted') }}
        header={
          due.length > 0 && (
            <Card flush>
              <ReviewRow due={due.length} />
            </Card>
          )
        }
        reorders
        renderRow={renderRow}
        empty={{
          icon: IconChartBar,
          title: t('learning.progress.empty'),
          message: t('learning.progress.emptyHint'),
          children: (
            <Button
              label={t('learning.progress.browse')}
              onPress={() =>
                navigation.popTo('Tabs', { screen: 'Knowledge', params: { section: 'learning' } })
              }
            />
          ),
        }}
      />
    </ListScreen>
  );
}
