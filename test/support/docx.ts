import { strToU8, zipSync } from 'fflate';

// Builds .docx files as a German Word writes them: its style ids are translated, and lose their umlauts.

const OFFICE = 'http://schemas.openxmlformats.org';
const NAMESPACES = Object.entries({
  w: 'wordprocessingml/2006/main',
  r: 'officeDocument/2006/relationships',
  m: 'officeDocument/2006/math',
  wp: 'drawingml/2006/wordprocessingDrawing',
  a: 'drawingml/2006/main',
  pic: 'drawingml/2006/picture',
})
  .map(([prefix, path]) => `xmlns:${prefix}="${OFFICE}/${path}"`)
  .join(' ');

const part = (tag: string, content: string) =>
  `<?xml version="1.0"?><w:${tag} ${NAMESPACES}>${content}</w:${tag}>`;

export const run = (text: string, format = '') =>
  `<w:r><w:rPr>${format}<w:lang w:val="de-DE"/></w:rPr><w:t xml:space="preserve">${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</w:t></w:r>`;

/** `content` is plain text, or XML made by these functions. */
export const paragraph = (content: string, properties = '') =>
  `<w:p><w:pPr>${properties}</w:pPr>${content.startsWith('<') ? content : run(content)}</w:p>`;

export const styled = (styleId: string, content: string) =>
  paragraph(content, `<w:pStyle w:val="${styleId}"/>`);
export const heading = (level: number, content: string) => styled(`berschrift${level}`, content);

const item =
  (list: number) =>
  (content: string, depth = 0) =>
    paragraph(content, `<w:numPr><w:ilvl w:val="${depth}"/><w:numId w:val="${list}"/></w:numPr>`);
export const [bullet, step] = [item(1), item(2)];

export const cell = (content: string, properties = '') =>
  `<w:tc><w:tcPr>${properties}</w:tcPr>${content.startsWith('<') ? content : paragraph(content)}</w:tc>`;

export const table = (rows: string[][]) =>
  `<w:tbl>${rows.map((row) => `<w:tr>${row.map((one) => (one.startsWith('<w:tc>') ? one : cell(one))).join('')}</w:tr>`).join('')}</w:tbl>`;

export const LINKED = 'https://example.com/hygiene';
export const link = (text: string) => `<w:hyperlink r:id="link">${run(text)}</w:hyperlink>`;

export const drawing = (kind: string, content = '', description = '') =>
  `<w:r><w:drawing><wp:inline><wp:docPr id="1" name="" descr="${description}"/><a:graphic><a:graphicData uri="${OFFICE}/drawingml/2006/${kind}">${content}</a:graphicData></a:graphic></wp:inline></w:drawing></w:r>`;

/** Shows the image at this position in the document's `images`. */
export const picture = (position: number, description = '') =>
  drawing(
    'picture',
    `<pic:pic><pic:blipFill><a:blip r:embed="image${position}"/></pic:blipFill></pic:pic>`,
    description,
  );

export const style = (styleId: string, name: string, rest = '') =>
  `<w:style w:type="paragraph" w:styleId="${styleId}"><w:name w:val="${name}"/>${rest}</w:style>`;

const relationship = (id: string, type: string, target: string) =>
  `<Relationship Id="${id}" Type="${OFFICE}/officeDocument/2006/relationships/${type}" Target="${target}"/>`;
const relationships = (all: string[]) =>
  `<Relationships xmlns="${OFFICE}/package/2006/relationships">${all.join('')}</Relationships>`;

const list = (format: string, index: number) =>
  `<w:abstractNum w:abstractNumId="${index}">${[0, 1].map((depth) => `<w:lvl w:ilvl="${depth}"><w:numFmt w:val="${format}"/></w:lvl>`).join('')}</w:abstractNum><w:num w:numId="${index + 1}"><w:abstractNumId w:val="${index}"/></w:num>`;

interface Extras {
  images?: Uint8Array[];
  styles?: string[];
  /** Further parts of word/, by name: their root tag and content. */
  parts?: Record<string, [tag: string, content: string]>;
}

export function docx(blocks: string[], { images = [], styles = [], parts = {} }: Extras = {}): Buffer {
  const headings = [1, 2, 3].map((level) => style(`berschrift${level}`, `heading ${level}`));
  const xml = {
    '[Content_Types].xml': `<Types xmlns="${OFFICE}/package/2006/content-types"><Default Extension="png" ContentType="image/png"/><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`,
    '_rels/.rels': relationships([relationship('main', 'officeDocument', 'word/document.xml')]),
    'word/_rels/document.xml.rels': relationships([
      relationship('link', 'hyperlink', LINKED),
      ...images.map((_, position) => relationship(`image${position}`, 'image', `media/image${position}.png`)),
    ]),
    'word/document.xml': part('document', `<w:body>${blocks.join('')}</w:body>`),
    'word/styles.xml': part('styles', [...headings, ...styles].join('')),
    'word/numbering.xml': part('numbering', ['bullet', 'decimal'].map(list).join('')),
    ...Object.fromEntries(
      Object.entries(parts).map(([name, content]) => [`word/${name}.xml`, part(...content)]),
    ),
  };
  return Buffer.from(
    zipSync({
      ...Object.fromEntries(Object.entries(xml).map(([path, text]) => [path, strToU8(text)])),
      ...Object.fromEntries(images.map((bytes, position) => [`word/media/image${position}.png`, bytes])),
    }),
  );
}
