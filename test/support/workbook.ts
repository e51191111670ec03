import escape from 'escape-html';
import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

/** An xlsx file with these sheets of text, laid out as Excel does: shared strings, and no empty rows or cells. */
export function workbook(sheets) {
  const strings = [];
  const cell = (text, column, row) =>
    text ? `<c r="${String.fromCharCode(65 + column)}${row}" t="s"><v>${strings.push(text) - 1}</v></c>` : '';
  const row = (cells, index) =>
    cells.length > 0
      ? `<row r="${index + 1}">${cells.map((text, column) => cell(text, column, index + 1)).join('')}</row>`
      : '';
  const each = (write) => Object.keys(sheets).map((name, index) => write(index + 1, name));

  const parts = [
    [
      '[Content_Types].xml',
      `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>`,
    ],
    [
      'xl/workbook.xml',
      `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="rId${n}"/>`).join('')}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each((n) => `<Relationship Id="rId${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`).join('')}<Relationship Id="rId0" Type="${RELATIONS}/sharedStrings" Target="sharedStrings.xml"/></Relationships>`,
    ],
    ...each((n, name) => [
      `xl/worksheets/sheet${n}.xml`,
      `<worksheet ${MAIN}><sheetData>${sheets[name].map(row).join('')}</sheetData></worksheet>`,
    ]),
    [
      'xl/sharedStrings.xml',
      `<sst ${MAIN}>${strings.map((text) => `<si><t xml:space="preserve">${escape(text)}</t></si>`).join('')}</sst>`,
    ],
  ];
  return Buffer.from(zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)]))));
}
