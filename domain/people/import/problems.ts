import type { Locale } from '../../common/fields';

const english = {
  tooLarge: 'The file is larger than {} MB. Split it, or remove the columns that are not needed.',
  tooManyRows: 'The file has more than {} rows. Split it into several files.',
  unreadable: 'This file cannot be read. Save it in Excel as .xlsx without a password, or as “CSV UTF-8”.',
  noHeader: 'No row of headings was found. The file needs a column “E-mail” and a column “Name”.',
  severalSheets: 'Several sheets list people ({}). Put them on one sheet, or into one file each.',
  openQuote: 'A quotation mark is not closed, so the rows after it may be missing too.',
  extraCells: 'The row has more cells than there are headings. Put text with a separator in quotation marks.',
  noEmail: 'The e-mail address is missing.',
  badEmail: '“{}” is not an e-mail address.',
  repeatedEmail: 'This address is already in row {}.',
  noName: 'The name is missing.',
  tooLong: '“{}” is longer than 100 characters.',
  garbled:
    '“{}” has lost some of its letters, as happens in a file that is not saved as Unicode. Check it, and save the file as .xlsx or “CSV UTF-8”.',
  cellError: 'A cell holds the spreadsheet error {}.',
  unknownRole: '“{}” is not a role. Use member, editor, agent, admin or guest.',
  guestAlone: 'A guest cannot hold another role.',
  unknownLanguage: '“{}” is not a language of Branchline. Use en or de.',
  ownAdminRole: 'This row would take away your own admin role.',
};

const german: typeof english = {
  tooLarge: 'Die Datei ist größer als {} MB. Teilen Sie sie auf oder entfernen Sie unnötige Spalten.',
  tooManyRows: 'Die Datei hat mehr als {} Zeilen. Teilen Sie sie in mehrere Dateien auf.',
  unreadable:
    'Diese Datei ist nicht lesbar. Speichern Sie sie in Excel als .xlsx ohne Kennwort oder als „CSV UTF-8“.',
  noHeader:
    'Es wurde keine Kopfzeile gefunden. Die Datei braucht eine Spalte „E-Mail“ und eine Spalte „Name“.',
  severalSheets:
    'Mehrere Blätter enthalten Personen ({}). Führen Sie sie zusammen oder speichern Sie sie einzeln.',
  openQuote: 'Ein Anführungszeichen wird nicht geschlossen; die folgenden Zeilen können deshalb auch fehlen.',
  extraCells:
    'Die Zeile hat mehr Zellen als die Kopfzeile. Setzen Sie Text mit Trennzeichen in Anführungszeichen.',
  noEmail: 'Die E-Mail-Adresse fehlt.',
  badEmail: '„{}“ ist keine E-Mail-Adresse.',
  repeatedEmail: 'Diese Adresse steht schon in Zeile {}.',
  noName: 'Der Name fehlt.',
  tooLong: '„{}“ ist länger als 100 Zeichen.',
  garbled:
    'In „{}“ sind Buchstaben verloren gegangen, wie es ohne Unicode geschieht. Prüfen Sie die Zelle und speichern Sie als .xlsx oder „CSV UTF-8“.',
  cellError: 'Eine Zelle enthält den Tabellenfehler {}.',
  unknownRole: '„{}“ ist keine Rolle. Verwenden Sie Mitglied, Redaktion, Support, Admin oder Gast.',
  guestAlone: 'Ein Gast kann keine weitere Rolle haben.',
  unknownLanguage: '„{}“ ist keine Sprache von Branchline. Verwenden Sie de oder en.',
  ownAdminRole: 'Diese Zeile würde Ihnen selbst die Admin-Rolle entziehen.',
};

export type Cause = keyof typeof english;

/** The row of a problem that concerns the whole file. */
export const WHOLE_FILE = 0;

const QUOTED_MAX = 60;

export interface ImportProblem {
  /** As a spreadsheet numbers it. */
  row: number;
  cause: Cause;
  value: string | number;
}

/** Thrown while reading, to give up on a row or on the file. */
export class Fault extends Error {
  private readonly problem: Omit<ImportProblem, 'row'>;

  constructor(cause: Cause, value: string | number = '') {
    super(cause);
    const long = typeof value === 'string' && value.length > QUOTED_MAX;
    this.problem = { cause, value: long ? `${value.slice(0, QUOTED_MAX)}…` : value };
  }

  at(row: number): ImportProblem {
    return { row, ...this.problem };
  }
}

/** The wording lives here because the app and the operator's command both show it. */
export const describeProblem = ({ cause, value }: ImportProblem, locale: Locale) =>
  (locale === 'de' ? german : english)[cause].replace('{}', () => value.toLocaleString(locale));
