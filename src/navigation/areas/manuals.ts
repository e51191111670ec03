import IconBook2 from '@tabler/icons-react-native/IconBook2';
import IconFilePencil from '@tabler/icons-react-native/IconFilePencil';

import { RecentManuals } from '@/components/manuals/recent-manuals';
import { useCategories } from '@/hooks/manuals/use-catalogue';
import { useLibrarySync } from '@/hooks/manuals/use-library-sync';

import type { AppArea } from '../area';
import { lazyScreen } from '../lazy-screen';

const forEditors = { access: 'editor', tab: 'Knowledge' } as const;

export const manuals: AppArea = {
  tab: {
    name: 'Knowledge',
    path: 'knowledge',
    title: 'manuals.knowledge',
    icon: IconBook2,
    access: 'staff',
    component: lazyScreen('KnowledgeScreen'),
  },
  screens: [
    {
      name: 'Manual',
      path: 'manuals/:manualId',
      title: 'manuals.manual',
      access: 'staff',
      tab: 'Knowledge',
      component: lazyScreen('ManualScreen'),
    },
    {
      ...forEditors,
      name: 'ManualCategories',
      path: 'manuals/categories',
      title: 'manuals.categories.title',
      component: lazyScreen('CategoriesScreen'),
    },
    {
      ...forEditors,
      name: 'ManualDrafts',
      path: 'manuals/drafts',
      title: 'manuals.drafts.shortcut',
      component: lazyScreen('DraftsScreen'),
    },
    {
      ...forEditors,
      name: 'NewManual',
      path: 'manuals/new',
      title: 'manuals.editor.new',
      component: lazyScreen('NewManualScreen'),
    },
    {
      ...forEditors,
      name: 'ManualHistory',
      path: 'manuals/:manualId/versions',
      title: 'manuals.history.title',
      component: lazyScreen('HistoryScreen'),
    },
    {
      ...forEditors,
      name: 'ManualVersion',
      path: 'manuals/:manualId/versions/:version',
      title: 'manuals.manual',
      component: lazyScreen('VersionScreen'),
    },
    {
      ...forEditors,
      name: 'ManualEditor',
      path: 'manuals/:manualId/versions/:version/edit',
      title: 'manuals.editor.edit',
      component: lazyScreen('EditorScreen'),
    },
  ],
  widgets: [{ access: 'staff', component: RecentManuals }],
  shortcuts: [
    {
      access: 'editor',
      title: 'manuals.drafts.shortcut',
      hint: 'manuals.drafts.hint',
      icon: IconFilePencil,
      path: '/manuals/drafts',
    },
  ],
  background: [
    { access: 'signedIn', useWork: useLibrarySync },
    { access: 'staff', useWork: useCategories },
  ],
};
