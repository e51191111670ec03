import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { settleRoles, type Role } from '@domain/people/roles';

import { useLocations } from '@/hooks/people/use-locations';

import { Chips } from '../ui/chips';
import { Field } from '../ui/field';
import { FormChoice, type Bound } from '../ui/form-fields';
import { roleOptions } from './role-names';

export function RolesField<Values extends FieldValues, Output>(bound: Bound<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(bound);
  const roles: Role[] = field.value;
  const label = t('people.fields.roles');
  return (
    <Field
      label={label}
      required
      hint={roles.map((role) => t(`people.roleHints.${role}`)).join('\n')}
      error={fieldState.error?.message}
    >
      <Chips<Role>
        multiple
        label={label}
        options={roleOptions()}
        value={roles}
        onChange={(chosen: Role[]) => field.onChange(settleRoles(chosen))}
      />
    </Field>
  );
}

export function LocationField<Values extends FieldValues, Output>(bound: Bound<Values, Output>) {
  const { t } = useTranslation();
  const locations = useLocations().data ?? [];
  const options = [
    { value: null, label: t('people.fields.noLocation') },
    ...locations.map(({ id, name, region }) => ({ value: id, label: name, hint: region })),
  ];
  return (
    <FormChoice<Values, Output, string | null>
      {...bound}
      as="picker"
      label={t('people.fields.locationId')}
      options={options}
    />
  );
}
