import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  picker: {
    search: 'Nach Namen suchen',
    remove: '{{name}} entfernen',
    nobody: 'Niemand gefunden. Prüfen Sie die Schreibweise oder versuchen Sie den Nachnamen.',
    nobodyYet: 'Bisher niemand gefunden. Geben Sie mehr vom Namen ein oder suchen Sie weiter.',
  },
};
