import { expect, test } from 'vitest';

import { toCsv, unescapeCell } from './csv';

test('uses the separator that Excel expects in each language', () => {
  const rows = [['Müller, Jörg', 'a;b', -3, null]];
  expect(toCsv(rows, 'en')).toBe('\uFEFF"Müller, Jörg",a;b,-3,\r\n');
  expect(toCsv(rows, 'de')).toBe('\uFEFFMüller, Jörg;"a;b";-3;\r\n');
});

test.each(['=1+1', '+49 30', '-x', '@SUM(A1)', '=A1\nsecond line', "'=quoted"])('%j stays text', (text) => {
  expect(toCsv([[text]], 'en')).toBe(`\uFEFF"'${text}"\r\n`);
  expect(unescapeCell(`'${text}`)).toBe(text);
});

test('an apostrophe that belongs to a name is kept', () => {
  expect(unescapeCell("'t Hart")).toBe("'t Hart");
});
