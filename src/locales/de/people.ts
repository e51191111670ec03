import type { people as english } from '../en/people';

export const people: typeof english = {
  roles: {
    member: 'Mitglied',
    guest: 'Gast',
    editor: 'Redaktion',
    agent: 'Support',
    admin: 'Admin',
  },
  problems: {
    guestAlone: 'Ein Gast kann keine weitere Rolle haben.',
  },
  refusals: {
    emailTaken: 'Für diese Adresse gibt es schon ein Konto oder eine Einladung.',
    lastAdmin: 'Das ist der letzte aktive Admin. Machen Sie zuerst eine andere Person zum Admin.',
    notInvited: 'Diese Person hat keine offene Einladung.',
    unknownLocation: 'Diesen Standort gibt es nicht mehr.',
    locationNameTaken: 'Einen Standort mit diesem Namen gibt es schon.',
    locationInUse: 'Zu diesem Standort gehören noch Personen. Ordnen Sie sie zuerst anders zu.',
    tooManyLocations: 'Es kann höchstens {{most, number}} Standorte geben.',
  },
};
