import type { Locale } from '@domain/common/fields';

/** A mail's wording. Every string is plain text; the layout escapes it. */
export interface Letter {
  subject: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  footnote?: string;
}

export interface Recipient {
  /** Null once the person has been deleted. */
  id: string | null;
  email: string;
  displayName: string;
  locale: Locale;
}

/** One kind of mail; made by `defineMail`. */
export interface MailKind<Context> {
  kind: string;
  /** Called at the moment of sending, so that links are never stored. Null means that the mail is no longer wanted. */
  write: (ctx: Context, to: Recipient, params: unknown) => Promise<Letter | null>;
  /** Told how each attempt went. */
  report?: (ctx: Context, to: Recipient, outcome: 'sent' | 'failed') => Promise<void>;
}

export interface Mailer {
  send(message: {
    to: { name: string; address: string };
    subject: string;
    text: string;
    html: string;
  }): Promise<void>;
}
