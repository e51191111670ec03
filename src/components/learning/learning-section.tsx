import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconSchool from '@tabler/icons-react-native/IconSchool';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearch } from '@domain/common/text';

import { useCan } from '@/hooks/auth/use-me';
import { useDueCards } from '@/hooks/learning/use-due-cards';
import { useMyCourses } from '@/hooks/learning/use-my-courses';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { RecordList } from '../templates/record-list';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Row, Stack } from '../ui/stack';
import { SearchBox } from '../ui/text-box';
import { CourseCard } from './course-card';
import { ReviewRow } from './review-row';

const SEARCH_FROM = 8;

/** Knowledge → Learning: the published courses. */
export function LearningSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isEditor = useCan('editor');
  const courses = useMyCourses();
  const due = useDueCards().data?.length ?? 0;
  const [search, setSearch] = useState('');

  const header = (
    <Stack gap="snug">
      <Row wrap>
        <Button
          grow
          kind="secondary"
          icon={IconChartBar}
          label={t('learning.progress.title')}
          onPress={() => navigation.navigate('MyProgress')}
        />
        {isEditor && (
          <Button
            grow
            kind="secondary"
            icon={IconPencil}
            label={t('learning.manage.title')}
            onPress={() => navigation.navigate('ManageCourses')}
          />
        )}
      </Row>
      {due > 0 && (
        <Card flush>
          <ReviewRow due={due} />
        </Card>
      )}
      {(search !== '' || (courses.data?.length ?? 0) >= SEARCH_FROM) && (
        <SearchBox label={t('learning.search')} value={search} onChangeText={setSearch} />
      )}
    </Stack>
  );
  const none = {
    title: t('learning.empty.title'),
    message: t(isEditor ? 'learning.empty.editor' : 'learning.empty.member'),
  };
  return (
    <RecordList
      query={{
        ...courses,
        data: courses.data?.filter(({ title }) => !search || matchesSearch(search, title)),
      }}
      header={header}
      reorders
      renderRow={(course) => <CourseCard course={course} />}
      empty={{ icon: IconSchool, ...(search ? { title: t('common.noMatches') } : none) }}
    />
  );
}
