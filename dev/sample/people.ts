import type { Role } from '@domain/people/roles';

import type { Backend } from '../backend';
import logins from '../logins.json';

function addLogin(backend: Backend, role: Role, name: string, locationId: string | null = null, nth = 0) {
  const login = logins.filter((known) => known.role === role)[nth];
  if (!login) throw new Error(`dev/logins.json lacks a login for the role ${role}`);
  const { email, password } = login;
  return backend.addPerson({ email, password, roles: [role], displayName: `${name} (sample)`, locationId });
}

export const addAdmin = (backend: Backend) => addLogin(backend, 'admin', 'Astrid Lindner');

/** The invented people and places of Korn & Kruste, a sample chain of bakery cafés. */
export async function addPeople(backend: Backend) {
  const admin = await addAdmin(backend);
  const place = async (name: string, region: string) =>
    (await backend.call(admin, 'people.saveLocation', { name, region })).id;
  const locations = {
    office: await place('Head office', 'North'),
    hamburg: await place('Hamburg Altona', 'North'),
    bremen: await place('Bremen Viertel', 'North'),
    cologne: await place('Köln Ehrenfeld', 'West'),
    munich: await place('München Sendling', 'South'),
  };
  const colleagues = await backend.addCrowd(
    Object.entries({
      'Deniz Aydın': locations.hamburg,
      'Greta Sörensen': locations.hamburg,
      'Paul Okafor': locations.bremen,
      'Lena Brückner': locations.bremen,
      'Marco Bellini': locations.cologne,
      'Yasmin Haddad': locations.cologne,
      'Theresa Groß': locations.munich,
    }).map(([name, locationId], index) => ({
      displayName: `${name} (sample)`,
      email: `colleague${index + 1}@example.com`,
      locationId,
    })),
  );
  return {
    admin,
    editor: await addLogin(backend, 'editor', 'Elias Novak', locations.office),
    agent: await addLogin(backend, 'agent', 'Samira Roth', locations.office),
    member: await addLogin(backend, 'member', 'Mia Keller', locations.hamburg),
    secondMember: await addLogin(backend, 'member', 'Jonas Weber', locations.munich, 1),
    guest: await addLogin(backend, 'guest', 'Gustav Petersen'),
    colleagues,
    locations,
  };
}

/** What each area's sample data starts from. */
export type Franchise = Awaited<ReturnType<typeof addPeople>> & {
  backend: Backend;
  /** Sets the server's clock back, so that what follows has a believable date. */
  daysAgo: (days: number) => void;
};
