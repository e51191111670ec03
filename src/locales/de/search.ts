import type { search as english } from '../en/search';

export const search: typeof english = {
  title: 'Suche',
  everything: 'Handbücher, News, Kurse suchen',
  onlyNews: 'News durchsuchen',
  kinds: { manual: 'Handbuch', post: 'News', course: 'Kurs' },
  filters: { all: 'Alle', manual: 'Handbücher', post: 'News', course: 'Kurse' },
  count_one: '{{count, number}} Treffer',
  count_other: '{{count, number}} Treffer',
  indexing: 'Suche läuft noch …',
  newsIncomplete: 'Die News ließen sich nicht aktualisieren. Daher können hier Beiträge fehlen.',
  start: {
    title: 'Wonach suchen Sie?',
    message: 'Ein Wort oder ein Wortteil genügt. Die Suche funktioniert auch ohne Verbindung.',
  },
  none: {
    title: 'Nichts gefunden',
    message: 'Versuchen Sie es mit weniger Wörtern oder einem anderen Begriff.',
  },
};
