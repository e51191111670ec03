import IconCircle from '@tabler/icons-react-native/IconCircle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconX from '@tabler/icons-react-native/IconX';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet } from 'react-native';

import { toggled } from '@domain/common/lists';
import type { DirectoryEntry } from '@domain/people/user';

import { space } from '@/constants/tokens';
import { useLocationName } from '@/hooks/people/use-locations';
import { usePerson } from '@/hooks/people/use-person';
import { useStaffSearch, type StaffScope } from '@/hooks/people/use-staff-search';

import { Pending } from '../templates/loaded';
import { Button } from '../ui/button';
import { Divider } from '../ui/card';
import { Chip } from '../ui/chips';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { SearchBox } from '../ui/text-box';
import { PortraitAvatar } from './person-avatar';

/** One tap picks a person, or taps gather the ids of several. */
export type PeopleChoice =
  | { multiple?: false; onPick: (person: DirectoryEntry) => unknown }
  | { multiple: true; value: readonly string[]; onChange: (ids: string[]) => void };

function ChosenChip({ userId, onRemove }: { userId: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const { name } = usePerson(userId);
  return (
    <Chip
      selected
      label={name}
      aria-label={t('chat.picker.remove', { name })}
      icon={IconX}
      onPress={onRemove}
    />
  );
}

/** A search box over the active staff who match it. It fills the height that it is given. */
export function PeopleSearch(props: StaffScope & PeopleChoice & { header?: ReactElement }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const people = useStaffSearch(search, props);
  const locationName = useLocationName();

  function behaviour(person: DirectoryEntry) {
    if (!props.multiple) return { onPress: () => props.onPick(person) };
    const chosen = props.value.includes(person.id);
    return {
      role: 'checkbox' as const,
      'aria-checked': chosen,
      trailing: (
        <Icon icon={chosen ? IconCircleCheck : IconCircle} size={24} ink={chosen ? 'brand' : 'muted'} />
      ),
      onPress: () => props.onChange(toggled(props.value, person.id)),
    };
  }

  const describe = ({ locationId, roles }: DirectoryEntry) =>
    [locationName(locationId), ...roles.map((role) => role !== 'member' && t(`people.roles.${role}`))]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <Stack gap="sm" style={styles.top}>
        <SearchBox
          label={t('chat.picker.search')}
          value={search}
          onChangeText={setSearch}
          // On a phone the keyboard would hide the people who are on offer.
          autoFocus={Platform.OS === 'web' && !props.multiple}
        />
        {props.multiple && props.value.length > 0 && (
          <FlatList
            horizontal
            data={[...props.value].reverse()}
            keyExtractor={(id) => id}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.chips}
            renderItem={({ item }) => (
              <ChosenChip userId={item} onRemove={() => props.onChange(toggled(props.value, item))} />
            )}
          />
        )}
      </Stack>
      <Divider />
      <FlatList
        data={people.data}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={search === '' ? props.header : null}
        ListEmptyComponent={
          people.data ? (
            <Text kind="small" ink="muted" center style={styles.nobody}>
              {t(`chat.picker.${people.hasMore ? 'nobodyYet' : search ? 'nobody' : 'alone'}`)}
            </Text>
          ) : (
            <Pending query={people} />
          )
        }
        ListFooterComponent={
          people.data && people.hasMore ? (
            <Button kind="quiet" label={t('common.showMore')} onPress={people.loadMore} />
          ) : null
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.displayName}
            subtitle={describe(item)}
            leading={<PortraitAvatar person={item} />}
            {...behaviour(item)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.md, paddingVertical: space.snug },
  chips: { gap: space.sm },
  nobody: { padding: space.lg },
});
