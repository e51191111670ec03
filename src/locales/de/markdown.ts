import type { markdown as english } from '../en/markdown';

export const markdown: typeof english = {
  write: 'Schreiben',
  preview: 'Vorschau',
  nothingYet: 'Noch kein Text für die Vorschau.',
  formatting: 'Formatierung',
  sampleText: 'Text',
  column: 'Spalte {{number}}',
  tools: {
    bold: 'Fett',
    italic: 'Kursiv',
    heading: 'Überschrift',
    subheading: 'Zwischenüberschrift',
    bullets: 'Aufzählung',
    numbers: 'Nummerierte Liste',
    link: 'Link einfügen',
    table: 'Tabelle einfügen',
    image: 'Bild einfügen',
  },
  image: 'Bild',
  foreignImage: '„{{name}}“ wird nicht angezeigt, weil es nicht in Branchline hochgeladen wurde.',
  wideTable: 'Für die ganze Tabelle seitlich scrollen.',
  linkFailed: 'Dieser Link lässt sich nicht öffnen.',
  changes: {
    added: 'Neu',
    removed: 'Entfernt',
    none: 'Der Wortlaut ist unverändert.',
    cut: 'Es hat sich mehr geändert, als hier zu sehen ist. Bitte lesen Sie den ganzen Text.',
  },
};
