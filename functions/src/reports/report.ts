import { heldAt, type Post } from '@domain/news/post';
import type { Moment } from '@domain/reports/commands';
import { figuresOf, type Figures } from '@domain/reports/figures';
import { byRegion, outstandingOf, sumOf } from '@domain/reports/progress';
import { isLive, wordingFacts, type ReadReport } from '@domain/reports/report';

import type { Context } from '../core/context';
import { parseDocs } from '../core/documents';
import { countAudience } from '../news/audience';
import { allReaders, locationsWith, pastOrNull, reportedPost, scan } from './records';
import { liveFigures } from './tally';

async function wordingsOf(ctx: Context, postId: string, asOf: number | null) {
  const revisions = ctx.db.collection('newsRevisions').where('postId', '==', postId);
  const all = await scan(revisions.select(...Object.keys(wordingFacts.shape)), (docs) =>
    parseDocs(wordingFacts, docs),
  );
  return all
    .filter(({ createdAt }) => createdAt <= (asOf ?? Infinity))
    .sort((a, b) => a.revision - b.revision);
}

/** `figuresSince` is given the time at which everyone was last asked. */
export async function describePost(
  ctx: Context,
  post: Post,
  asOf: number | null,
  figuresSince: (askedAt: number) => Figures | Promise<Figures>,
): Promise<ReadReport> {
  const at = asOf ?? ctx.now();
  const archived = post.archivedAt !== null && post.archivedAt <= (asOf ?? Infinity);
  const [wordings, invited] = await Promise.all([
    wordingsOf(ctx, post.id, asOf),
    isLive({ asOf, archived }) ? countAudience(ctx, post.audience, 'invited') : 0,
  ]);
  const askedAt = wordings.filter(({ asksToConfirm }) => asksToConfirm).at(-1)?.createdAt ?? at;
  const { places, curve } = await figuresSince(askedAt);
  const total = sumOf(Object.values(places));
  const { confirmBy } = heldAt(post.formerDeadlines, asOf ?? Infinity) ?? post;
  const late = confirmBy !== null && confirmBy < Math.min(at, post.archivedAt ?? at);
  return {
    ...total,
    postId: post.id,
    title: wordings.at(-1)?.title ?? post.title,
    asOf,
    at,
    archived,
    confirmBy,
    overdue: late && outstandingOf(total) > 0,
    invited,
    regions: byRegion(places, await locationsWith(ctx, Object.keys(places))),
    curve,
    wordings,
  };
}

export async function readReport(ctx: Context, { postId, asOf: wanted }: Moment): Promise<ReadReport> {
  const asOf = pastOrNull(ctx, wanted);
  return describePost(ctx, await reportedPost(ctx, postId), asOf, async (askedAt) =>
    asOf === null ? liveFigures(ctx, postId) : figuresOf(await allReaders(ctx, postId, asOf), askedAt),
  );
}
