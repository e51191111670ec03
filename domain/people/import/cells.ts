import { unescapeCell } from '../../common/csv';
import { locationDetails } from '../location';
import { roleSet, type Role } from '../roles';
import { displayName, emailAddress } from '../user';
import { Fault, type Cause } from './problems';
import type { ImportRow } from './records';
import { languageNamed, roleNamed, type ColumnName } from './vocabulary';

/** A replacement or control character, UTF-8 that was once read as Windows-1252, or Excel's "?" for a letter that it could not save. */
const LOST_LETTERS = /[\uFFFD\p{Cc}]|[ÃÄÅ][\u0080-\u009F¡-¿‚„…†‡‰‹–›œŸ™]|\?\p{L}|\p{L}\?|\?\?/u;

/** A sign where a name can only have a letter, as in "Pawe³". */
const SIGN_IN_WORD = /\p{L}[‚„”†‡…™£¥§¾¿¯]\p{L}|[£¯]\p{Ll}|\p{Ll}[¹³§]/u;

const CELL_ERROR = /^#(N\/A|NV|(REF|BEZUG|VALUE|WERT|DIV\/0|NULL|NUM|ZAHL)!|NAME\?)$/;

function fail(cause: Cause, value?: string): never {
  throw new Fault(cause, value);
}

/** Without stray spaces, and the invisible characters that come along when text is pasted. */
export const tidyCell = (text: string) =>
  unescapeCell(
    text
      .normalize()
      .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, '')
      .replace(/\s+/g, ' ')
      .trim(),
  );

function intact(text: string): string {
  if (CELL_ERROR.test(text)) fail('cellError', text);
  return LOST_LETTERS.test(text) || SIGN_IN_WORD.test(text) ? fail('garbled', text) : text;
}

function readEmail(text: string): string {
  if (!text) fail('noEmail');
  const bare = (/<([^<>]+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '');
  return emailAddress.safeParse(bare).data ?? fail('badEmail', text);
}

/** Beside only a first name, or only a last name, a column "Name" holds the other half unless it has both. */
function joinName(name: string, first: string, last: string): string {
  if (first && last) return name || `${first} ${last}`;
  const hasBoth = name !== first + last && ` ${name.replaceAll(',', '')} `.includes(` ${first + last} `);
  return hasBoth ? name : `${first} ${name} ${last}`.trim();
}

function readName(cell: (column: ColumnName) => string): string {
  const name =
    joinName(intact(cell('name')), intact(cell('firstName')), intact(cell('lastName'))) || fail('noName');
  return displayName.safeParse(name).data ?? fail('tooLong', name);
}

function readRoles(text: string): Role[] {
  const named = text
    .split(/[,;|/+&]| and | und /i)
    .map((part) => part.trim())
    .filter(Boolean)
    .flatMap(
      (part) => roleNamed(part) ?? part.split(' ').map((one) => roleNamed(one) ?? fail('unknownRole', part)),
    );
  return named.length === 0 ? [] : (roleSet.safeParse([...new Set(named)]).data ?? fail('guestAlone'));
}

const readPlace = (text: string) =>
  locationDetails.shape.region.safeParse(intact(text)).data ?? fail('tooLong', text);

/** The person in a row of tidied cells. Throws the first `Fault`. */
export function readCells(cell: (column: ColumnName) => string): Omit<ImportRow, 'row'> {
  const optional = (column: ColumnName) => cell(column).replace(/^([-–—]+|n\/a)$/i, '');
  const language = optional('language');
  return {
    email: readEmail(cell('email')),
    displayName: readName(cell),
    roles: readRoles(optional('roles')),
    location: readPlace(optional('location')) || null,
    region: readPlace(optional('region')),
    locale: language ? (languageNamed(language) ?? fail('unknownLanguage', language)) : null,
  };
}
