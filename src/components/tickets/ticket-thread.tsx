import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconHelpCircle from '@tabler/icons-react-native/IconHelpCircle';
import IconInbox from '@tabler/icons-react-native/IconInbox';
import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconProgress from '@tabler/icons-react-native/IconProgress';
import IconUserCheck from '@tabler/icons-react-native/IconUserCheck';
import { useTranslation } from 'react-i18next';

import { REOPEN_DAYS } from '@domain/tickets/moves';
import type { Comment, Ticket } from '@domain/tickets/ticket';

import { space } from '@/constants/tokens';
import { usePerson } from '@/hooks/people/use-person';
import type { Shown } from '@/hooks/tickets/unsent';
import type { Thread } from '@/hooks/tickets/use-ticket';

import { Pending } from '../templates/loaded';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { CommentCard, formatMoment } from './comment-card';

const icons = {
  assign: IconUserCheck,
  ask: IconHelpCircle,
  answer: IconProgress,
  resolve: IconCircleCheck,
  reopen: IconArrowBackUp,
  close: IconArchive,
  unassign: IconInbox,
};

function ChangeLine({ change, authorId, createdAt }: Comment) {
  const { t } = useTranslation();
  const { name: actor } = usePerson(authorId);
  const { name: assignee } = usePerson(change?.assigneeId);
  // The description already stands for the raising.
  if (!change || change.move === 'raise') return null;
  const wording = change.move === 'assign' && change.assigneeId === authorId ? 'took' : change.move;
  return (
    <Row style={{ paddingHorizontal: space.md }}>
      <Icon icon={icons[change.move]} size={18} ink={change.move === 'resolve' ? 'brand' : 'muted'} />
      <Text kind="caption" ink="muted" grow>
        <Text kind="tag">{t(`tickets.thread.${wording}`, { actor, assignee, days: REOPEN_DAYS })}</Text>
        {` · ${formatMoment(createdAt).replaceAll(' ', '\u00a0')}`}
      </Text>
    </Row>
  );
}

export function TicketThread({
  ticket,
  thread: { query, entries },
}: {
  ticket: Shown<Ticket>;
  thread: Thread;
}) {
  const { t } = useTranslation();
  return (
    <Stack gap="snug">
      <CommentCard {...ticket} authorId={ticket.creatorId} text={ticket.description || ticket.subject} />
      {query.hasMore && <Button kind="quiet" label={t('tickets.thread.earlier')} onPress={query.loadMore} />}
      {!query.data && !ticket.unsent && <Pending query={query} />}
      {entries.map((entry) =>
        entry.change ? <ChangeLine key={entry.id} {...entry} /> : <CommentCard key={entry.id} {...entry} />,
      )}
    </Stack>
  );
}
