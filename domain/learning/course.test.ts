import { expect, test } from 'vitest';

import { versionOf } from './course';
import { BLANK_COURSE, withMoved, withoutOption } from './editing';
import { gapsOf } from './gaps';

const card = (id, front, back) => ({ id, front, back });
const lesson = {
  id: 'l',
  kind: 'cards',
  title: 'Hands',
  cards: [card('a', 'Q', 'A'), card('b', '', ' ')],
  videoUrl: null,
  durationSec: null,
};
const question = { id: 'q', text: 'Which?', options: ['x', 'y', 'z'], correctIdx: [0, 2], lessonId: 'l' };
const course = { ...BLANK_COURSE, title: 'Hygiene', lessons: [lesson], questions: [question] };

test('learners get neither the right answers nor blank cards', () => {
  expect(gapsOf(course)).toEqual([]);
  const { lessons, questions } = versionOf(course, 'c', 1);
  expect(lessons[0].cards).toEqual([card('a', 'Q', 'A')]);
  expect(questions).toEqual([{ id: 'q', text: 'Which?', options: ['x', 'y', 'z'], multiple: true }]);
});

test('every gap is named with its place', () => {
  expect(gapsOf(BLANK_COURSE).map(({ kind }) => kind)).toEqual(['title', 'lessons']);
  const gaps = gapsOf({
    ...course,
    lessons: [
      { ...lesson, cards: [...lesson.cards, card('c', 'Q', '')] },
      { ...lesson, title: ' ', cards: [] },
      { ...lesson, kind: 'video', cards: [] },
    ],
    questions: [
      { ...question, text: '', options: ['x', ''], correctIdx: [2] },
      { ...question, options: ['x', 'y', 'x '], lessonId: 'deleted' },
    ],
  });
  expect(gaps.map(({ kind, number, card: nth }) => [kind, number, nth].join(' ').trim())).toEqual([
    'cardSide 1 3',
    'lessonTitle 2',
    'cards 2',
    'video 3',
    'questionText 1',
    'option 1',
    'correct 1',
    'sameOptions 2',
    'questionLesson 2',
  ]);
});

test('removing an option keeps the same answers right', () => {
  expect(withoutOption(question, 1)).toMatchObject({ options: ['x', 'z'], correctIdx: [0, 1] });
  expect(withoutOption(question, 0)).toMatchObject({ options: ['y', 'z'], correctIdx: [1] });
});

test('a part moves by one place, and stays at either end', () => {
  const order = (id, by) =>
    withMoved([{ id: 'a' }, { id: 'b' }, { id: 'c' }], id, by)
      .map((part) => part.id)
      .join('');
  expect([order('b', -1), order('b', 1), order('a', -1), order('c', 1)]).toEqual([
    'bac',
    'acb',
    'abc',
    'abc',
  ]);
});
