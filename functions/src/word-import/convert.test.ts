import { randomBytes } from 'node:crypto';

import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';

import * as word from '../../../test/support/docx';
import { convert } from './convert';

import { BODY_MAX } from '@domain/common/fields';
import { MB } from '@domain/files/scope';
import { plainText } from '@domain/markdown/text';
import { IMPORT_LIMITS } from '@domain/word-import/import';

const { bullet, cell, docx, heading, paragraph, picture, run, step, style, styled, table } = word;

async function read(file, { split = false, name = typeof file === 'string' ? 'a.md' : 'a.docx' } = {}) {
  const { chapters, findings } = await convert(Buffer.from(file), name, { split, name: 'Manual' });
  const lost = Object.fromEntries(findings.losses.map(({ kind, count }) => [kind, count]));
  return { chapters, body: chapters[0].body, lost, images: findings.images };
}

describe('a Word document', () => {
  test('keeps headings in any language and template, emphasis, lists, links and images', async () => {
    const styles = [
      style('Titre2', 'Titre 2', '<w:pPr><w:outlineLvl w:val="1"/></w:pPr>'),
      style('Firma', 'Firma Abschnitt', '<w:basedOn w:val="berschrift3"/>'),
      style('Gross', 'Groß', '<w:basedOn w:val="berschrift1"/><w:pPr><w:outlineLvl w:val="9"/></w:pPr>'),
    ];
    const blocks = [
      heading(1, 'Öffnung'),
      styled('Titre2', 'Hygiène'),
      styled('Firma', 'Kasse'),
      styled('Gross', 'Not a heading'),
      paragraph(run('Note:', '<w:b/>') + run('read ') + word.link('the rules') + run(' twice', '<w:i/>')),
      bullet('Flour'),
      bullet('Rye', 1),
      paragraph(picture(0, 'An oven&#10;door') + picture(0)),
    ];
    const { body, lost, images } = await read(docx(blocks, { styles, images: [strToU8('bytes')] }));
    expect(body.split('\n\n')).toEqual([
      '# Öffnung',
      '## Hygiène',
      '### Kasse',
      'Not a heading',
      `**Note:** read [the rules](${word.LINKED}) *twice*`,
      '- Flour\n  - Rye',
      '![An oven door](imported-image:0)![](imported-image:0)',
    ]);
    expect([lost, images]).toEqual([{}, [strToU8('bytes')]]);
  });

  test('goes on counting its steps after an interruption', async () => {
    const { body } = await read(
      docx([step('Mix'), step('Gently', 1), step('Knead'), paragraph('Wait.'), step('Bake')]),
    );
    expect(body).toBe('1. Mix\n   1. Gently\n2. Knead\n\nWait.\n\n3. Bake');
  });

  test('shows the numbers that Word shows, in headings, tables and text boxes too', async () => {
    const level = (depth, format, text, start = 1) =>
      `<w:lvl w:ilvl="${depth}"><w:start w:val="${start}"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${text}"/></w:lvl>`;
    const definition = (id, levels) => `<w:abstractNum w:abstractNumId="${id}">${levels}</w:abstractNum>`;
    const list = (id, of, more = '') =>
      `<w:num w:numId="${id}"><w:abstractNumId w:val="${of}"/>${more}</w:num>`;
    const inList = (id, depth) => `<w:numPr><w:ilvl w:val="${depth}"/><w:numId w:val="${id}"/></w:numPr>`;
    const numbering = [
      definition(0, level(0, 'decimal', '%1', 3) + level(1, 'decimal', '%1.%2')),
      definition(1, level(0, 'decimal', '%1.')),
      definition(2, level(0, 'upperRoman', 'Annex %1:', 49) + level(1, 'lowerLetter', '%2)')),
      list(1, 0) + list(2, 1) + list(4, 2),
      list(3, 1, '<w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride>'),
    ].join('');
    const styles = [0, 1].map((depth) =>
      style(
        `K${depth}`,
        `Kapitel ${depth}`,
        `<w:pPr>${inList(1, depth)}<w:outlineLvl w:val="${depth}"/></w:pPr>`,
      ),
    );
    const box = `<w:pict><w:txbxContent>${step('Dry')}</w:txbxContent></w:pict>`;
    const blocks = [
      styled('K0', 'Opening') + styled('K1', 'Door') + styled('K1', 'Till'),
      table([
        ['No.', 'Check'],
        [step(''), 'Float'],
        [step(''), 'Paper'],
      ]),
      styled('K0', 'Cleaning') + styled('K1', 'Floor'),
      paragraph('Sweep', inList(3, 0)) + step('Mop'),
      paragraph(
        `${run('Then:')}<w:r><mc:AlternateContent xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006"><mc:Choice Requires="wps">${box}</mc:Choice><mc:Fallback>${box}</mc:Fallback></mc:AlternateContent></w:r>`,
      ),
      paragraph('Forms', `<w:pStyle w:val="K0"/>${inList(4, 0)}`),
      paragraph('Rota', `<w:pStyle w:val="K1"/>${inList(4, 1)}`),
    ];
    const file = docx(blocks, { styles, parts: { numbering: ['numbering', numbering] } });
    const { chapters, lost } = await read(file, { split: true });
    expect(chapters.map(({ title, body }) => [title, ...body.replace(/ +/g, ' ').split('\n\n')])).toEqual([
      [
        '3 Opening',
        '## 3.1 Door',
        '## 3.2 Till',
        '| No. | Check |\n| --- | --- |\n| 1. | Float |\n| 2. | Paper |',
      ],
      ['4 Cleaning', '## 4.1 Floor', '1. Sweep\n2. Mop', 'Then:', '3. Dry'],
      ['Annex XLIX: Forms', '## a) Rota'],
    ]);
    expect(lost).toEqual({});
  });

  test('keeps each value of a table under its own heading', async () => {
    const { body, lost } = await read(
      docx([
        table([
          ['Room', cell('Limits', '<w:gridSpan w:val="2"/>')],
          [cell('Cold store', '<w:vMerge w:val="restart"/>'), 'Milk | cream', '4 °C'],
          [cell('', '<w:vMerge/>'), bullet('Fish') + bullet('Meat'), '2 °C'],
        ]),
        table([[paragraph('A box') + bullet('with a list')]]),
      ]),
    );
    expect(body.replace(/ +/g, ' ').split('\n')).toEqual([
      '| Room | Limits | |',
      '| --- | --- | --- |',
      '| Cold store | Milk \\| cream | 4 °C |',
      '| Cold store | • Fish&#10;• Meat | 2 °C |',
      ...['', 'A box', '', '- with a list'],
    ]);
    expect(plainText(body)).toContain('• Fish\n• Meat');
    expect(lost).toEqual({ tableLayout: 1 });
  });

  test('reads the same afterwards, whatever Markdown would make of its signs', async () => {
    const lines = [
      '# 1 seller',
      '2 * 3 * 4_5',
      '1. Mai',
      '2) Juni',
      '- 5 °C',
      'a <b> [c](d) `e` ~~f~~ &amp; \\',
    ];
    const raised = paragraph(run('10') + run('3', '<w:vertAlign w:val="superscript"/>'));
    const field = paragraph(`${run('Figure ')}<w:fldSimple w:instr="SEQ">${run('7')}</w:fldSimple>`);
    const { body } = await read(docx([...lines.map((line) => paragraph(line)), raised, field]));
    expect(plainText(body).split('\n')).toEqual([...lines, '10³', 'Figure 7']);
  });

  test('is split by top-level heading, and lists what was not carried over', async () => {
    const blocks = [
      paragraph('For all branches'),
      styled('Verzeichnis1', 'Opening 3'),
      heading(1, 'Opening'),
      paragraph(
        `${run('Unlock')}<w:r><w:footnoteReference w:id="1"/><w:commentReference w:id="0"/></w:r>${run(' code 4711', '<w:vanish/>')}`,
      ),
      heading(2, 'Till'),
      paragraph(
        `<w:del w:id="1">${run('100')}</w:del><w:ins w:id="2">${run('150')}</w:ins><m:oMath/>${word.drawing('chart')}`.replace(
          '<m:oMath/>',
          '<m:oMath></m:oMath>',
        ),
      ),
      heading(1, 'To do'),
      heading(1, 'Closing'),
      paragraph(`<w:hyperlink w:anchor="_Ref1">${run('See Opening')}</w:hyperlink>`),
    ];
    const parts = {
      footnotes: ['footnotes', `<w:footnote w:id="1">${paragraph(' Both doors.')}</w:footnote>`],
      header1: ['hdr', paragraph('Confidential')],
    };
    const file = docx(blocks, { parts, styles: [style('Verzeichnis1', 'toc 1')] });
    const { chapters, lost } = await read(file, { split: true });
    expect(chapters).toEqual([
      { title: 'Manual', body: 'For all branches' },
      { title: 'Opening', body: 'Unlock (Both doors.)\n\n## Till\n\n150' },
      { title: 'Closing', body: 'See Opening' },
    ]);
    expect(lost).toEqual({
      comments: 1,
      contents: 1,
      drawings: 1,
      emptyChapters: 1,
      equations: 1,
      footnotes: 1,
      headers: 1,
      hiddenText: 1,
      links: 1,
      trackedChanges: 2,
    });
  });
});

describe('a Markdown file', () => {
  const text = '# Größe\n\nDie Tür kostet 5 € – „günstig“.';

  test.each([
    ['UTF-8 with a mark', iconv.encode(text, 'utf8', { addBOM: true })],
    ['UTF-16', iconv.encode(text, 'utf16le', { addBOM: true })],
    ['Windows-1252 with its line ends', iconv.encode(text.replaceAll('\n', '\r\n'), 'win1252')],
  ])('reads the same in %s', async (_, bytes) => {
    expect((await read(bytes, { name: 'A.MD' })).body).toBe(text);
  });

  test('is split below its title, with code left alone and only its own images kept', async () => {
    const code = '```\n## Not a chapter ![x](x.png)\n```';
    const file = [
      '---\ntitle: Manual\n---\n# Operations',
      `## One\n\n${code}\n\n[Rules][r] ![Oven][i]`,
      '## Two\n\n![Plan](img/plan(1).png) ![Map](https://example.com/map.png)<br>',
      '[r]: https://example.com/rules\n[i]: <data:image/png;base64,AQID>',
    ].join('\n\n');
    const { chapters, lost, images } = await read(file, { split: true });
    expect(chapters.map(({ title }) => title)).toEqual(['One', 'Two']);
    expect(chapters[0].body).toContain(`${code}\n\n[Rules][r] ![Oven](imported-image:0)`);
    expect(plainText(chapters[0].body, { withAddresses: true })).toContain(
      'Rules (https://example.com/rules)',
    );
    expect(chapters[1].body).toContain('Plan [Map](<https://example.com/map.png>)');
    expect([lost, images]).toEqual([
      { frontMatter: 1, images: 2, html: 1, emptyChapters: 1 },
      [Buffer.from([1, 2, 3])],
    ]);
  });
});

describe('a file that cannot be imported is refused with the cause', () => {
  const compound = (stream) =>
    Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.from(stream, 'utf16le')]);
  const zipped = (path, bytes) => Buffer.from(zipSync({ [path]: bytes }, { level: 1 }));
  const claiming = (bytes, size) => {
    bytes.writeUInt32LE(size, 22);
    bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
    return bytes;
  };
  const long = 'word '.repeat(BODY_MAX / 4);

  test.each([
    ['wrongType', () => read('%PDF-1.7', { name: 'a.docx' })],
    ['wrongType', () => read(zipSync({ 'xl/workbook.xml': strToU8('<a/>') }))],
    ['wrongType', () => read(Buffer.from([137, 80, 78, 71, 0, 0, 0, 13, 1, 2]), { name: 'a.md' })],
    ['oldWord', () => read(compound('WordDocument'))],
    ['encrypted', () => read(compound('EncryptedPackage'))],
    ['damaged', () => read(docx([paragraph('Cut off')]).subarray(0, 900))],
    ['damaged', () => read(docx(['<w:p><w:r></w:p>']))],
    ['empty', () => read(docx([paragraph(' ')]))],
    ['noHeadings', () => read('Only text', { split: true })],
    ['tooLongForOne', () => read(long)],
    ['chapterTooLong', () => read(`# Long\n\n${long}`, { split: true })],
    ['tooManyChapters', () => read('# A\nb\n'.repeat(IMPORT_LIMITS.chapters + 1), { split: true })],
    [
      'tooLargeUnzipped',
      () =>
        read(
          claiming(zipped('word/media/a.png', randomBytes(MB / 4)), IMPORT_LIMITS.unzippedMegabytes * MB + 1),
        ),
    ],
    [
      'tooMuchText',
      () =>
        read(
          claiming(zipped('word/document.xml', new Uint8Array(IMPORT_LIMITS.textMegabytes * MB + 1)), 100),
        ),
    ],
  ])('%s', async (cause, attempt) => {
    await expect(attempt()).rejects.toMatchObject({ key: `wordImport.refusals.${cause}` });
  });
});
