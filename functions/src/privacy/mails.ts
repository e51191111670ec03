import { z } from 'zod';

import type { Locale } from '@domain/common/fields';

import type { Context } from '../core/context';
import { deletePage } from '../core/documents';
import type { Letter } from '../mail/mail-kind';
import { defineMail } from '../mail/queue';

const deletedLetter: Record<Locale, Letter> = {
  en: {
    subject: 'Your Branchline account has been deleted',
    paragraphs: [
      'Your login, profile, photo, notifications and learning progress have been deleted.',
      'Messages, tickets and comments that you wrote stay for your colleagues, shown as “Former user”.',
    ],
    footnote: 'This is our last mail to you: your address is deleted once it has been sent.',
  },
  de: {
    subject: 'Ihr Branchline-Konto wurde gelöscht',
    paragraphs: [
      'Ihr Zugang, Ihr Profil, Ihr Foto, Ihre Mitteilungen und Ihr Lernfortschritt wurden gelöscht.',
      'Nachrichten, Tickets und Kommentare von Ihnen bleiben für Ihr Team erhalten, ohne Ihren Namen.',
    ],
    footnote: 'Dies ist unsere letzte E-Mail an Sie: Ihre Adresse wird nach dem Versand gelöscht.',
  },
};

const rejectedLetter: Record<Locale, (reason: string) => Letter> = {
  en: (reason) => ({
    subject: 'Your deletion request was rejected',
    paragraphs: ['Your head office has rejected your request to delete your data, for this reason:', reason],
    footnote: 'Your account stays as it is. You can ask again at any time in your profile.',
  }),
  de: (reason) => ({
    subject: 'Ihr Löschantrag wurde abgelehnt',
    paragraphs: [
      'Ihre Zentrale hat Ihren Antrag auf Löschung Ihrer Daten aus diesem Grund abgelehnt:',
      reason,
    ],
    footnote: 'Ihr Konto bleibt bestehen. Sie können die Löschung jederzeit im Profil erneut beantragen.',
  }),
};

export const deletedMail = defineMail('deleted', z.object({}), async (_, to) => deletedLetter[to.locale]);

export const rejectedMail = defineMail(
  'deletionRejected',
  z.object({ reason: z.string() }),
  async (_, to, { reason }) => rejectedLetter[to.locale](reason),
);

/** The queue keeps what it has given up on for an admin to see, which would keep a deleted person's address. */
export const dropUndeliverable = (ctx: Context) =>
  deletePage(ctx.db.collection('mail').where('kind', '==', deletedMail.kind).where('dueAt', '==', null));
