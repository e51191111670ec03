import { ALL_STAFF } from '@domain/news/audience';
import { post } from '@domain/news/post';

import { postSource } from '@/api-client/news';
import { accountStorage } from '@/services/account-storage';
import { mirror } from '@/services/mirror';
import { noteOpened, OLDER_POSTS } from '@/services/news/held';
import { forgetWithdrawn, keepNewsOffline } from '@/services/news/offline';

import { server } from './fake-server';
import { samplePerson } from './render-app';

const postOfAge = (age, body) =>
  post.parse({
    id: `post${age}`,
    title: 'Sample post',
    body,
    imageUrls: [],
    audience: ALL_STAFF,
    audienceKeys: ['member'],
    requiresReceipt: false,
    confirmBy: null,
    status: 'published',
    publishAt: null,
    authorId: 'editor',
    publishedAt: 1000 - age,
    updatedAt: 1000 - age,
  });

test.each([
  ['short', 10, OLDER_POSTS.count],
  ['long', OLDER_POSTS.characters / 20, 19],
])('of too many %s posts, a device keeps the opened one and the newest', async (_, length, older) => {
  const posts = Array.from({ length: older + 5 }, (_, age) => postOfAge(age, 'x'.repeat(length)));
  server.records = { news: posts };
  await accountStorage.open('me');
  await Promise.all(posts.map((one) => mirror.writeDoc(postSource(one.id), one)));
  await noteOpened(posts.at(-1).id);

  await keepNewsOffline({
    reader: samplePerson(),
    feed: { data: [posts[0]], hasMore: true },
    owed: { data: [], hasMore: false },
    signal: new AbortController().signal,
  });
  const kept = [...posts.slice(0, older), posts.at(-1)];
  expect(new Set(mirror.heldIds('news'))).toEqual(new Set(kept.map(({ id }) => id)));
});

test.each([
  [true, ['post0', 'post2', 'post3']],
  [false, ['post0', 'post2']],
])(
  'a post that has left the first page is forgotten without the server (more pages: %s)',
  async (hasMore, kept) => {
    const posts = [0, 1, 2, 3].map((age) => postOfAge(age, 'x'));
    await accountStorage.open('me');
    await mirror.writeList({ path: 'news', key: 'news?owed' }, posts);
    await forgetWithdrawn({ data: [posts[0], posts[2]], hasMore });
    expect(mirror.heldIds('news')).toEqual(kept);
  },
);
