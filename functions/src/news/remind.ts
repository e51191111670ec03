import { chunked } from '@domain/common/lists';
import { readId } from '@domain/news/receipt';
import { requiredRead } from '@domain/news/required-read';
import { asks } from '@domain/news/settle';
import { user } from '@domain/people/user';

import type { Context } from '../core/context';
import { PAGE, parseDoc, parseDocs, readMany, stamp, won } from '../core/documents';
import { runEach } from '../core/jobs';
import { withDevices } from '../notifications/push';
import { readRef, requirePost } from './records';
import { mailUnreachable, startMail, tell, type ReadRequest } from './tell';

/** Says whether it queued any mail. */
async function remindPage(ctx: Context, postId: string, userIds: string[], at: number): Promise<boolean> {
  const [post, people, snapshots] = await Promise.all([
    requirePost(ctx, postId),
    readMany(ctx.db, 'users', user, userIds),
    ctx.db.getAll(...userIds.map((userId) => readRef(ctx, readId(postId, userId)))),
  ]);
  const asked = new Map(people.filter((person) => asks(post, person)).map((person) => [person.id, person]));

  const batch = ctx.db.batch();
  const requests: ReadRequest[] = [];
  for (const snapshot of snapshots) {
    const read = parseDoc(requiredRead, snapshot);
    if (!read) continue;
    const person = read.state === 'outstanding' && (read.remindedAt ?? 0) < at && asked.get(read.userId);
    const due = read.remindAt !== null && read.remindAt <= at;
    if (person) requests.push({ postId, person, kind: 'news.reminder' });
    if (!person && !due) continue;
    const marks = { ...(person && { remindedAt: stamp(at) }), ...(due && { remindAt: null }) };
    batch.update(snapshot.ref, marks, { lastUpdateTime: snapshot.updateTime });
  }

  const recipients = await withDevices(
    ctx,
    requests.map(({ person }) => person),
  );
  // The notice can be repeated and the mail cannot, so the notice goes first and the mail goes with the marks.
  await tell(ctx, post, 'news.reminder', recipients, at);
  const mailed = mailUnreachable(ctx, batch, requests, recipients);
  return (await won(batch.commit())) ? mailed : remindPage(ctx, postId, userIds, at);
}

/**
 * Reminds those of these people who still owe the post: inbox, push, and mail where push cannot reach.
 * `at` is when the reminder was called for; a second run with the same time reminds nobody twice.
 */
export async function remindReaders(ctx: Context, postId: string, userIds: string[], at: number) {
  let mailed = false;
  for (const page of chunked([...new Set(userIds)], PAGE))
    mailed = (await remindPage(ctx, postId, page, at)) || mailed;
  if (mailed) await startMail(ctx);
}

/** Sends the automatic reminders that are due. */
export async function remindDue(ctx: Context): Promise<void> {
  const due = ctx.db.collection('requiredReads').where('remindAt', '<=', stamp(ctx.now()));
  const reads = parseDocs(requiredRead, (await due.limit(PAGE).get()).docs);

  const rounds = new Map<string, { postId: string; at: number; userIds: string[] }>();
  for (const { postId, remindAt, userId } of reads) {
    const key = `${postId} ${remindAt}`;
    const round = rounds.get(key) ?? { postId, at: remindAt ?? 0, userIds: [] };
    rounds.set(key, round);
    round.userIds.push(userId);
  }
  await runEach([...rounds.values()], ({ postId, userIds, at }) => remindReaders(ctx, postId, userIds, at));
  if (reads.length === PAGE) await remindDue(ctx);
}
