import { t } from 'i18next';

import { ROLES } from '@domain/people/roles';

export const roleOptions = () => ROLES.map((value) => ({ value, label: t(`people.roles.${value}`) }));

/** Member, Editor */
export const roleNames = (roles: readonly string[]) =>
  roleOptions()
    .flatMap(({ value, label }) => (roles.includes(value) ? label : []))
    .join(', ');
