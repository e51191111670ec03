import type { home as english } from '../en/home';

export const home: typeof english = {
  title: 'Start',
  manage: 'Verwalten',
  viewAll: 'Alle ansehen',
  greeting: {
    morning: 'Guten Morgen, {{name}}',
    afternoon: 'Guten Tag, {{name}}',
    evening: 'Guten Abend, {{name}}',
  },
};
