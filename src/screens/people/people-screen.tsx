import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconUserPlus from '@tabler/icons-react-native/IconUserPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { peopleFilter, SEARCH_MAX, STANDINGS } from '@domain/people/filter';

import { PeopleNotices } from '@/components/people/people-notices';
import { PeopleTable } from '@/components/people/people-table';
import { roleOptions } from '@/components/people/role-names';
import { FilterBar } from '@/components/templates/filter-bar';
import { ListScreen } from '@/components/templates/list-screen';
import { Button, IconButton } from '@/components/ui/button';
import type { RouteProps } from '@/constants/routes';
import { useLocations } from '@/hooks/people/use-locations';
import { usePeople } from '@/hooks/people/use-people';
import { useLayout } from '@/hooks/ui/use-layout';
import { useSettled } from '@/hooks/ui/use-settled';
import { savePeople } from '@/services/people-files';

const choices = peopleFilter.omit({ search: true }).catch({});

export function PeopleScreen({ route, navigation }: RouteProps<'People'>) {
  const { t } = useTranslation();
  const { tablet } = useLayout();
  const [typed, setTyped] = useState('');
  const chosen = choices.parse(route.params);
  const filter = { ...chosen, search: useSettled(typed.trim().slice(0, SEARCH_MAX)) };
  const people = usePeople(filter);
  const locations = useLocations().data ?? [];

  const toolbar = (
    <>
      <FilterBar
        search={{ label: t('people.list.search'), value: typed, onChangeText: setTyped }}
        values={chosen}
        onChange={(values) => navigation.replaceParams(values)}
        filters={{
          standing: {
            label: t('people.fields.standing'),
            options: STANDINGS.map((value) => ({ value, label: t(`people.standings.${value}`) })),
          },
          role: { label: t('people.fields.role'), options: roleOptions() },
          locationId: {
            label: t('people.fields.locationId'),
            options: locations.map(({ id, name }) => ({ value: id, label: name })),
          },
        }}
      />
      <PeopleNotices
        filter={filter}
        total={people.total}
        onShowFailed={() => navigation.replaceParams({ standing: 'failed' })}
      />
    </>
  );
  const actions = [
    {
      icon: IconFileImport,
      label: t('people.list.import'),
      onPress: () => navigation.navigate('ImportPeople'),
    },
    { icon: IconDownload, label: t('people.list.export'), onPress: () => savePeople(filter) },
  ].map((action) =>
    tablet ? (
      <Button key={action.label} kind="quiet" {...action} />
    ) : (
      <IconButton key={action.label} {...action} />
    ),
  );

  return (
    <ListScreen
      title={t('people.list.title')}
      width="table"
      toolbar={toolbar}
      actions={actions}
      create={{
        icon: IconUserPlus,
        label: t('people.invite.title'),
        onPress: () => navigation.navigate('InvitePerson'),
      }}
    >
      <PeopleTable people={people} />
    </ListScreen>
  );
}
