import { expect, test } from 'vitest';

import { fileName } from './file';
import { fileIdOf, fileUrlsIn } from './url';
import { wasPlayed } from './video';

test('only our own file URLs have an id', () => {
  expect(fileIdOf('/files/a-1')).toBe('a-1');
  const others = [
    'https://example.com/files/a',
    '//example.com/files/a',
    '/files/../command',
    '/files/a/b',
    '/files/a\n',
  ];
  expect(others.filter(fileIdOf)).toEqual([]);
  expect(fileUrlsIn('![Oven](/files/a) ![](/files/b "Door") ![Again](/files/a)')).toEqual([
    '/files/a',
    '/files/b',
  ]);
});

test('a name stays as it is, but for what could make it a path or hide its ending', () => {
  for (const name of ['Rabatt 20%.jpg', 'plan..png', 'Größe Tür #2.jpg', '🥐.pdf']) {
    expect(fileName.parse(name)).toBe(name);
  }
  expect(fileName.parse('../a\r\nb\u202egpj.exe')).toBe('.._a__b_gpj.exe');
});

test.each([
  ['playing', {}, { position: 10.25 }, true],
  ['playing at double speed after a late sample', { rate: 2 }, { at: 2000, position: 14, rate: 2 }, true],
  ['the last moment before a pause', {}, { position: 10.2, playing: false }, true],
  ['the first moment after a pause', { playing: false }, { at: 60_000, position: 10.1 }, true],
  ['a seek forward', {}, { position: 12 }, false],
  ['a seek back', {}, { position: 9 }, false],
  ['a seek during a long pause', { playing: false }, { at: 60_000, position: 40 }, false],
  ['scrubbing slowly while paused', { playing: false }, { position: 10.2, playing: false }, false],
])('whether %s counts as played', (_, before, after, counts) => {
  const sample = { at: 0, position: 10, playing: true, rate: 1 };
  expect(wasPlayed({ ...sample, ...before }, { ...sample, at: 250, ...after })).toBe(counts);
});
