import { useTranslation } from 'react-i18next';

import type { Role } from '@domain/people/roles';

import { Badge } from '../ui/badge';

export function RoleBadges({ roles }: { roles: Role[] }) {
  const { t } = useTranslation();
  return roles.map((role) => (
    <Badge
      key={role}
      label={t(`people.roles.${role}`)}
      color={role === 'member' || role === 'guest' ? 'grey' : 'blue'}
    />
  ));
}
