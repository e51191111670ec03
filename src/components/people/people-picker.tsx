import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DirectoryEntry } from '@domain/people/user';

import type { StaffScope } from '@/hooks/people/use-staff-search';

import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { PeopleSearch, type PeopleChoice } from './people-search';

type Props = StaffScope & { title: string; onClose: () => void } & (
    | { multiple?: false; onPick: (person: DirectoryEntry) => unknown }
    | { multiple: true; action: string; onPick: (ids: string[]) => unknown }
  );

/**
 * Picks one or several of the active staff in a sheet. Render it only while it is open. It closes once `onPick`
 * has succeeded; a failure is shown, and the choice stays.
 */
export function PeoplePicker(props: Props) {
  const { title, role, exclude, onClose } = props;
  const [ids, setIds] = useState<string[]>([]);
  const closeAfter = (outcome: unknown) => Promise.resolve(outcome).then(onClose);

  const choice: PeopleChoice = props.multiple
    ? { multiple: true, value: ids, onChange: setIds }
    : { onPick: (person) => closeAfter(props.onPick(person)) };
  const footer = props.multiple && (
    <Button
      grow
      label={ids.length > 0 ? `${props.action} (${ids.length})` : props.action}
      disabled={ids.length === 0}
      onPress={() => closeAfter(props.onPick(ids))}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer} flush>
      <View style={styles.body}>
        <PeopleSearch role={role} exclude={exclude} {...choice} />
      </View>
    </Sheet>
  );
}

// A set height keeps the sheet from jumping as the results change.
const styles = StyleSheet.create({ body: { height: 480, flexShrink: 1 } });
