import { elementsBy, valueOf, type Styles } from './docx-styles';

// Word stores no automatic number: it counts while it lays out the page. Mammoth does not count, which would leave
// "see 3.2" leading nowhere, and start the steps again at 1 after a picture and in each row of a table.

/** Starts the name of the bookmark that carries a paragraph's number through mammoth. */
export const NUMBER_MARK = '_number:';

/** `count` is the place in its list, and `label` what Word shows, such as "3.2" or "b)". */
export function markedNumber(bookmark = ''): { count: number; label: string } | undefined {
  if (!bookmark.startsWith(NUMBER_MARK)) return undefined;
  const [count, ...label] = bookmark.slice(NUMBER_MARK.length).split(':');
  return { count: Number(count), label: label.join(':') };
}

const DEPTHS = 9;

function roman(count: number): string {
  const shapes = ['', '0', '00', '000', '01', '1', '10', '100', '1000', '02'];
  return String(count).replace(/\d/g, (digit, at: number, { length }: string) =>
    (shapes[Number(digit)] ?? '').replace(/\d/g, (sign) =>
      'IVXLCDM'.charAt(2 * (length - 1 - at) + Number(sign)),
    ),
  );
}

function spelled(count: number, format = ''): string {
  if (format === 'none' || format === 'bullet') return '';
  if (format === 'decimalZero') return String(count).padStart(2, '0');
  const letter = format.endsWith('Letter') && 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'[count - 1];
  const upper = letter || (format.endsWith('Roman') && roman(count)) || String(count);
  return format.startsWith('lower') ? upper.toLowerCase() : upper;
}

/** Lists that share a definition also share their counts, unless one of them says where to start again. */
function readLists(numberingXml: string) {
  const definitions = [...elementsBy(numberingXml, 'abstractNum', 'abstractNumId')].map(([id, xml]) => ({
    id,
    name: valueOf(xml, 'styleLink'),
    standsFor: valueOf(xml, 'numStyleLink'),
    levels: elementsBy(xml, 'lvl', 'ilvl'),
    counts: [] as number[],
  }));
  const byId = new Map(definitions.map((definition) => [definition.id, definition]));

  function list(xml: string) {
    const own = byId.get(valueOf(xml, 'abstractNumId') ?? '');
    const definition = own?.standsFor ? definitions.find(({ name }) => name === own.standsFor) : own;
    const overrides = elementsBy(xml, 'lvlOverride', 'ilvl');
    const levels = Array.from({ length: DEPTHS }, (_, depth) => {
      const setting = (tag: string) =>
        valueOf(overrides.get(`${depth}`), tag) ?? valueOf(definition?.levels.get(`${depth}`), tag);
      return {
        format: setting('numFmt'),
        text: setting('lvlText') ?? `%${depth + 1}.`,
        start: Number(setting('start') ?? 1),
        restart: setting('startOverride'),
      };
    });
    return { levels, counts: definition?.counts ?? [] };
  }
  return new Map([...elementsBy(numberingXml, 'num', 'numId')].map(([id, xml]) => [id, list(xml)]));
}

/** Gives each numbered paragraph a bookmark with its number. */
export function withNumbers(bodyXml: string, numberingXml: string, styles: Styles): string {
  const lists = readLists(numberingXml);
  return bodyXml.replace(/<w:pPr>(?:(?!<w:pPr>).)*?<\/w:pPr>/gs, (properties) => {
    const withStyle = [properties, ...(styles.get(valueOf(properties, 'pStyle') ?? '') ?? [])].join('');
    const depth = Number(valueOf(withStyle, 'ilvl') ?? 0);
    const { levels = [], counts = [] } = lists.get(valueOf(withStyle, 'numId') ?? '') ?? {};
    const level = levels[depth];
    if (!level || level.format === 'bullet' || /<w:(del|moveFrom) /.test(properties)) return properties;

    const count = Number(level.restart ?? (counts[depth] ?? level.start - 1) + 1);
    level.restart = undefined;
    const above = levels.slice(0, depth).map(({ start }, at) => counts[at] ?? start);
    counts.splice(0, DEPTHS, ...above, count);
    const label = level.text.replace(/%(\d)/g, (_, place: string) =>
      spelled(counts[Number(place) - 1] ?? 0, levels[Number(place) - 1]?.format),
    );
    return `${properties}<w:bookmarkStart w:name="${NUMBER_MARK}${count}:${label.trim()}"/>`;
  });
}
