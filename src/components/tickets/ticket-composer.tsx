import IconLock from '@tabler/icons-react-native/IconLock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isOffered, partiesOf, seesNotes } from '@domain/tickets/moves';
import { ATTACHMENTS_MAX, TEXT_MAX, type Comment, type Ticket } from '@domain/tickets/ticket';

import { useMe } from '@/hooks/auth/use-me';
import { usePerson } from '@/hooks/people/use-person';
import { useCommentDraft, useComposer } from '@/hooks/tickets/use-composer';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';
import { isBlank } from '@/services/composer-drafts';
import { commentDraftName } from '@/services/tickets/drafts';

import { Composer } from '../outbox/composer';
import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

/** Replies, and for agents internal notes and the moves that usually go with a reply. */
export function TicketComposer({ ticket, entries }: { ticket: Ticket; entries: Comment[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tablet } = useLayout();
  const parties = partiesOf(useMe(), ticket);
  const [note, reply] = [useCommentDraft(ticket.id, true), useCommentDraft(ticket.id, false)];
  // It opens on whichever was begun. A draft is read from the device a moment after the first frame.
  const [noting, setNoting] = useState<boolean>();
  if (noting === undefined && !(isBlank(note) && isBlank(reply))) setNoting(!isBlank(note));
  const internal = !!noting && seesNotes(parties);
  const { filled, change, send, busy, failure, quickerId } = useComposer(ticket, entries, internal);
  const quicker = usePerson(quickerId);
  const moves = (['ask', 'resolve'] as const).filter(
    (move) => !internal && ticket.number !== null && isOffered(ticket.status, move, parties),
  );

  return (
    <Stack gap="sm" grow>
      {!!failure && <Callout accent="danger" message={failure} />}
      {!failure && !!quickerId && (
        <Callout accent="warning" message={t('tickets.composer.quicker', { name: quicker.name })} />
      )}
      <Composer
        draftName={commentDraftName(ticket.id, internal)}
        label={t(internal ? 'tickets.composer.note' : 'tickets.composer.reply')}
        sendLabel={t(internal ? 'tickets.composer.saveNote' : 'tickets.composer.send')}
        limits={{ characters: TEXT_MAX, files: ATTACHMENTS_MAX, takes: 'anything' }}
        amber={internal}
        // What is typed during a move would be cleared with the reply. `readOnly` would close the keyboard.
        onChange={(changes) => (busy && 'text' in changes) || change(changes)}
        onSend={() => send()}
      />
      {(seesNotes(parties) || moves.length > 0) && (
        <Row wrap justify="flex-end">
          {seesNotes(parties) && (
            <Button
              kind="secondary"
              role="switch"
              aria-checked={internal}
              label={t(tablet ? 'tickets.thread.note' : 'tickets.composer.noteToggle')}
              icon={IconLock}
              onPress={() => setNoting(!noting)}
              style={[styles.toggle, internal && styles.toggled]}
            />
          )}
          {internal && (
            <Text kind="tag" ink="warning" grow>
              {t('tickets.composer.noteHint')}
            </Text>
          )}
          {moves.map((move) => (
            <Button
              key={move}
              kind="secondary"
              label={t(`tickets.composer.${move}${filled && tablet ? 'WithReply' : ''}`)}
              onPress={() => send(move)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  toggle: { marginRight: 'auto' },
  toggled: { backgroundColor: colors.warningWash, borderColor: colors.warning },
}));
