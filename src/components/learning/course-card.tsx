import IconSchool from '@tabler/icons-react-native/IconSchool';
import type { ReactNode } from 'react';

import type { MyCourse } from '@/hooks/learning/use-my-courses';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Card } from '../ui/card';
import { IconTile } from '../ui/icon';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { LessonsDone } from './lessons-done';
import { StateBadge } from './state-badge';

export function CourseCard({ course, children }: { course: MyCourse; children?: ReactNode }) {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('Course', { courseId: course.id })}>
      <Row gap="snug">
        <IconTile icon={IconSchool} />
        <Stack gap="xs" grow>
          <Text kind="heading" numberOfLines={3}>
            {course.title}
          </Text>
          {course.state !== 'notStarted' && <StateBadge state={course.state} />}
        </Stack>
      </Row>
      <LessonsDone done={course.lessonsDone} total={course.lessonIds.length} />
      {children}
    </Card>
  );
}
