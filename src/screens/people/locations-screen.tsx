import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearch } from '@domain/common/text';
import type { Location } from '@domain/people/location';

import { LocationSheet } from '@/components/people/location-sheet';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordTable } from '@/components/templates/record-table';
import { Text } from '@/components/ui/text';
import { SearchBox } from '@/components/ui/text-box';
import { useLocations } from '@/hooks/people/use-locations';

export function LocationsScreen() {
  const { t } = useTranslation();
  const locations = useLocations();
  const [search, setSearch] = useState('');
  const [open, setOpen] = useState<Partial<Location>>();
  const data = locations.data?.filter(({ name, region }) => matchesSearch(search, name, region));
  const none = search
    ? { title: t('common.noMatches') }
    : { title: t('people.locations.empty'), message: t('people.locations.emptyHint') };
  return (
    <ListScreen
      title={t('people.locations.title')}
      width="table"
      toolbar={<SearchBox label={t('people.locations.search')} value={search} onChangeText={setSearch} />}
      create={{ label: t('people.locations.add'), onPress: () => setOpen({}) }}
    >
      <RecordTable
        query={{ ...locations, data }}
        onOpen={setOpen}
        empty={{ icon: IconMapPin, ...none }}
        columns={[
          {
            title: t('people.fields.displayName'),
            flex: 2,
            cell: ({ name }) => <Text kind="strong">{name}</Text>,
          },
          { title: t('people.locations.region'), cell: ({ region }) => region },
        ]}
      />
      {open && <LocationSheet location={open} onClose={() => setOpen(undefined)} />}
    </ListScreen>
  );
}
