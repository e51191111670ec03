import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState } from 'react';

import { ATTACHMENTS_MAX, TEXT_MAX, type Comment, type Ticket } from '@domain/tickets/ticket';

import { describeError, Problem } from '@/lib/errors';
import { runCommand } from '@/services/commands';
import { changeDraft, currentDraft, isBlank, type ComposerDraft } from '@/services/composer-drafts';
import { enqueue } from '@/services/outbox/outbox';
import { commentDraftName } from '@/services/tickets/drafts';
import { queuedComment, threadOf } from '@/services/tickets/outbox';

import { useMe } from '../auth/use-me';
import { useComposerDraft } from '../outbox/use-composer-draft';
import { usePress } from '../ui/use-press';
import { stepFrom } from './use-ticket';

export const useCommentDraft = (ticketId: string, internal: boolean) =>
  useComposerDraft(commentDraftName(ticketId, internal));

/** The reply or note that is being written. It leaves its draft only once it is safe in the outbox. */
export function useComposer(ticket: Ticket, entries: Comment[], internal: boolean) {
  const me = useMe();
  const draftName = commentDraftName(ticket.id, internal);
  const draft = useComposerDraft(draftName);
  const [error, setError] = useState<unknown>(null);

  const text = draft.text.trim();
  const filled = !isBlank(draft);
  const colleagues = entries.filter(
    ({ authorId }) => authorId && ![me.id, ticket.creatorId].includes(authorId),
  );
  const latest = me.id === ticket.creatorId ? undefined : colleagues.at(-1);
  const [whenBegun, setWhenBegun] = useState<{ latestId?: string }>();

  function change(fields: Partial<ComposerDraft>) {
    if (!filled || !whenBegun) setWhenBegun({ latestId: latest?.id });
    setError(null);
    changeDraft(draftName, fields).catch(console.warn);
  }

  async function send(move?: 'ask' | 'resolve') {
    if (text.length > TEXT_MAX) throw new Problem(t('common.problems.textMax', { limit: TEXT_MAX }));
    if (draft.attachments.length > ATTACHMENTS_MAX)
      throw new Problem(t('common.problems.listMax', { limit: ATTACHMENTS_MAX }));
    const step = move && stepFrom(ticket);
    // The move comes first: if a colleague was quicker, the reply may no longer fit.
    if (step) await runCommand(`tickets.${move}`, step);
    // Files can be added or removed meanwhile. Those that were added stay in the draft.
    const held = () => currentDraft(draftName).attachments;
    const attachments = held().filter((file) => draft.attachments.includes(file));
    if (!isBlank({ text, attachments })) {
      await enqueue(queuedComment, {
        id: step?.clientId ?? randomUUID(),
        thread: threadOf(ticket.id),
        payload: { ticketId: ticket.id, text, internal },
        attachments,
      });
    }
    change({ text: '', attachments: held().filter((file) => !attachments.includes(file)) });
  }
  const { press, busy } = usePress((move?: 'ask' | 'resolve') => send(move).catch(setError));

  return {
    filled,
    change,
    send: press,
    busy,
    failure: error ? describeError(error) : null,
    /** The colleague who has worked on the ticket since this text was begun. */
    quickerId: filled && whenBegun && whenBegun.latestId !== latest?.id ? latest?.authorId : null,
  };
}
