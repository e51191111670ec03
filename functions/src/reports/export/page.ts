import escape from 'escape-html';

import type { CsvCell } from '@domain/common/csv';
import { outstandingOf, percentOf, type Progress } from '@domain/reports/progress';
import { isCounted, type Reader } from '@domain/reports/reader';
import { placesOf, type ReadReport } from '@domain/reports/report';

import { peopleTable, type ExportStyle } from './table';

const STYLES = `
@page { size: A4 landscape; margin: 14mm; @bottom-right { content: counter(page) " / " counter(pages); font: 11px system-ui } }
html { color-scheme: only light; background: #fff }
body { max-width: 1100px; margin: 24px auto; padding: 0 16px; color: #262626; font: 14px/1.5 system-ui, sans-serif; overflow-wrap: break-word }
h1 { margin: 0 0 12px; font-size: 26px; line-height: 1.25 }
body > h2 { margin: 28px 0 8px; padding-bottom: 4px; border-bottom: 2px solid #15803d; font-size: 18px }
h2, h3 { break-after: avoid }
.brand { margin: 0; color: #166f37; font-weight: 700 }
dl { display: flex; flex-wrap: wrap; gap: 8px 32px; margin: 0 }
dt, .note { color: #5f5f5f; font-size: 12px }
dd { margin: 0; font-weight: 600 }
table { width: 100%; border-collapse: collapse; font-size: 12px; font-variant-numeric: tabular-nums }
th, td { padding: 4px 12px 4px 0; border-bottom: 1px solid #d4d4d4; text-align: left; vertical-align: top }
tr { break-inside: avoid }
article { margin: 12px 0; padding: 4px 16px; border: 1px solid #d4d4d4; border-radius: 8px }
article :is(h1, h2) { font-size: 16px }
blockquote { margin: 0; padding-left: 12px; border-left: 4px solid #15803d }
img { max-width: 100%; max-height: 60mm; margin: 0 8px 8px 0 }
pre { white-space: pre-wrap }`;

const cells = (tag: string, row: CsvCell[]) =>
  `<tr>${row.map((cell) => `<${tag}>${escape(String(cell ?? ''))}`).join('')}`;

const table = ([headings = [], ...rows]: CsvCell[][]) =>
  `<table><thead>${cells('th', headings)}<tbody>${rows.map((row) => cells('td', row)).join('\n')}</table>`;

const score = ({ confirmed, asked }: Progress) => `${confirmed}/${asked} (${percentOf(confirmed, asked)}%)`;

/** The whole report as one file that needs no network and runs no script. */
export function printablePage(
  style: ExportStyle,
  report: ReadReport,
  readers: Reader[],
  printedWordings: string[],
  now: number,
) {
  const { words, time, place } = style;
  const apart = readers.filter((reader) => !isCounted(reader));
  const facts = [
    [words.states.confirmed, score(report)],
    [words.states[report.overdue ? 'overdue' : 'outstanding'], String(outstandingOf(report))],
    [words.confirmBy, time(report.confirmBy)],
    [words.asOf, time(report.at)],
    [words.exported, time(now)],
    [words.timeZone, style.timeZone],
  ].filter(([, value]) => value);
  const places = placesOf(report);

  return [
    `<!doctype html><html lang="${style.locale}"><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${words.report}: ${escape(report.title)}</title><style>${STYLES}</style><body>`,
    `<p class="brand">Branchline · ${words.report}</p><h1>${escape(report.title)}</h1>`,
    `<dl>${facts.map(([label, value]) => `<div><dt>${label}<dd>${escape(value)}</div>`).join('')}</dl>`,
    `<h2>${words.wordings}</h2>`,
    ...printedWordings,
    `<h2>${words.locations}</h2>`,
    table([
      [words.region, words.location, words.states.confirmed, words.states.outstanding],
      ...places.map((one) => [one.region, place(one.id).name, score(one), outstandingOf(one)]),
    ]),
    `<h2>${words.people}</h2>`,
    table(peopleTable(style, report, readers.filter(isCounted))),
    apart.length > 0 ? `<h2>${words.notCounted}</h2>${table(peopleTable(style, report, apart))}` : '',
  ].join('\n');
}
