import type { CsvCell } from '@domain/common/csv';
import type { Location } from '@domain/people/location';
import type { ExportOrder } from '@domain/reports/commands';
import { NO_PLACE } from '@domain/reports/progress';
import { byName, type Reader, type ReaderState } from '@domain/reports/reader';
import type { ReadReport } from '@domain/reports/report';

import { exportWords } from './words';

const STATE_ORDER: ReaderState[] = ['outstanding', 'confirmed', 'released', 'invited'];

/** How one export writes things: in the editor's language and time zone. */
export function exportStyle({ locale, timeZone }: ExportOrder, locations: Location[]) {
  const words = exportWords[locale];
  const known = new Map(locations.map((location) => [location.id, location]));
  // Swedish writes 2027-01-07 14:05:09, which Excel takes for a time in any language.
  const clock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  return {
    locale,
    timeZone,
    words,
    time: (at: number | null | undefined) => (at === null || at === undefined ? '' : clock.format(at)),
    place: (id: string) =>
      known.get(id) ?? { name: id === NO_PLACE ? words.noLocation : words.formerLocation, region: '' },
  };
}
export type ExportStyle = ReturnType<typeof exportStyle>;

/** A row of headings, then a row for each person: by state, location and name. */
export function peopleTable(
  { words, time, place }: ExportStyle,
  report: ReadReport,
  readers: Reader[],
): CsvCell[][] {
  const columns: [string, (reader: Reader) => CsvCell][] = [
    [words.name, ({ name }) => name ?? words.formerUser],
    [words.location, ({ placeId }) => place(placeId).name],
    [words.region, ({ placeId }) => place(placeId).region],
    [
      words.status,
      ({ state }) => words.states[state === 'outstanding' && report.overdue ? 'overdue' : state],
    ],
    [words.versionAsked, ({ request }) => request?.revision],
    [words.askedFrom, ({ request }) => time(request?.from)],
    [words.askedUntil, ({ request }) => time(request?.to)],
    [words.versionConfirmed, ({ confirmation }) => confirmation?.revision],
    [words.confirmedAt, ({ confirmation }) => time(confirmation?.at)],
    [
      words.history,
      ({ history }) =>
        history.map(({ revision, at }) => `${words.version} ${revision}: ${time(at)}`).join(' | '),
    ],
  ];
  const sorted = [...readers].sort(
    (a, b) =>
      STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state) ||
      place(a.placeId).name.localeCompare(place(b.placeId).name) ||
      byName(a, b),
  );
  return [
    columns.map(([title]) => title),
    ...sorted.map((reader) => columns.map(([, cell]) => cell(reader))),
  ];
}
