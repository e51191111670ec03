import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BODY_MAX } from '../common/fields';
import { compareWordings, DIFFERENCE_MAX } from './compare';
import { emphasise, image, link, markLines, table, type Edit } from './edits';
import { linkTarget } from './links';
import { parser } from './parser';
import { splitSections } from './sections';
import { excerpt, imageUrls, plainText } from './text';

describe('text', () => {
  test('drops marks and images, and keeps raw HTML as the text that readers see', () => {
    const body =
      '# Recall\n\n**Stop** [selling](https://a.example) ![x](/f) <b>it</b>\n\n|A|B|\n|-|-|\n|1|2|';
    expect(plainText(body)).toBe('Recall\nStop selling  <b>it</b>\nA · B\n1 · 2');
  });

  test('an excerpt is one line that ends on a whole word or emoji', () => {
    expect(excerpt('## One\n\ntwo three four', 15)).toBe('One two three…');
    expect(excerpt('🥐'.repeat(10), 6)).toBe('🥐🥐…');
  });

  test('lists each image once, and none from code', () => {
    expect(imageUrls('![a](/1) [![b][r]](/x) ![c](/1) `![d](/3)`\n\n[r]: /2')).toEqual(['/1', '/2']);
  });

  test('only web, mail, phone and in-app links lead anywhere', () => {
    const outside = ['https://a.example', 'HTTP://a.example', 'mailto:a@example.com', 'tel:+4930123'];
    expect(outside.map(linkTarget)).toEqual(outside.map(() => 'outside'));
    expect(linkTarget('/manuals/abc?section=top')).toBe('inside');
    const dead = ['javascript:alert(1)', '//a.example', '/\\a.example', 'intent://x', 'file:///x', '#a', ''];
    expect(dead.filter(linkTarget)).toEqual([]);
  });
});

describe('sections', () => {
  test('are cut at real headings, with unique anchors', () => {
    const sections = splitSections(
      'Intro\r\n\r\n# Café *Öffnung*\n```\n# code\n```\n## Step\na\n## Step\n> # quoted\n## Step 2\n# Top',
    );
    expect(sections.map(({ anchor, title, level, text }) => [anchor, title, level, text])).toEqual([
      ['top', '', 0, 'Intro'],
      ['cafe-offnung', 'Café Öffnung', 1, '# code'],
      ['step', 'Step', 2, 'a'],
      ['step_2', 'Step', 2, 'quoted'],
      ['step-2', 'Step 2', 2, ''],
      ['top_2', 'Top', 1, ''],
    ]);
  });

  test('a long body without headings comes in small parts that lose nothing', () => {
    const body = 'A paragraph, short.\n\n'.repeat(BODY_MAX / 21);
    const parts = splitSections(body).flatMap((section) => section.parts);
    expect(parts.join('')).toBe(body);
    expect(Math.max(...parts.map((part) => part.length))).toBeLessThan(3100);
  });

  test('a reference link works in a section that does not define it', () => {
    const [first] = splitSections('# A\n[the plan][p]\n# B\n\n[p]: https://a.example/plan');
    expect(parser.render(first?.parts[0] ?? '')).toContain('<a href="https://a.example/plan">the plan</a>');
  });
});

describe('comparing wordings', () => {
  const shown = (before: string, after: string) =>
    compareWordings(before, after)
      .pieces.map(
        ({ kind, text }) => ({ same: text, added: `[+${text}]`, removed: `[-${text}]`, skipped: '…' })[kind],
      )
      .join('')
      .trim();

  test('shows changed codes and phrases whole, and a changed address', () => {
    expect(shown('Batch **L-2207** is bad.', 'Batch **L-2270** is bad.')).toBe(
      'Batch [-L-2207][+L-2270] is bad.',
    );
    expect(shown('Bitte kühl lagern.', 'Bitte sofort wegwerfen.')).toBe(
      'Bitte [-kühl lagern][+sofort wegwerfen].',
    );
    expect(shown('[Form](/manuals/a)', '[Form](/manuals/b)')).toBe('Form (/manuals/[-a][+b])');
    expect(shown('Same words', '**Same** words')).toBe('');
  });

  test('leaves out long unchanged stretches', () => {
    const filler = 'Nothing new here.\n\n'.repeat(5000);
    expect(shown(`${filler}old\n\n${filler}`, `${filler}new\n\n${filler}`)).toMatch(
      /^…[^…]{30,60}\[-old\]\[\+new\][^…]{30,60}…$/,
    );
  });

  test('two unrelated bodies of the greatest size give a small result that says it is cut', () => {
    const body = (word: string) =>
      Array.from({ length: 30_000 }, (_, index) => word + index)
        .join('\n')
        .slice(0, BODY_MAX);
    const { pieces, cut } = compareWordings(body('a'), body('b'));
    expect(cut).toBe(true);
    expect(pieces.map(({ kind }) => kind)).toEqual(['removed', 'added']);
    expect(pieces.map(({ text }) => text).join('').length).toBeLessThanOrEqual(DIFFERENCE_MAX);
  });

  test('the pieces spell both wordings', () => {
    const text = fc
      .array(fc.constantFrom('a ', 'bb ', 'ü, ', '4,5 ', '🥐', '\n\n'), { maxLength: 40 })
      .map((bits) => bits.join(''));
    fc.assert(
      fc.property(text, text, (before, after) => {
        fc.pre(plainText(before) !== plainText(after));
        const { pieces } = compareWordings(before, after);
        const without = (left: string) =>
          pieces.map(({ kind, text }) => (kind === left ? '' : text)).join('');
        expect([without('added'), without('removed')]).toEqual([
          `${plainText(before)}\n`,
          `${plainText(after)}\n`,
        ]);
      }),
      { seed: 8 },
    );
  });
});

describe('toolbar edits', () => {
  /** ‹ and › stand for the ends of the selection. */
  function applied(edit: Edit, marked: string) {
    const typing = {
      text: marked.replace(/[‹›]/g, ''),
      start: marked.indexOf('‹'),
      end: marked.indexOf('›') - 1,
    };
    const { text, start, end } = edit(typing);
    return `${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`;
  }

  test.each([
    ['a ‹word ›b', 'a **‹word›** b', emphasise('**', 'text')],
    ['a **‹word›** b', 'a ‹word› b', emphasise('**', 'text')],
    ['**‹word›**', '***‹word›***', emphasise('*', 'text')],
    ['‹›', '*‹text›*', emphasise('*', 'text')],
    ['‹- a\n- b›', '‹- **a**\n- **b**›', emphasise('**', 'text')],
    ['x\n# ti‹›tle\ny', 'x\n## title‹›\ny', markLines(() => '## ')],
    ['‹a\n\nb\n›c', '‹1. a\n2. b›\nc', markLines((index) => `${index + 1}. `)],
    ['‹- a\n- b›', '‹a\nb›', markLines(() => '- ')],
    ['‹plan›', '[plan](‹https://›)', link('text')],
    ['‹https://a.example›', '[‹text›](https://a.example)', link('text')],
    ['‹kept›', 'kept\n\n![a\\]b](/f)\n\n‹›', image('a]b', '/f')],
    ['‹›', '| ‹A› |\n| --- |\n|   |\n|   |\n\n', table(['A'])],
  ])('%j becomes %j', (before, after, edit) => expect(applied(edit, before)).toBe(after));
});
