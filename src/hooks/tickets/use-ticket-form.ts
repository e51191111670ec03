import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';

import { attachment } from '@domain/files/file';
import { ATTACHMENTS_MAX, ticketDetails } from '@domain/tickets/ticket';

import { drafts } from '@/services/drafts';
import { discardAttachments } from '@/services/files/attachments';
import { enqueue } from '@/services/outbox/outbox';
import { findTicketDraft, NEW_TICKET_DRAFTS, removeTicketDraft } from '@/services/tickets/drafts';
import { queuedTicket, threadOf } from '@/services/tickets/outbox';

import { useSchemaForm } from '../ui/use-schema-form';

const newTicket = ticketDetails.extend({ attachments: z.array(attachment).max(ATTACHMENTS_MAX) });

const findDraft = (id?: string) =>
  findTicketDraft(id) ?? findTicketDraft() ?? { name: NEW_TICKET_DRAFTS + randomUUID(), values: undefined };

/** The form of a new ticket. It starts from what the server refused, or what was being typed when the app was closed. */
export function useTicketForm(draftId: string | undefined, onQueued: (ticketId: string) => void) {
  const [{ name, values: restored }] = useState(() => findDraft(draftId));
  const form = useSchemaForm(
    newTicket,
    restored ?? { priority: 'normal', subject: '', description: '', attachments: [] },
  );
  const queued = useRef(false);

  const { subscribe, getValues } = form;
  useEffect(() => {
    const stop = subscribe({
      formState: { values: true },
      callback: ({ values }) => void drafts.write(name, values).catch(console.warn),
    });
    // Whoever leaves the screen has sent the ticket or agreed to discard it.
    return () => {
      stop();
      const abandoned = queued.current ? [] : getValues('attachments');
      Promise.all([removeTicketDraft(name), discardAttachments(abandoned)]).catch(console.warn);
    };
  }, [name, subscribe, getValues]);

  async function queue({ attachments, ...payload }: z.output<typeof newTicket>) {
    const id = randomUUID();
    await enqueue(queuedTicket, { id, thread: threadOf(id), payload, attachments });
    queued.current = true;
    onQueued(id);
  }

  return { form, unsaved: form.formState.isDirty || !!restored, submit: () => form.handleSubmit(queue)() };
}
