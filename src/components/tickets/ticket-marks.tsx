import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconCoins from '@tabler/icons-react-native/IconCoins';
import IconDeviceDesktop from '@tabler/icons-react-native/IconDeviceDesktop';
import IconFirstAidKit from '@tabler/icons-react-native/IconFirstAidKit';
import IconSpeakerphone from '@tabler/icons-react-native/IconSpeakerphone';
import IconTicket from '@tabler/icons-react-native/IconTicket';
import { useTranslation } from 'react-i18next';

import type { Ticket } from '@domain/tickets/ticket';

import type { Shown } from '@/hooks/tickets/unsent';

import { Badge } from '../ui/badge';
import { IconTile } from '../ui/icon';

const statusColors = {
  open: 'amber',
  in_progress: 'blue',
  waiting: 'orange',
  resolved: 'green',
  closed: 'grey',
} as const;

const categoryIcons = {
  it: IconDeviceDesktop,
  marketing: IconSpeakerphone,
  medical: IconFirstAidKit,
  finance: IconCoins,
  other: IconTicket,
};

export function StatusBadge({ ticket: { status, unsent } }: { ticket: Shown<Ticket> }) {
  const { t } = useTranslation();
  if (unsent)
    return <Badge label={t('tickets.unsent')} color={unsent.failure ? 'red' : 'grey'} icon={IconClock} />;
  return <Badge label={t(`tickets.statuses.${status}`)} color={statusColors[status]} />;
}

/** Only a high priority is worth a badge. */
export function PriorityBadge({ priority }: Pick<Ticket, 'priority'>) {
  const { t } = useTranslation();
  return priority === 'high' && <Badge label={t('tickets.urgent')} color="red" icon={IconArrowUp} />;
}

export function CategoryTile({ category, size }: Pick<Ticket, 'category'> & { size?: number }) {
  return <IconTile icon={categoryIcons[category]} size={size} />;
}
