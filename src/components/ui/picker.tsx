import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { matchesSearch } from '@domain/common/text';

import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

import { Button } from './button';
import { Divider } from './card';
import { choose, isChosen, type Choice } from './chips';
import { Icon, type Glyph } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { Text } from './text';
import { SearchBox } from './text-box';
import { Touchable } from './touchable';

const SEARCH_FROM = 8;

function Options<Value>({ choice, onClose }: { choice: Choice<Value>; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  return (
    <Sheet
      title={choice.label}
      onClose={onClose}
      flush
      footer={choice.multiple && <Button grow label={t('common.done')} onPress={onClose} />}
    >
      {choice.options.length >= SEARCH_FROM && (
        <View style={styles.padded}>
          <SearchBox label={t('common.search')} value={search} onChangeText={setSearch} />
        </View>
      )}
      <FlatList
        data={choice.options.filter(({ label, hint = '' }) => matchesSearch(search, label, hint))}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text kind="small" ink="muted" center style={styles.padded}>
            {t('common.noMatches')}
          </Text>
        }
        renderItem={({ item: { value, label, hint } }) => (
          <ListRow
            title={label}
            subtitle={hint}
            role={choice.multiple ? 'checkbox' : 'radio'}
            aria-checked={isChosen(choice, value)}
            highlighted={isChosen(choice, value)}
            trailing={isChosen(choice, value) && <Icon icon={IconCheck} ink="brand" />}
            onPress={() => {
              if (!choice.multiple) onClose();
              return choose(choice, value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

interface TriggerProps {
  label: string;
  /** Empty while nothing is chosen. */
  chosen: string;
  placeholder?: string;
  icon?: Glyph;
  open: boolean;
  onPress: () => void;
}

/** Looks like an input, shows what is chosen, and opens the place to choose. */
export function PickerTrigger({
  label,
  chosen,
  placeholder,
  icon = IconChevronDown,
  open,
  onPress,
}: TriggerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shown = chosen || (placeholder ?? t('common.choose'));
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      aria-expanded={open}
      onPress={onPress}
      style={styles.trigger}
    >
      <Text ink={chosen ? 'text' : 'muted'} numberOfLines={2} grow>
        {shown}
      </Text>
      <Icon icon={icon} ink="muted" />
    </Touchable>
  );
}

/** A choice among many options, made in a sheet with a search. */
export function Picker<Value>(props: Choice<Value> & { placeholder?: string }) {
  const [open, setOpen] = useState(false);
  const chosen = props.options
    .filter(({ value }) => isChosen(props, value))
    .map(({ label }) => label)
    .join(', ');
  return (
    <>
      <PickerTrigger
        label={props.label}
        chosen={chosen}
        placeholder={props.placeholder}
        open={open}
        onPress={() => setOpen(true)}
      />
      {open && <Options choice={props} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.snug,
    paddingVertical: 10,
    backgroundColor: colors.input,
    borderRadius: radius.control,
    borderColor: colors.edge,
    borderWidth: 1,
  },
  padded: { padding: space.md },
}));
