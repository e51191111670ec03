import { doc, orderBy, runTransaction, serverTimestamp, setDoc, Timestamp, where } from 'firebase/firestore';

import { audienceKeysOf } from '@domain/news/audience';
import type { PostContent } from '@domain/news/content';
import { post, type PostStatus } from '@domain/news/post';
import { readId, receipt } from '@domain/news/receipt';
import { requiredRead } from '@domain/news/required-read';
import { postRevision, revisionId } from '@domain/news/revision';
import { hasAccess } from '@domain/people/roles';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import { db } from './firebase';
import { docSource, listSource } from './sources';

export const postSource = (postId: string) => docSource('news', postId, post);

export const revisionSource = (postId: string, revision: number) =>
  docSource('newsRevisions', revisionId(postId, revision), postRevision);

export const receiptSource = (postId: string, userId: string) =>
  docSource('receipts', readId(postId, userId), receipt);

/** The published posts that reach a person, newest first. Editors get them all. */
export function feedSource(reader: User, limit: number) {
  const keys = hasAccess(reader.roles, 'editor') ? [] : audienceKeysOf(reader);
  return listSource({
    path: 'news',
    key: ['feed', ...keys],
    schema: post,
    constraints: [
      where('status', '==', 'published'),
      ...(keys.length > 0 ? [where('audienceKeys', 'array-contains-any', keys)] : []),
      orderBy('publishedAt', 'desc'),
    ],
    limit,
  });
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

const stamp = (time: number | null) => (time === null ? null : Timestamp.fromMillis(time));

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
