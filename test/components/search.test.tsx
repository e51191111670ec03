import { ALL_STAFF } from '@domain/news/audience';
import { post } from '@domain/news/post';

import { postSource, revisionSource } from '@/api-client/news';
import { accountStorage } from '@/services/account-storage';
import { mirror } from '@/services/mirror';
import { heldPosts } from '@/services/search/post-copy';

import { samplePerson } from './render-app';

test('a device that never searched online finds the whole text of the posts that it keeps', async () => {
  const letter = post.parse({
    id: 'letter',
    title: 'Annual letter',
    body: 'A good year.',
    bodyCut: true,
    imageUrls: [],
    audience: ALL_STAFF,
    audienceKeys: ['member'],
    requiresReceipt: false,
    confirmBy: null,
    status: 'published',
    publishAt: null,
    authorId: 'me',
    revision: 1,
    askedRevision: 1,
    publishedAt: 1,
    updatedAt: 1,
  });
  const body = 'A good year. Sourdough sold best.';
  const wording = { id: 'letter_1', postId: 'letter', asksToConfirm: false, editorId: 'me', createdAt: 1 };
  await accountStorage.open('me');
  await mirror.writeDoc(postSource('letter'), letter);
  await mirror.writeDoc(revisionSource('letter', 1), { ...letter, ...wording, body });

  expect(await heldPosts(samplePerson())).toMatchObject([{ id: 'letter', body }]);
  expect(await heldPosts(samplePerson({ roles: ['guest'] }))).toEqual([]);
});
