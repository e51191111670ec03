import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { splitSections } from '../markdown/sections';
import { excerptOf, markTerms } from './excerpt';
import { SEARCH_KINDS } from './hit';
import { SearchIndex } from './search-index';

const record = (title, body, kind = 'manual') => ({
  kind,
  recordId: title,
  title,
  sections: splitSections(body),
});

function indexOf(bodies) {
  const index = new SearchIndex();
  for (const [title, body] of Object.entries(bodies)) Array.from(index.add(record(title, body)));
  return index;
}

const titles = (index, query, options = {}) =>
  index.search(query, { kinds: SEARCH_KINDS, ...options }).map((hit) => hit.record.title);

describe('spelling', () => {
  const index = indexOf({
    'Café Öffnung': 'Zuerst das Licht.',
    Kühlraum: 'Die Kühlraum\u00adreinigung ist am Montag. Olivenöl steht links.',
    Lieferung: 'Der truck hält in der Hauptstraße. Groesse 4711 passt.',
    Kasse: 'Das Wechselgeld.',
    Geschirr: 'Jede Tasse mit cream.',
  });

  test.each([
    ...['café', 'cafe', 'ÖFFNUNG', 'o\u0308ffnung', 'oeffnung', 'offnung', 'öff'].map((q) => [
      q,
      'Café Öffnung',
    ]),
    ...['reinigung', 'raumrein', 'kuehlraumreinigung', 'öl'].map((q) => [q, 'Kühlraum']),
    ...['strasse', 'STRAẞE', 'größe', '4711'].map((q) => [q, 'Lieferung']),
    ...['montak', 'motag', 'monntag', 'mnotag', 'xontag', 'reinigugn', 'reinigunk'].map((q) => [
      q,
      'Kühlraum',
    ]),
    ['craem', 'Geschirr'],
    ['kasse', 'Kasse'],
    ['Wann ist die Reinigung?', 'Kühlraum'],
  ])('%s finds only %s', (query, title) => expect(titles(index, query)).toEqual([title]));

  test.each(['', '  ', '?*(', 'true', '4712', 'mnotak', 'licht montag'])('"%s" finds nothing', (query) =>
    expect(titles(index, query)).toEqual([]),
  );

  test('any text at all can be searched for, and finds the record that holds it', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 30 }), (text) => {
        const own = new SearchIndex();
        Array.from(own.add(record(`Sample ${text}`, '')));
        expect(titles(own, `Sample ${text}`)).toHaveLength(1);
      }),
      { seed: 1 },
    );
  });

  test('a word that names a property of every object is a word like any other', () => {
    expect(titles(indexOf({ Site: 'Ask the constructor.' }), 'constructor')).toEqual(['Site']);
  });
});

test('a title ranks above a heading, a heading above the text, and a whole word above a part', () => {
  const index = indexOf({
    Part: 'Wipe the ovenproof dish.',
    Text: 'Wipe the oven daily.',
    Heading: '# Oven\nWipe the door daily.',
    Oven: 'Wipe the door daily.',
  });
  expect(titles(index, 'oven')).toEqual(['Oven', 'Heading', 'Text', 'Part']);
});

test('every word that has the typed part is found, the closest first', () => {
  const index = indexOf({ Plan: 'Bodenreinigung, Reinigungsplan, Ofenreinigung, Reinigung' });
  expect(index.search('reinigung', { kinds: SEARCH_KINDS })[0].found).toEqual([
    ['reinigung', 'reinigungsplan', 'ofenreinigung', 'bodenreinigung'],
  ]);
});

test('words far apart in a long record are found together', () => {
  const index = indexOf({ Long: `sourdough ${'filling '.repeat(9000)} pretzel`, Short: 'sourdough' });
  expect(titles(index, 'pretzel sourdough')).toEqual(['Long']);
});

test('a replaced or removed record is no longer found, also while it is being added', () => {
  const index = indexOf({ Till: 'Count the float.' });
  Array.from(index.add(record('Till', 'Lock the safe.')));
  expect([titles(index, 'float'), titles(index, 'safe')]).toEqual([[], ['Till']]);

  const steps = index.add(record('Till', 'Print the receipt.'));
  steps.next();
  index.remove('manual/Till');
  Array.from(steps);
  expect([titles(index, 'safe'), titles(index, 'receipt')]).toEqual([[], []]);
});

test('only the wanted kinds are found, and a typo in another kind does not hide them', () => {
  const index = indexOf({ Hygiene: 'Wash.' });
  Array.from(index.add(record('Hygeine week', 'Soon.', 'post')));
  expect(titles(index, 'hygeine', { kinds: ['manual'] })).toEqual(['Hygiene']);
});

test('a loose search takes a sentence, and prefers the record with most of it', () => {
  const index = indexOf({
    Coffee: 'Descale the espresso machine.',
    Dishes: 'Load the machine.',
    Door: 'It is not locked.',
  });
  expect(titles(index, 'The espresso machine is not heating', { loose: true })).toEqual(['Coffee', 'Dishes']);
});

test('an excerpt comes from the section with most of the words, and marks them as they were written', () => {
  const body = `# Theke\nDie Reinigung.\n# Keller\nErst lüften.\n\n${'Lang und breit. '.repeat(20)}Die Kühlraumreinigung ist am MONTAG. ${'Und so fort. '.repeat(20)}`;
  const [hit] = indexOf({ Plan: body }).search('reinigung montag', { kinds: SEARCH_KINDS });
  const { section, text } = excerptOf(hit);
  expect(section.anchor).toBe('keller');
  expect(text).toMatch(/^… .{100,175} …$/);
  const marked = markTerms(text, new Set(hit.found.flat())).filter((run) => run.marked);
  expect(marked.map((run) => run.text)).toEqual(['Kühlraumreinigung', 'MONTAG']);
});
