import { expect, test } from 'vitest';

import { CARD_TEXT_MAX } from './course';
import { readPastedCards } from './pasted-cards';

const sides = (text) => readPastedCards(text, 200).cards.map(({ front, back }) => [front, back]);

test.each([
  ['Windows line ends', 'Tür\t7 °C\r\nMilk, hot\t=60\r\n'],
  ['old Mac line ends', 'Tür\t7 °C\rMilk, hot\t=60'],
  ['a heading row', 'Frage\tAntwort\nTür\t7 °C\nMilk, hot\t=60'],
  ['the answers first', 'Answer\tQuestion\n7 °C\tTür\n=60\tMilk, hot'],
  ['every cell quoted', '"Tür"\t"7 °C"\n"Milk, hot"\t"=60"'],
  ['empty rows and columns', '\t\t\n\tTür\t7 °C\t\n\n\t Milk, hot \t=60\t'],
])('reads a copy with %s', (_, text) => {
  expect(sides(text)).toEqual([
    ['Tür', '7 °C'],
    ['Milk, hot', '=60'],
  ]);
});

test('a cell keeps its line breaks and its own quotation marks', () => {
  expect(sides('"What is ""MHD""?"\tA date')).toEqual([['What is "MHD"?', 'A date']]);
  expect(sides('Steps\t"Wipe\nSay ""done"""\nTray\t12" wide')).toEqual([
    ['Steps', 'Wipe\nSay "done"'],
    ['Tray', '12" wide'],
  ]);
  expect(sides('"Best before" means?\tQuality\nGreeting\t"Moin"')).toEqual([
    ['"Best before" means?', 'Quality'],
    ['Greeting', '"Moin"'],
  ]);
});

test.each([
  ['a\tb\nlonely', { kind: 'columns', row: 2, start: 'lonely' }],
  ['1\ta\tb', { kind: 'columns', row: 1 }],
  [`a\t${'x'.repeat(CARD_TEXT_MAX + 1)}`, { kind: 'tooLong', row: 1 }],
  ['a\tb\n'.repeat(3), { kind: 'tooMany' }],
])('names what is wrong instead of guessing (%#)', (text, problem) => {
  expect(readPastedCards(text, 2)).toMatchObject({ problem });
});
