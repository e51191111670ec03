import { useTranslation } from 'react-i18next';

import { standingOf, type Standing } from '@domain/people/filter';
import type { User } from '@domain/people/user';

import type { Solid } from '@/constants/palette';

import { Badge } from '../ui/badge';

const colors: Record<Standing, Solid> = {
  active: 'green',
  invited: 'amber',
  failed: 'red',
  disabled: 'grey',
};

export function StandingBadge({ person }: { person: User }) {
  const { t } = useTranslation();
  const standing = standingOf(person);
  return <Badge label={t(`people.standings.${standing}`)} color={colors[standing]} />;
}
