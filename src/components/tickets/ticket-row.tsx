import IconPointFilled from '@tabler/icons-react-native/IconPointFilled';
import { useTranslation } from 'react-i18next';

import { numberOf, type Ticket } from '@domain/tickets/ticket';

import { space } from '@/constants/tokens';
import { useMe } from '@/hooks/auth/use-me';
import type { Shown } from '@/hooks/tickets/unsent';
import { useIsUnread } from '@/hooks/tickets/use-unread-tickets';
import { formatAgo } from '@/lib/format';

import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { CategoryTile, PriorityBadge, StatusBadge } from './ticket-marks';

interface Props {
  ticket: Shown<Ticket>;
  /** Whether it is the one in the other pane. */
  open?: boolean;
  onPress: () => void;
}

export function TicketRow({ ticket, open, onPress }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const unread = useIsUnread(ticket.id);
  const facts = [numberOf(ticket), t(`tickets.categories.${ticket.category}`), formatAgo(ticket.updatedAt)];
  return (
    <ListRow
      title={ticket.subject}
      subtitle={facts.filter(Boolean).join(' · ')}
      leading={<CategoryTile category={ticket.category} />}
      trailing={unread ? <Icon icon={IconPointFilled} ink="brand" label={t('tickets.unread')} /> : undefined}
      highlighted={open}
      onPress={onPress}
    >
      <Row wrap gap="xs" style={{ marginTop: space.xxs, columnGap: space.sm }}>
        <StatusBadge ticket={ticket} />
        <PriorityBadge priority={ticket.priority} />
        {ticket.status === 'waiting' && ticket.creatorId === me.id && (
          <Text kind="tag" ink="warning">
            {t('tickets.queue.turn.you')}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}
