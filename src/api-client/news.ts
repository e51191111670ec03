import { doc, orderBy, runTransaction, serverTimestamp, setDoc, Timestamp, where } from 'firebase/firestore';

import { feedKeysOf } from '@domain/news/audience';
import type { PostContent } from '@domain/news/content';
import { post, type PostStatus } from '@domain/news/post';
import { readId, receipt } from '@domain/news/receipt';
import { requiredRead } from '@domain/news/required-read';
import { postRevision, revisionId } from '@domain/news/revision';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';
import type { Period } from '@domain/search/catch-up';

import { db } from './firebase';
import { changedPostsSource } from './search';
import { docSource, listSource } from './sources';

const stamp = (time: number | null) => (time === null ? null : Timestamp.fromMillis(time));

export const postSource = (postId: string) => docSource('news', postId, post);

export const revisionSource = (postId: string, revision: number) =>
  docSource('newsRevisions', revisionId(postId, revision), postRevision);

export const receiptSource = (postId: string, userId: string) =>
  docSource('receipts', readId(postId, userId), receipt);

/** The most alternatives that one query may hold. */
const DISJUNCTIONS_MAX = 30;

const publishedFor = (keys: string[] | null) => [
  where('status', '==', 'published'),
  ...(keys ? [where('audienceKeys', 'array-contains-any', keys)] : []),
];

/** The published posts that reach a person, newest first. Editors get them all. */
export function feedSource(reader: User, limit: number) {
  const keys = feedKeysOf(reader);
  return listSource({
    path: 'news',
    key: ['feed', ...(keys ?? [])],
    schema: post,
    constraints: [...publishedFor(keys), orderBy('publishedAt', 'desc')],
    limit,
  });
}

/** Counts the posts of a person's feed by when they were last changed. */
export function postCounter(reader: User) {
  const keys = feedKeysOf(reader);
  return {
    audience: keys?.join() ?? 'all',
    within: (period: Period) => changedPostsSource(keys, period, 1).count(),
    at: (times: number[]) =>
      listSource({
        path: 'news',
        key: ['changedAt', keys?.join(), ...times],
        schema: post,
        constraints: [...publishedFor(keys), where('updatedAt', 'in', times.map(stamp))],
        limit: times.length,
      }).count(),
    timesAtOnce: Math.floor(DISJUNCTIONS_MAX / (keys?.length ?? 1)),
  };
}

export const postsInStatusSource = (status: PostStatus, limit: number) =>
  listSource({
    path: 'news',
    key: ['status', status],
    schema: post,
    constraints: [
      where('status', '==', status),
      status === 'scheduled' ? orderBy('publishAt') : orderBy('updatedAt', 'desc'),
    ],
    limit,
  });

export const owedReadsSource = (userId: string, limit: number) =>
  listSource({
    path: 'requiredReads',
    key: ['owed', userId],
    schema: requiredRead,
    constraints: [
      where('userId', '==', userId),
      where('state', '==', 'outstanding'),
      where('archived', '==', false),
      orderBy('since', 'desc'),
    ],
    limit,
  });

export const writeReceipt = (postId: string, userId: string, revision: number) =>
  setDoc(
    doc(db(), 'receipts', readId(postId, userId)),
    { postId, userId, revision, readAt: serverTimestamp(), confirmations: { [revision]: serverTimestamp() } },
    { merge: true },
  );

/** Saves the author's draft, or with null deletes it. As a transaction it fails without a connection instead of waiting. */
export const writeDraft = (postId: string, authorId: string, content: PostContent | null) =>
  runTransaction(db(), async (tx) => {
    const ref = doc(db(), 'news', postId);
    const stored = (await tx.get(ref)).data();
    if (stored && stored.status !== 'draft') throw new Refusal('news.refusals.noLongerDraft');
    if (stored && stored.authorId !== authorId) throw new Refusal('news.refusals.notYours');
    if (!content) return void (stored && tx.delete(ref));
    tx.set(ref, {
      ...content,
      confirmBy: stamp(content.confirmBy),
      publishAt: stamp(content.publishAt),
      status: 'draft',
      authorId,
      updatedAt: serverTimestamp(),
    });
  });
