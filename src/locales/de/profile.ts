import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  title: 'Profil',
  name: 'Name',
  changeName: 'Namen ändern',
  password: {
    change: 'Passwort ändern',
    current: 'Bisheriges Passwort',
    wrong: 'Das ist nicht Ihr bisheriges Passwort.',
    changed: 'Ihr Passwort wurde geändert.',
  },
  display: 'Sprache und Darstellung',
  theme: 'Design',
  themes: {
    system: 'Wie das Gerät',
    light: 'Hell',
    dark: 'Dunkel',
  },
  push: {
    title: 'Push-Mitteilungen',
    denied:
      'Push ist für Branchline ausgeschaltet. Erlauben Sie es in den Geräteeinstellungen, um Dringendes sofort zu erfahren. Glocke und Zähler funktionieren auch ohne.',
    unavailable: 'Dieses Gerät kann kein Push empfangen. Glocke und Zähler zeigen, was neu ist.',
    openSettings: 'Einstellungen öffnen',
    news: {
      label: 'News',
      hint: 'Neue Beiträge und Erinnerungen an Pflichtlektüre',
    },
    chat: {
      label: 'Chat',
      hint: 'Nachrichten in Chats, die nicht stummgeschaltet sind',
    },
    tickets: {
      label: 'Tickets',
      hint: 'Antworten und Statusänderungen',
    },
    learning: {
      label: 'Lernen',
      hint: 'Neue und aktualisierte Kurse',
    },
  },
};
