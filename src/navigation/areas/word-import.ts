import type { AppArea } from '../area';
import { lazyScreen } from '../lazy-screen';

export const wordImport: AppArea = {
  screens: [
    {
      name: 'ManualImport',
      path: 'import-manuals',
      title: 'wordImport.title',
      tab: 'Knowledge',
      access: 'editor',
      component: lazyScreen('ManualImportScreen'),
    },
  ],
};
