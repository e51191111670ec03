import IconFilter from '@tabler/icons-react-native/IconFilter';
import IconX from '@tabler/icons-react-native/IconX';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../ui/button';
import { Chip, Chips, type Option } from '../ui/chips';
import { Field } from '../ui/field';
import { Picker } from '../ui/picker';
import { Sheet } from '../ui/sheet';
import { Row, Stack } from '../ui/stack';
import { SearchBox } from '../ui/text-box';

const MOST_CHIPS = 8;

type Chosen = Partial<Record<string, string>>;

interface Filters<Values> {
  /** One choice for each key of `values`. */
  filters: {
    [Key in keyof Values]-?: { label: string; options: readonly Option<NonNullable<Values[Key]> & string>[] };
  };
  values: Values;
  onChange: (values: Partial<Values>) => void;
}

const entriesOf = <Values extends Chosen>({ filters }: Filters<Values>) =>
  Object.entries<{ label: string; options: readonly Option<string>[] }>(filters);

/** Changes wait for Apply, so that a half-made choice costs no query. */
function FilterSheet<Values extends Chosen>({
  onClose,
  ...props
}: Filters<Values> & { onClose: () => void }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(props.values);
  const apply = (values: Partial<Values>) => {
    props.onChange(values);
    onClose();
  };
  const footer = (
    <>
      <Button grow kind="secondary" label={t('common.filters.clear')} onPress={() => apply({})} />
      <Button grow label={t('common.filters.apply')} onPress={() => apply(draft)} />
    </>
  );
  return (
    <Sheet title={t('common.filters.title')} onClose={onClose} footer={footer}>
      {entriesOf(props).map(([key, { label, options }]) => {
        const Control = options.length > MOST_CHIPS ? Picker : Chips;
        return (
          <Field key={key} label={label}>
            <Control
              label={label}
              options={[{ value: '', label: t('common.filters.any') }, ...options]}
              value={draft[key] ?? ''}
              onChange={(value: string) => setDraft({ ...draft, [key]: value || undefined })}
            />
          </Field>
        );
      })}
    </Sheet>
  );
}

interface Search {
  search: { label: string; value: string; onChangeText: (text: string) => void };
}

/** A list's toolbar: search, the filter panel, and a removable tag for each filter that is set. */
export function FilterBar<Values extends Chosen>({ search, ...props }: Filters<Values> & Search) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { values, onChange } = props;
  const tags = entriesOf(props).flatMap(([key, { label, options }]) => {
    const chosen = options.find(({ value }) => value === values[key]);
    return chosen ? [{ key, text: `${label}: ${chosen.label}` }] : [];
  });
  return (
    <>
      <Row align="stretch">
        <Stack grow>
          <SearchBox {...search} />
        </Stack>
        <IconButton
          kind="secondary"
          icon={IconFilter}
          label={t('common.filters.title')}
          count={tags.length}
          onPress={() => setOpen(true)}
        />
      </Row>
      {tags.length > 0 && (
        <Row wrap>
          {tags.map(({ key, text }) => (
            <Chip
              key={key}
              label={text}
              icon={IconX}
              aria-label={t('common.filters.remove', { name: text })}
              onPress={() => onChange({ ...values, [key]: undefined })}
            />
          ))}
          {tags.length > 1 && (
            <Button kind="quiet" label={t('common.filters.clear')} onPress={() => onChange({})} />
          )}
        </Row>
      )}
      {open && <FilterSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
