import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/hooks/auth/use-me';
import { useLocationName } from '@/hooks/people/use-locations';
import { useNow } from '@/hooks/ui/use-now';
import { formatLongDate } from '@/lib/format';

import { PersonAvatar } from '../people/person-avatar';
import { LeadCard } from '../templates/detail-screen';

export function Greeting({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const locationName = useLocationName();
  const hour = new Date(now).getHours();
  const time = hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
  return (
    <LeadCard
      leading={<PersonAvatar userId={me.id} size={48} />}
      title={t(`home.greeting.${time}`, { name: me.displayName })}
      subtitle={[formatLongDate(now), locationName(me.locationId)].filter(Boolean).join(' · ')}
    >
      {children}
    </LeadCard>
  );
}
