import { expect, test, vi } from 'vitest';

import { hundredthsPlayed, mergeProgress, NOTHING_YET } from '@domain/learning/progress';

import { saveCourseDraft, saveProgress, saveReview } from '@/api-client/learning';

import { hygiene } from '../../dev/sample/course-texts';
import { rulesProject } from '../support/rules';

// The app's own writes, against the real rules.
const { backend, as } = rulesProject();
vi.mock('@/api-client/firebase', () => ({ db: () => as('editor') }));

const lesson = (lessonId) => ({ userId: 'editor', courseId: 'c', lessonId });
const stored = async (path, lessonId) => (await backend.db.doc(`${path}/c_${lessonId}_editor`).get()).data();

test('two sittings complete a video at 90%, and neither a resend nor an old 40% writes anything', async () => {
  const watch = (from, to) => {
    const gain = { ...NOTHING_YET, played: hundredthsPlayed(from, to, 200) };
    return saveProgress(lesson('film'), mergeProgress(NOTHING_YET, gain), []);
  };
  await watch(0, 100);
  await watch(100, 180);
  const done = await stored('progress', 'film');
  expect(done).toMatchObject({ completed: true, watchedPct: 90 });
  await watch(100, 180);
  await watch(0, 80);
  expect(await stored('progress', 'film')).toEqual(done);
});

test('devices that sync at the same moment are not refused, and complete a deck together', async () => {
  const know = (id) => saveProgress(lesson('deck'), { ...NOTHING_YET, knownCardIds: [id] }, ['a', 'b', 'c']);
  await know('a');
  await Promise.all([know('b'), know('c')]);
  expect(await stored('progress', 'deck')).toMatchObject({ completed: true });
});

test('a resent or older review is not refused, and changes nothing', async () => {
  const review = { stability: 2, difficulty: 2, reviewedAt: 1000, dueAt: 9000, attempts: 0 };
  for (const reviewedAt of [1000, 1000, 999])
    await saveReview(lesson('deck'), 'a', { ...review, reviewedAt });
  expect((await stored('reviews', 'deck')).cards).toEqual({ a: review });
});

test('a resent draft is saved, and one that a colleague took over says so', async () => {
  const save = () => saveCourseDraft('c', hygiene, { ownerId: 'editor', revision: 'r1', buildsOn: ['r1'] });
  await save();
  await save();
  await backend.db.doc('courses/c').update({ ownerId: 'coEditor' });
  await expect(save()).rejects.toMatchObject({ key: 'learning.refusals.notOwner' });
});
