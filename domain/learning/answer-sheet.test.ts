import { expect, test } from 'vitest';

import { carriedOver, keptSheet, toKeep } from './answer-sheet';

const ask = (id, options, multiple = false) => ({ id, text: id, options: [...options], multiple });
const before = {
  questions: [ask('moved', 'abc', true), ask('reworded', 'ab'), ask('single', 'ab', true), ask('gone', 'ab')],
};
const after = {
  questions: [ask('moved', 'cab', true), ask('reworded', 'xb'), ask('single', 'ab'), ask('new', 'ab')],
};
const sheet = {
  version: 1,
  clientId: 'c',
  answers: { moved: [0, 1], reworded: [0], single: [0, 1], gone: [1] },
};

test('unsent answers follow their options into a new version, and go where those have changed', () => {
  expect(carriedOver(toKeep(sheet, before), after)).toEqual({ moved: [1, 2] });
});

test('a sheet that was kept without its texts still opens', () => {
  expect(keptSheet.parse(sheet)).toMatchObject(sheet);
});
