import { toCsv } from '../common/csv';
import type { Locale } from '../common/fields';
import { standingOf } from './filter';
import type { Location } from './location';
import type { User } from './user';

const headings = {
  en: ['E-mail', 'Name', 'Roles', 'Location', 'Region', 'Language', 'Status'],
  de: ['E-Mail', 'Name', 'Rollen', 'Standort', 'Region', 'Sprache', 'Status'],
};

/** People as a CSV that the import reads back, all but the status. */
export function peopleCsv(people: User[], locations: Location[], locale: Locale): string {
  const places = new Map(locations.map((location) => [location.id, location]));
  const rows = people.map((person) => {
    const place = places.get(person.locationId ?? '');
    return [
      person.email,
      person.displayName,
      person.roles.join(', '),
      place?.name,
      place?.region,
      person.locale,
      standingOf(person),
    ];
  });
  return toCsv([headings[locale], ...rows], locale);
}
