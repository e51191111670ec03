import type { z } from 'zod';

import type { Context } from '../core/context';
import { stamp, type Writer } from '../core/documents';
import type { Letter, MailKind, Recipient } from './mail-kind';

type Queue<Params> = (ctx: Context, writer: Writer, to: Recipient, params: Params, key?: string) => void;

export interface Mail<Params> extends MailKind<Context> {
  /**
   * Stores the mail in the caller's commit. The sweep sends it within a minute; `sendMailSoon` in the same commit
   * starts at once. Mails with the same `key` to one person replace each other while they wait.
   */
  queue: Queue<Params>;
  /** The same for a mail that someone is waiting for: it goes ahead of the thousands from an import or a post. */
  queueFirst: Queue<Params>;
}

/** Declares a kind of mail. List it in the area's `mails`. */
export function defineMail<S extends z.ZodType>(
  kind: string,
  params: S,
  write: (ctx: Context, to: Recipient, params: z.output<S>) => Promise<Letter | null>,
  report?: MailKind<Context>['report'],
): Mail<z.input<S>> {
  const queueAt =
    (dueAt: number): Queue<z.input<S>> =>
    (ctx, writer, { id, email, displayName, locale }, values, key = '') =>
      void writer.set(ctx.db.collection('mail').doc([kind, key, id].filter(Boolean).join('_')), {
        kind,
        to: { id, email, displayName, locale },
        params: values,
        attempts: 0,
        error: null,
        dueAt: stamp(dueAt),
        createdAt: stamp(ctx.now()),
      });
  return {
    kind,
    report,
    write: (ctx, to, stored) => write(ctx, to, params.parse(stored)),
    queueFirst: queueAt(0),
    queue: queueAt(1),
  };
}
