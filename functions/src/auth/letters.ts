import { INVITE_DAYS } from '@domain/auth/credentials';
import type { Locale } from '@domain/common/fields';

import type { Letter } from '../mail/mail-kind';

type Wordings = Record<Locale, (url: string) => Letter>;

export const inviteLetter: Wordings = {
  en: (url) => ({
    subject: 'Your invitation to Branchline',
    paragraphs: [
      'You are invited to Branchline, the app of your franchise. Choose a password to get started.',
    ],
    action: { label: 'Accept the invitation', url },
    footnote: `The link works for ${INVITE_DAYS} days and is meant for you alone.`,
  }),
  de: (url) => ({
    subject: 'Ihre Einladung zu Branchline',
    paragraphs: [
      'Sie sind zu Branchline eingeladen, der App Ihres Franchisesystems. Wählen Sie ein Passwort, um zu beginnen.',
    ],
    action: { label: 'Einladung annehmen', url },
    footnote: `Der Link gilt ${INVITE_DAYS} Tage und ist nur für Sie bestimmt.`,
  }),
};

export const resetLetter: Wordings = {
  en: (url) => ({
    subject: 'Choose a new Branchline password',
    paragraphs: ['Someone asked for a new password for your Branchline account.'],
    action: { label: 'Choose a new password', url },
    footnote:
      'The link works for an hour. If it was not you, ignore this mail: your password stays as it is.',
  }),
  de: (url) => ({
    subject: 'Neues Passwort für Branchline wählen',
    paragraphs: ['Für Ihr Branchline-Konto wurde ein neues Passwort angefordert.'],
    action: { label: 'Neues Passwort wählen', url },
    footnote:
      'Der Link gilt eine Stunde. Falls Sie das nicht waren, ignorieren Sie diese E-Mail: Ihr Passwort bleibt bestehen.',
  }),
};
