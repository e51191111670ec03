import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { TITLE_MAX } from '@domain/common/fields';
import { DESCRIPTION_MAX, LESSONS_MAX, QUESTIONS_MAX } from '@domain/learning/course';
import { CARD_HISTORY_MAX } from '@domain/learning/progress';

import { publishCourse } from '../../dev/courses';
import { hygiene } from '../../dev/sample/course-texts';
import { EDITORS, passes, rulesProject, STAFF } from '../support/rules';

const { backend, as, seed, whoCan, letThrough } = rulesProject();

const many = (length) => Array.from({ length }, (_, index) => `x${index}`);
const readers = (path) => whoCan((db) => getDoc(doc(db, path)));
const listers = (path, ...filters) => whoCan((db) => getDocs(query(collection(db, path), ...filters)));

describe('courses', () => {
  const draft = {
    ...hygiene,
    ownerId: 'editor',
    published: false,
    version: 0,
    revision: 'r1',
    publishedRevision: null,
    updatedAt: serverTimestamp(),
  };
  const misses = {
    published: { published: true },
    version: { version: 1 },
    publishedRevision: { publishedRevision: 'r1' },
    publishedLessonIds: { publishedLessonIds: [] },
    publishedTitle: { publishedTitle: 'Other' },
    publishedVideoUrls: { publishedVideoUrls: ['/files/film'] },
    owner: { ownerId: 'coEditor' },
    title: { title: 'x'.repeat(TITLE_MAX + 1) },
    description: { description: 'x'.repeat(DESCRIPTION_MAX + 1) },
    lessons: { lessons: many(LESSONS_MAX + 1) },
    questions: { questions: many(QUESTIONS_MAX + 1) },
    passMark: { passMark: 101 },
    negative: { passMark: -1 },
    fraction: { passMark: 79.5 },
    lessonsAsText: { lessons: 'x' },
    questionsAsText: { questions: 'x' },
    revision: { revision: 'a b' },
    time: { updatedAt: new Date(0) },
  };

  test('staff read the published version; drafts, answer keys and unpublished courses are closed to them', async () => {
    const editor = { id: 'editor', roles: ['editor'] };
    await publishCourse(backend, editor, 'live', hygiene);
    expect(await readers('courseVersions/live_1')).toEqual(STAFF);
    for (const path of ['courses/live', 'answerKeys/live_1']) {
      expect(await readers(path)).toEqual(EDITORS);
      expect(await listers(path.split('/')[0])).toEqual(EDITORS);
    }
    await backend.call(editor, 'learning.unpublish', { courseId: 'live' });
    expect((await getDocs(collection(as('member'), 'courseVersions'))).size).toBe(0);
    expect(await whoCan((db) => deleteDoc(doc(db, 'courses/live')))).toEqual([]);
  });

  test('editors create their own drafts, and only the owner changes or deletes one', async () => {
    expect(
      await whoCan((db, id) => setDoc(doc(db, 'courses', `by-${id}`), { ...draft, ownerId: id })),
    ).toEqual(EDITORS);
    const fullest = {
      title: 'x'.repeat(TITLE_MAX),
      description: 'x'.repeat(DESCRIPTION_MAX),
      lessons: many(LESSONS_MAX),
      questions: many(QUESTIONS_MAX),
      updatedAt: serverTimestamp(),
    };
    expect(await whoCan((db) => updateDoc(doc(db, 'courses/by-editor'), fullest))).toEqual(['editor']);
    for (const path of ['courses/new', 'courses/by-editor']) {
      expect(
        await letThrough(misses, (miss) => setDoc(doc(as('editor'), path), { ...draft, ...miss })),
      ).toEqual([]);
    }
    expect(await passes(setDoc(doc(as('editor'), 'courses/a b'), draft))).toBe(false);
    expect(await whoCan((db) => deleteDoc(doc(db, 'courses/by-editor')))).toEqual(['editor']);
  });
});

describe('a learner’s records', () => {
  const lesson = { userId: 'member', courseId: 'c', lessonId: 'l', updatedAt: serverTimestamp() };
  const progress = { ...lesson, completed: true, watchedPct: 2, knownCardIds: ['x0'], played: [1, 2] };
  const review = { stability: 2.3, difficulty: 2, reviewedAt: 1000, dueAt: 9000, attempts: 0 };
  const reviews = { ...lesson, cards: { a: review }, lastCardId: 'a' };

  test.each([
    ['progress', progress],
    ['reviews', reviews],
  ])('staff write their own %s, and delete none', async (path, record) => {
    const toldOfNone = await readers(`${path}/c_l_member`);
    expect(toldOfNone.filter((id) => !EDITORS.includes(id))).toEqual(['member']);
    expect(await whoCan((db) => setDoc(doc(db, path, 'c_l_member'), record))).toEqual(['member']);
    expect(
      await whoCan((db, userId) =>
        setDoc(doc(db, path, `d_l_${userId}`), { ...record, courseId: 'd', userId }),
      ),
    ).toEqual(STAFF);
    expect(await whoCan((db) => deleteDoc(doc(db, path, 'c_l_member')))).toEqual([]);
    const oddIds = { course: ['a b', 'l'], lesson: ['c', 'l_m'], lessonAsNumber: ['c', 1] };
    expect(
      await letThrough(oddIds, ([courseId, lessonId]) =>
        setDoc(doc(as('member'), path, `${courseId}_${lessonId}_member`), { ...record, courseId, lessonId }),
      ),
    ).toEqual([]);
    await seed(`${path}/f_l_member`, { ...record, userId: 'colleague', cards: {}, updatedAt: new Date() });
    expect(await passes(setDoc(doc(as('member'), path, 'f_l_member'), { ...record, courseId: 'f' }))).toBe(
      false,
    );
  });

  test('progress only rises', async () => {
    const write = (change) =>
      setDoc(doc(as('member'), 'progress/e_l_member'), { ...progress, courseId: 'e', ...change });
    await write({});
    const misses = {
      reopened: { completed: false },
      lower: { watchedPct: 1 },
      forgotten: { knownCardIds: ['x1'] },
      unplayed: { played: [1] },
      beyond: { watchedPct: 101 },
      tooManyCards: { knownCardIds: many(CARD_HISTORY_MAX + 1) },
      tooManyStretches: { played: [...Array(101).keys()] },
      completedAsText: { completed: 'yes' },
      fraction: { watchedPct: 2.5 },
      negative: { watchedPct: -1 },
      cardsAsText: { knownCardIds: 'x0' },
      playedAsText: { played: '1' },
      otherLesson: { lessonId: 'm' },
      otherPerson: { userId: 'colleague' },
      score: { bestScore: 100 },
      time: { updatedAt: new Date(0) },
    };
    expect(
      await letThrough(
        { ...misses, higher: { watchedPct: 100, knownCardIds: many(CARD_HISTORY_MAX) } },
        write,
      ),
    ).toEqual(['higher']);
  });

  test('the latest review of a card wins', async () => {
    const write = (cards, lastCardId = 'a') =>
      setDoc(
        doc(as('member'), 'reviews/e_l_member'),
        { ...reviews, courseId: 'e', cards, lastCardId },
        { merge: true },
      );
    await write({ a: review });
    const later = { ...review, reviewedAt: 1001 };
    const misses = {
      earlier: { a: { ...review, reviewedAt: 999 } },
      unnamedCard: { a: later, b: later },
      ...Object.fromEntries(Object.keys(review).map((key) => [key, { a: { ...later, [key]: 'text' } }])),
      tooManyCards: { a: later, ...Object.fromEntries(many(CARD_HISTORY_MAX).map((id) => [id, 0])) },
      extra: { a: { ...later, note: 'x' } },
    };
    expect(await passes(write({ 'a b': later }, 'a b'))).toBe(false);
    expect(await letThrough({ ...misses, later: { a: later } }, write)).toEqual(['later']);
  });

  test.each([
    ['progress', [...EDITORS, 'member']],
    ['attempts', [...EDITORS, 'member']],
    ['courseStandings', [...EDITORS, 'member']],
    ['reviews', ['member']],
  ])('%s is read by %j', async (path, allowed) => {
    await seed(`${path}/held`, { userId: 'member' });
    expect(await readers(`${path}/held`)).toEqual(allowed);
    expect(await listers(path, where('userId', '==', 'member'))).toEqual(allowed);
  });
});

test.each(['attempts', 'courseStandings', 'courseVersions', 'answerKeys'])(
  'only the server writes %s',
  async (path) => {
    expect(
      await whoCan((db, userId) =>
        setDoc(doc(db, path, `c_${userId}`), { userId, courseId: 'c', scorePct: 100, passed: true }),
      ),
    ).toEqual([]);
  },
);
