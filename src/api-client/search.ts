import { orderBy, Timestamp, where } from 'firebase/firestore';

import { post } from '@domain/news/post';
import type { Period } from '@domain/search/catch-up';

import { listSource } from './sources';

/** The published posts that were last changed in a period. Editors, who see them all, have no audience keys. */
export const changedPostsSource = (audienceKeys: string[] | null, { from, to }: Period, limit: number) =>
  listSource({
    path: 'news',
    key: ['changed', audienceKeys?.join(), from, to],
    schema: post,
    constraints: [
      where('status', '==', 'published'),
      ...(audienceKeys ? [where('audienceKeys', 'array-contains-any', audienceKeys)] : []),
      ...(from === undefined ? [] : [where('updatedAt', '>=', Timestamp.fromMillis(from))]),
      ...(to === undefined ? [] : [where('updatedAt', '<', Timestamp.fromMillis(to + 1))]),
      orderBy('updatedAt', 'desc'),
    ],
    limit,
  });
