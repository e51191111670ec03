import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useTranslation } from 'react-i18next';

import type { User } from '@domain/people/user';

import type { Paged } from '@/hooks/data/use-paged-list';
import { useLocationName } from '@/hooks/people/use-locations';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useLayout } from '@/hooks/ui/use-layout';

import { RecordTable } from '../templates/record-table';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { PortraitAvatar } from './person-avatar';
import { roleNames } from './role-names';
import { StandingBadge } from './standing-badge';

function NameCell({ person }: { person: User }) {
  return (
    <Row gap="snug">
      {useLayout().tablet && <PortraitAvatar person={person} size={32} />}
      <Stack gap="none" grow>
        <Text kind="strong" numberOfLines={2}>
          {person.displayName}
        </Text>
        <Text kind="caption" ink="muted" numberOfLines={1}>
          {person.email}
        </Text>
      </Stack>
    </Row>
  );
}

export function PeopleTable({ people }: { people: Paged<User> & { total?: number } }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const locationName = useLocationName();
  return (
    <RecordTable
      query={people}
      total={people.total}
      onOpen={({ id }) => navigation.navigate('Person', { userId: id })}
      empty={{ icon: IconUsers, title: t('people.list.empty'), message: t('people.list.emptyHint') }}
      columns={[
        { title: t('people.fields.displayName'), flex: 2, cell: (person) => <NameCell person={person} /> },
        { title: t('people.fields.roles'), roomy: true, cell: ({ roles }) => roleNames(roles) },
        {
          title: t('people.fields.locationId'),
          roomy: true,
          cell: ({ locationId }) => locationName(locationId),
        },
        {
          title: t('people.fields.standing'),
          width: 104,
          cell: (person) => <StandingBadge person={person} />,
        },
      ]}
    />
  );
}
