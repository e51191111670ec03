import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { DAY, HOUR, MINUTE } from '@domain/common/fields';
import { queuedMail, type QueuedMail } from '@domain/notifications/mail';

import type { Area, Context } from '../core/context';
import { deletePage, parseDocs, stamp, won, type Writer } from '../core/documents';
import { defineJob, LEASE } from '../core/jobs';
import { layOut } from './layout';

/** Mail servers limit how many connections one sender may hold. */
const AT_ONCE = 5;
const GIVE_UP_AFTER = 3 * DAY;
const SWEEP_BUDGET = 45_000;

const aboutRecipient = z.object({ command: z.literal('RCPT TO') });
const recipientRejected = aboutRecipient.extend({ responseCode: z.number().min(500) });

function afterFailure(mail: QueuedMail, failure: unknown, now: number) {
  const hopeless = recipientRejected.safeParse(failure).success || now - mail.createdAt > GIVE_UP_AFTER;
  return {
    sending: false,
    attempts: mail.attempts + 1,
    error: failure instanceof Error ? failure.message : String(failure),
    dueAt: hopeless ? null : stamp(now + Math.min(2 ** mail.attempts * (MINUTE / 2), HOUR / 4)),
  };
}

/** Resolves to false after a failure that the next mail would probably meet too. */
async function deliver(ctx: Context, snapshot: QueryDocumentSnapshot): Promise<boolean> {
  const { ref, updateTime } = snapshot;
  const claim = ref.update(
    { sending: true, dueAt: stamp(ctx.now() + LEASE) },
    { lastUpdateTime: updateTime },
  );
  const [mail] = parseDocs(queuedMail, [snapshot]);
  if (!(await won(claim)) || !mail) return true;
  // A mail that is queued again while this attempt runs must outlive it.
  const unchanged = { lastUpdateTime: (await claim).writeTime };

  const kind = ctx.areas.flatMap((area) => area.mails ?? []).find((known) => known.kind === mail.kind);
  let sent = false;
  try {
    if (!kind) throw new Error(`No area writes mails of the kind ${mail.kind}`);
    const letter = await kind.write(ctx, mail.to, mail.params);
    if (letter) await ctx.mailer.send(layOut(letter, mail.to));
    sent = letter !== null;
  } catch (failure) {
    await won(ref.update(afterFailure(mail, failure, ctx.now()), unchanged));
    await kind?.report?.(ctx, mail.to, 'failed');
    return aboutRecipient.safeParse(failure).success;
  }
  // The mail goes last, or dying in between would leave an invitation shown as queued for ever.
  if (sent) await kind.report?.(ctx, mail.to, 'sent');
  await won(ref.delete(unchanged));
  return true;
}

/**
 * Sends a few of the mails that are due, and says whether to go on. While the mail server is down, each sweep
 * thus tries a few mails instead of an import's thousands.
 */
async function deliverSome(ctx: Context): Promise<boolean> {
  const { docs } = await ctx.db
    .collection('mail')
    .where('dueAt', '<=', stamp(ctx.now()))
    .limit(AT_ONCE)
    .get();
  return (await Promise.all(docs.map((snapshot) => deliver(ctx, snapshot)))).includes(true);
}

const delivery = defineJob('mail.deliver', z.object({}), async (ctx) =>
  (await deliverSome(ctx)) ? {} : null,
);

/** Starts sending as soon as the caller's commit lands. Once a commit is enough. */
export const sendMailSoon = (ctx: Context, writer: Writer) => delivery.enqueue(ctx, writer, {});

async function deliverOverdue(ctx: Context): Promise<void> {
  const deadline = performance.now() + SWEEP_BUDGET;
  while (performance.now() < deadline && (await deliverSome(ctx)));
}

export const mailArea: Area = {
  jobs: [delivery],
  sweeps: [deliverOverdue],
  erase: (ctx, userId) => deletePage(ctx.db.collection('mail').where('to.id', '==', userId)),
};
