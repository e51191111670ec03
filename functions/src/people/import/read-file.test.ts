import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, onTestFinished, test } from 'vitest';

import { IMPORT_BYTES_MAX, IMPORT_ROWS_MAX } from '@domain/people/import/records';

import { workbook } from '../../../../test/support/workbook';
import { readPeopleFile } from './read-file';

const read = (content) => readPeopleFile(Buffer.from(content));
const faults = async (content) => (await read(content)).problems.map(({ row, cause }) => `${row} ${cause}`);

const german = [
  ['Mitarbeiterliste, Stand Januar'],
  [],
  [' NAME', 'Vorname', 'Filiale', 'E-Mail-Adresse *', 'Rolle(n)', 'Sprache', 'Telefon'],
  ['Müller ', 'Jörg', 'Köln  Süd', ' Joerg@Example.com\u00a0', 'Redaktion, Mitglied', 'Deutsch', '1'],
  ['', '', '', '', '', '', ''],
  ['D’Amico-Groß', 'Zoë', '', 'zoe@example.com', '', '', '2'],
];
const csv = (separator) => german.map((row) => row.join(separator)).join('\r\n');

test.each([
  ['UTF-8', Buffer.from(csv(';'))],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${csv(';')}`)],
  ['Windows-1252', iconv.encode(csv(';'), 'windows-1252')],
  ['UTF-16 with tabs', iconv.encode(csv('\t'), 'utf-16le', { addBOM: true })],
  ['xlsx', workbook({ Hinweise: [['Bitte ausfüllen']], Personen: german })],
])('a list from a German Excel reads the same as %s', async (_, file) => {
  expect(await read(file)).toMatchObject({
    people: [
      {
        row: 4,
        email: 'joerg@example.com',
        displayName: 'Jörg Müller',
        roles: ['member', 'editor'],
        location: 'Köln Süd',
        locale: 'de',
      },
      {
        row: 6,
        email: 'zoe@example.com',
        displayName: 'Zoë D’Amico-Groß',
        roles: [],
        location: null,
        locale: null,
      },
    ],
    problems: [],
    ignoredColumns: ['Telefon'],
  });
});

test.each([
  ['Last name;First name', 'Keller;Mia'],
  ['Name;Surname', 'Mia;Keller'],
  ['Name;Vorname', 'Mia Keller;Mia'],
  ['Full name;First name;Last name', 'Mia Keller;Maria;Keller'],
])('the columns %s give the whole name', async (headings, cells) => {
  expect((await read(`Mail;${headings}\na@example.com;${cells}`)).people[0].displayName).toBe('Mia Keller');
});

test('each fault has its row and cause, and costs no other row', async () => {
  const file = `email,name,roles,location,language
    SHOP1@example.com, "One, Shop",Support Agent,,
    shop1@example.com,Again,,,
    shop2(at)example.com,Two,,,
    ,Nobody,,,
    a@example.com,,,,
    b@example.com,B,boss,,
    c@example.com,C,guest + admin,,
    d@example.com,D,,#N/A,
    e@example.com,E,,,fr
    f@example.com,Last, First,member,North,en
    g@example.com,${'g'.repeat(101)},,,
    h@example.com,"Open,,,`;
  expect((await read(file)).people).toMatchObject([{ displayName: 'One, Shop', roles: ['agent'] }]);
  expect((await faults(file)).join()).toBe(
    '3 repeatedEmail,4 badEmail,5 noEmail,6 noName,7 unknownRole,8 guestAlone,9 cellError,10 unknownLanguage,11 extraCells,12 tooLong,13 openQuote',
  );
});

test.each([
  ['Ayşe Yıldız', 'windows-1254'],
  ['Jörg', 'cp850'],
  ['Paweł', 'windows-1250'],
  ['Ирина', 'windows-1251'],
  ['Łukasz', 'windows-1252'],
  ['MÃ¼ller', 'utf-8'],
  ['\u001b[32mMia', 'utf-8'],
])('%j saved as %s is reported, not garbled', async (name, encoding) => {
  expect(
    await faults(iconv.encode(`E-Mail;Name\na@example.com;${name}\nb@example.com;Plain`, encoding)),
  ).toEqual(['2 garbled']);
});

test.each([
  [
    'windows-1252',
    ['Jörg Müller', 'Björn Süß', 'Sören Kühn', 'Šárka Lebœuf'],
    ['Jörg Müller', 'Björn Süß', 'Šárka Lebœuf'],
  ],
  ['windows-1250', ['Mia Keller', 'Jan Kamiński'], ['Jan Kamiñski']],
  ['macintosh', ['Jörg Müller'], ['Jšrg MŸller']],
  ['utf-8', ['Jan Kamiński', 'Þór Nový'], []],
])('a file in %s shows each letter that had to be assumed', async (encoding, names, namesToCheck) => {
  const file = ['email;name', ...names.map((name, n) => `p${n}@example.com;${name}`)].join('\n');
  expect(await read(iconv.encode(file, encoding))).toMatchObject({ problems: [], namesToCheck });
});

test('a workbook that understates its unpacked size is refused', async () => {
  const file = workbook({
    People: [
      ['email', 'name'],
      ['a@example.com', 'A'.repeat(65 * 2 ** 20)],
    ],
  });
  const lastDirectoryEntry = file.lastIndexOf('PK\x01\x02');
  file.writeUInt32LE(100, lastDirectoryEntry + 24);
  expect(await faults(file)).toEqual(['0 tooManyRows']);
});

test.each(['utf-8', 'windows-1252'])(
  'one umlaut at the end of the longest %s file is read right',
  async (encoding) => {
    const rows = Array.from(
      { length: IMPORT_ROWS_MAX - 1 },
      (_, n) => `the.other${n}@example.com;Andrea Anderson`,
    );
    const file = ['email;name', ...rows, 'z@example.com;Jörg'].join('\n');
    expect((await read(iconv.encode(file, encoding))).people.at(-1)).toMatchObject({
      row: IMPORT_ROWS_MAX + 1,
      displayName: 'Jörg',
    });
  },
);

test('a file that cannot be used says why', async () => {
  expect(await faults(`email;name\n${'a@b.de;A\n'.repeat(IMPORT_ROWS_MAX + 1)}`)).toEqual(['0 tooManyRows']);
  expect(await faults(Buffer.alloc(IMPORT_BYTES_MAX + 1))).toEqual(['0 tooLarge']);
  expect(await faults('a@example.com;No headings')).toEqual(['0 noHeader']);
  expect(await faults(workbook({ North: german }).subarray(0, 600))).toEqual(['0 unreadable']);
  expect(await faults(workbook({ North: german, South: german }))).toEqual(['0 severalSheets']);
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), async (bytes) => void expect(await faults(bytes)).toHaveLength(1)),
    { seed: 1 },
  );
});

test('people:check prints the reading as JSON', () => {
  const folder = mkdtempSync(join(tmpdir(), 'branchline-check-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(
    join(folder, 'people.csv'),
    'email,name,role,location\na@example.com,Änne,Admin,North\nb,B,,',
  );
  const { stdout, status } = spawnSync('npm', [
    'run',
    '-s',
    'people:check',
    '--',
    join(folder, 'people.csv'),
  ]);
  expect(status).toBe(0);
  expect(JSON.parse(stdout.toString())).toEqual({
    people: [{ email: 'a@example.com', displayName: 'Änne', roles: ['admin'], location: 'North' }],
    problems: [{ row: 3, message: '“b” is not an e-mail address.' }],
  });
});
