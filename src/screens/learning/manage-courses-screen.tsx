import IconSchool from '@tabler/icons-react-native/IconSchool';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { courseDraftsSource } from '@/api-client/learning';
import { DraftBadges } from '@/components/learning/builder/draft-badges';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordTable } from '@/components/templates/record-table';
import { Text } from '@/components/ui/text';
import type { RouteProps } from '@/constants/routes';
import { usePagedList } from '@/hooks/data/use-paged-list';
import { usePerson } from '@/hooks/people/use-person';
import { formatAgo } from '@/lib/format';

function Owner({ userId }: { userId: string }) {
  return <Text kind="small">{usePerson(userId).name}</Text>;
}

export function ManageCoursesScreen({ navigation }: RouteProps<'ManageCourses'>) {
  const { t } = useTranslation();
  const drafts = usePagedList(courseDraftsSource);
  const open = (courseId: string) => navigation.navigate('CourseBuilder', { courseId });
  return (
    <ListScreen
      title={t('learning.manage.title')}
      width="table"
      create={{ label: t('learning.manage.create'), onPress: () => open(randomUUID()) }}
    >
      <RecordTable
        query={drafts}
        onOpen={({ id }) => open(id)}
        empty={{ icon: IconSchool, title: t('learning.empty.title'), message: t('learning.manage.empty') }}
        columns={[
          {
            title: t('learning.course.title'),
            flex: 5,
            cell: ({ title }) => (
              <Text kind="strong" numberOfLines={2}>
                {title || t('learning.untitled')}
              </Text>
            ),
          },
          {
            title: t('learning.report.columns.state'),
            width: 120,
            cell: (draft) => <DraftBadges draft={draft} />,
          },
          {
            title: t('learning.lessons'),
            width: 80,
            roomy: true,
            cell: ({ lessons }) => String(lessons.length),
          },
          {
            title: t('learning.manage.owner'),
            flex: 2,
            roomy: true,
            cell: ({ ownerId }) => <Owner userId={ownerId} />,
          },
          {
            title: t('learning.manage.changed'),
            flex: 2,
            roomy: true,
            cell: ({ updatedAt }) => formatAgo(updatedAt),
          },
        ]}
      />
    </ListScreen>
  );
}
