import type { Locale } from '../../common/fields';
import { words } from '../../common/text';
import type { Role } from '../roles';

/** Finds what a text stands for, whatever its case, accents, spaces, punctuation and remarks in brackets. */
function vocabulary<Meaning extends string>(spellings: Record<Meaning, string>) {
  const meanings = new Map(
    (Object.entries(spellings) as [Meaning, string][]).flatMap(([meaning, known]) =>
      known.split(' ').map((spelling) => [spelling, meaning] as const),
    ),
  );
  return (text: string) => meanings.get(words(text.slice(0, 100).replace(/\(.*?\)|\[.*?\]/g, '')).join(''));
}

export type ColumnName =
  'email' | 'name' | 'firstName' | 'lastName' | 'roles' | 'location' | 'region' | 'language';

export const columnNamed = vocabulary<ColumnName>({
  email: 'email mail emailaddress mailaddress workemail emailadresse mailadresse',
  name: 'name fullname displayname employeename anzeigename vollstandigername vollstaendigername vorundnachname',
  firstName: 'firstname givenname forename vorname',
  lastName: 'lastname surname familyname nachname familienname zuname',
  roles: 'role roles rolle rollen',
  location: 'location locationname branch site store shop standort standortname filiale niederlassung',
  region: 'region gebiet',
  language: 'language locale lang sprache',
});

export const roleNamed = vocabulary<Role>({
  member: 'member employee partner franchisepartner mitglied mitarbeiter mitarbeiterin mitarbeitende',
  editor: 'editor redaktion redakteur redakteurin',
  agent: 'agent supportagent support',
  admin: 'admin administrator administratorin',
  guest: 'guest interestedparty gast interessent interessentin',
});

export const languageNamed = vocabulary<Locale>({
  en: 'en eng engb enus english englisch',
  de: 'de deu ger dede deat dech german deutsch',
});
