import type { newsCommands } from '@domain/news/commands';
import type { Post } from '@domain/news/post';
import { Refusal } from '@domain/refusal';

import type { Context, Handlers } from '../core/context';
import { archivePost } from './archive';
import { countAudience } from './audience';
import { correctPost } from './correct';
import { publishOrSchedule } from './publish';
import { postRef, requirePost } from './records';

function changeUnpublished(ctx: Context, postId: string, fields: Partial<Pick<Post, 'status' | 'authorId'>>) {
  return ctx.db.runTransaction(async (tx) => {
    const { revision } = await requirePost(ctx, postId, tx);
    if (revision > 0) throw new Refusal('news.refusals.alreadyPublished');
    tx.update(postRef(ctx, postId), fields);
  });
}

export const newsHandlers: Handlers<typeof newsCommands> = {
  'news.headCount': async (ctx, audience) => ({ people: await countAudience(ctx, audience) }),
  'news.publish': publishOrSchedule,
  'news.unschedule': (ctx, { postId }) => changeUnpublished(ctx, postId, { status: 'draft' }),
  'news.takeOver': (ctx, { postId }, caller) => changeUnpublished(ctx, postId, { authorId: caller.id }),
  'news.correct': correctPost,
  'news.archive': archivePost,
};
