import IconLock from '@tabler/icons-react-native/IconLock';
import IconSend from '@tabler/icons-react-native/IconSend';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { isOffered, partiesOf, seesNotes } from '@domain/tickets/moves';
import { ATTACHMENTS_MAX, type Comment, type Ticket } from '@domain/tickets/ticket';

import { solid } from '@/constants/palette';
import { radius, TOUCH } from '@/constants/tokens';
import { useMe } from '@/hooks/auth/use-me';
import { usePerson } from '@/hooks/people/use-person';
import { useCommentDraft, useComposer } from '@/hooks/tickets/use-composer';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { AttachButton } from '../files/attachment-field';
import { LocalAttachments } from '../files/local-attachments';
import { Button, IconButton } from '../ui/button';
import { Callout } from '../ui/callout';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { TextBox } from '../ui/text-box';

/** Replies, and for agents internal notes and the moves that usually go with a reply. */
export function TicketComposer({ ticket, entries }: { ticket: Ticket; entries: Comment[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tablet } = useLayout();
  const parties = partiesOf(useMe(), ticket);
  const note = useCommentDraft(ticket.id, true);
  const [noting, setNoting] = useState(note.text !== '');
  const internal = noting && seesNotes(parties);
  const { draft, filled, change, send, busy, failure, quickerId } = useComposer(ticket, entries, internal);
  const quicker = usePerson(quickerId);
  const moves = (['ask', 'resolve'] as const).filter(
    (move) => !internal && ticket.number !== null && isOffered(ticket.status, move, parties),
  );
  const attach = (attachments: typeof draft.attachments) => change({ attachments });

  return (
    <Stack gap="sm" grow>
      {!!failure && <Callout accent="danger" message={failure} />}
      {!failure && !!quickerId && (
        <Callout accent="warning" message={t('tickets.composer.quicker', { name: quicker.name })} />
      )}
      {draft.attachments.length > 0 && (
        <ScrollView style={styles.attachments} keyboardShouldPersistTaps="handled">
          <LocalAttachments attachments={draft.attachments} onChange={attach} />
        </ScrollView>
      )}
      <Row align="flex-end">
        <AttachButton compact value={draft.attachments} onChange={attach} most={ATTACHMENTS_MAX} />
        <Stack grow>
          <TextBox
            label={t(internal ? 'tickets.composer.note' : 'tickets.composer.reply')}
            placeholder={t(internal ? 'tickets.composer.note' : 'tickets.composer.reply')}
            multiline
            value={draft.text}
            // What is typed during a move would be cleared with the reply. `readOnly` would close the keyboard.
            onChangeText={(text) => busy || change({ text })}
            style={[draft.text ? styles.writing : styles.idle, internal && styles.noteText]}
          />
        </Stack>
        <IconButton
          kind="primary"
          icon={IconSend}
          label={t(internal ? 'tickets.composer.saveNote' : 'tickets.composer.send')}
          disabled={!filled}
          onPress={() => send()}
          style={internal && styles.noteButton}
        />
      </Row>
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
  attachments: { maxHeight: 140 },
  idle: { minHeight: TOUCH, height: TOUCH },
  writing: { minHeight: 88, maxHeight: 160 },
  noteText: { backgroundColor: colors.warningWash, borderRadius: radius.control },
  noteButton: { backgroundColor: solid.amber },
  toggle: { marginRight: 'auto' },
  toggled: { backgroundColor: colors.warningWash, borderColor: colors.warning },
}));
