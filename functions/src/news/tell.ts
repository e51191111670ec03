import { z } from 'zod';

import { id } from '@domain/common/fields';
import { newsNotices } from '@domain/news/notices';
import { postPath, type Post } from '@domain/news/post';
import { readId } from '@domain/news/receipt';
import { asks } from '@domain/news/settle';
import type { User } from '@domain/people/user';

import type { Context } from '../core/context';
import type { Writer } from '../core/documents';
import { sendMailSoon } from '../mail/delivery';
import { defineMail } from '../mail/queue';
import { notify } from '../notifications/notify';
import type { Recipients } from '../notifications/push';
import { findUser } from '../people/records';
import { requiredReadLetter } from './letters';
import { findPost, readRef } from './records';

const request = z.enum(['news.required', 'news.corrected', 'news.reminder']);

export const requiredReadMail = defineMail(
  'news',
  z.object({ postId: id, kind: request }),
  async (ctx, to, { postId, kind }) => {
    const [post, person] = await Promise.all([findPost(ctx, postId), findUser(ctx, to.id)]);
    if (!post || !person?.notifyPrefs.news || !asks(post, person)) return null;
    if ((await readRef(ctx, readId(postId, person.id)).get()).get('state') !== 'outstanding') return null;
    const { title: heading } = newsNotices[kind][to.locale]({ subject: post.title, actor: '' });
    return {
      subject: `${heading} – ${post.title}`,
      ...requiredReadLetter[to.locale](post.title, ctx.appUrl + postPath(postId)),
    };
  },
);

export interface ReadRequest {
  postId: string;
  person: User;
  kind: z.infer<typeof request>;
}

/** Queues a mail for each request whose person push cannot reach, unless they turned news off. Says whether there was any. */
export function mailUnreachable(
  ctx: Context,
  writer: Writer,
  requests: ReadRequest[],
  { devices }: Recipients,
) {
  const reachable = new Set(devices.map(({ userId }) => userId));
  const mailed = requests.filter(({ person }) => person.notifyPrefs.news && !reachable.has(person.id));
  for (const { person, ...params } of mailed)
    requiredReadMail.queue(ctx, writer, person, params, params.postId);
  return mailed.length > 0;
}

/** Starts sending what several commits have queued. */
export async function startMail(ctx: Context): Promise<void> {
  const batch = ctx.db.batch();
  sendMailSoon(ctx, batch);
  await batch.commit();
}

/** Inbox and push. Each person hears once of each `occasion`, which by default is the wording that is asked for. */
export const tell = (
  ctx: Context,
  post: Post,
  kind: keyof typeof newsNotices,
  recipients: Recipients,
  occasion = post.askedRevision,
) =>
  notify(
    ctx,
    // No actor: guests read these too, and may not learn who works at head office.
    { key: `news-${post.id}-${occasion}`, kind, subject: post.title, actorId: null, path: postPath(post.id) },
    recipients.people.map((person) => person.id),
    recipients,
  );
