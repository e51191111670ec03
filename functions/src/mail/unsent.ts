import { queuedMail } from '@domain/notifications/mail';
import { UNSENT_SHOWN, type UnsentMail } from '@domain/people/unsent-mail';

import type { Context } from '../core/context';
import { parseDocs, stamp } from '../core/documents';
import { sendMailSoon } from './delivery';

const mailRef = (ctx: Context, id: string) => ctx.db.collection('mail').doc(id);

/** The mails whose last attempt failed, without their content, and how many are still to go out. */
export async function unsentMail(ctx: Context): Promise<{ failed: UnsentMail[]; waiting: number }> {
  const queue = ctx.db.collection('mail');
  const [tried, all] = await Promise.all([
    queue.where('attempts', '>', 0).limit(UNSENT_SHOWN).get(),
    queue.where('dueAt', '>=', stamp(0)).count().get(),
  ]);
  const failed = parseDocs(queuedMail, tried.docs).map(({ params, ...mail }) => mail);
  return { failed: failed.sort((a, b) => b.createdAt - a.createdAt), waiting: all.data().count };
}

export function retryMail(ctx: Context, { mailIds }: { mailIds: string[] }): Promise<void> {
  return ctx.db.runTransaction(async (tx) => {
    const mails = await tx.getAll(...mailIds.map((id) => mailRef(ctx, id)));
    // One that is being sent at this moment would otherwise go out twice.
    for (const mail of mails)
      if (mail.exists && !mail.get('sending')) tx.update(mail.ref, { dueAt: stamp(0) });
    sendMailSoon(ctx, tx);
  });
}

export async function discardMail(ctx: Context, { mailId }: { mailId: string }): Promise<void> {
  await mailRef(ctx, mailId).delete();
}
