import { sameSet } from '@domain/common/lists';
import { keysOfAudience } from '@domain/news/audience';
import type { Correction } from '@domain/news/commands';
import { openingOf, sameWording } from '@domain/news/content';
import type { Post } from '@domain/news/post';
import { postRevision } from '@domain/news/revision';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import { audit } from '../core/audit';
import type { Context } from '../core/context';
import { parseDoc } from '../core/documents';
import { fanOut } from './fan-out';
import { writeRevision } from './publish';
import { requirePost, revisionRef, writePost } from './records';

/** More than can be waiting for their fan-out, and few enough to keep the post small. */
const REQUESTS_KEPT = 5;

const requestsUntil = (
  { formerRequests, requiresReceipt, audienceKeys, askedRevision }: Post,
  until: number,
) => [...formerRequests, { requiresReceipt, audienceKeys, askedRevision, until }].slice(-REQUESTS_KEPT);

/** Changes a published post. A new wording or a new request to confirm makes a revision; audience and date do not. */
export function correctPost(ctx: Context, correction: Correction, caller: User): Promise<void> {
  const { postId, askAgain } = correction;
  return ctx.db.runTransaction(async (tx) => {
    const before = await requirePost(ctx, postId, tx);
    const current = parseDoc(postRevision, await tx.get(revisionRef(ctx, postId, before.revision)));
    if (before.status !== 'published' || !current) throw new Refusal('news.refusals.notPublished');
    if (before.revision !== correction.revision) throw new Refusal('news.refusals.correctedMeanwhile');

    const now = ctx.now();
    const { title = current.title, body = current.body, imageUrls = current.imageUrls } = correction;
    const { audience = before.audience, confirmBy: wantedBy = before.confirmBy } = correction;
    const requiresReceipt = before.requiresReceipt || askAgain;
    const confirmBy = requiresReceipt ? wantedBy : null;
    const redated = confirmBy !== before.confirmBy;
    if (redated && confirmBy !== null && confirmBy <= now)
      throw new Refusal('news.refusals.confirmByTooEarly');

    const wording = { title, body, imageUrls };
    const keys = keysOfAudience(audience);
    const revised = askAgain || !sameWording(wording, current);
    const readdressed = !sameSet(keys, before.audienceKeys);
    if (!revised && !readdressed && !redated) return;

    const asksAnew = askAgain || readdressed;
    const revision = before.revision + (revised ? 1 : 0);
    const after: Post = {
      ...before,
      ...wording,
      ...openingOf(body),
      audience,
      audienceKeys: keys,
      requiresReceipt,
      confirmBy,
      revision,
      askedRevision: askAgain ? revision : before.askedRevision,
      formerRequests: asksAnew ? requestsUntil(before, now) : before.formerRequests,
      formerDeadlines: before.formerDeadlines.concat(
        redated ? { confirmBy: before.confirmBy, until: now } : [],
      ),
      correctedAt: revised ? now : before.correctedAt,
      updatedAt: now,
    };
    writePost(ctx, tx, after);
    if (revised) writeRevision(ctx, tx, after, wording, caller.id);
    if (asksAnew) fanOut.enqueue(ctx, tx, { postId, keys, keysBefore: before.audienceKeys, askAgain });
    audit(ctx, tx, { action: 'correctedPost', actorId: caller.id, detail: title });
  });
}
