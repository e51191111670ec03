import type { home as english } from '../en/home';

export const home: typeof english = {
  title: 'Start',
  manage: 'Verwalten',
  viewAll: 'Alle ansehen',
  wrongClock:
    'Die Uhr dieses Geräts geht falsch. Stellen Sie Datum, Uhrzeit und Zeitzone auf automatisch, damit Fristen und Wiederholungen stimmen.',
  firstSteps: {
    title: 'Erste Schritte',
    locations: {
      title: 'Standorte anlegen',
      hint: 'News lassen sich an sie richten, und Berichte zählen je Standort.',
    },
    people: {
      title: 'Ihr Team einladen',
      hint: 'Laden Sie Personen einzeln ein oder importieren Sie eine Tabelle.',
    },
    roles: {
      title: 'Redaktion und Support besetzen',
      hint: 'Nur die Redaktion veröffentlicht, und nur der Support beantwortet Tickets. Sie können beide Rollen selbst übernehmen.',
    },
  },
  greeting: {
    morning: 'Guten Morgen, {{name}}',
    afternoon: 'Guten Tag, {{name}}',
    evening: 'Guten Abend, {{name}}',
  },
};
