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
    component: lazyScreen(async () => (await import('@/screens/manuals/knowledge-screen')).KnowledgeScreen),
  },
  screens: [
    {
      name: 'Manual',
      path: 'manuals/:manualId',
      title: 'manuals.manual',
      access: 'staff',
      tab: 'Knowledge',
      component: lazyScreen(async () => (await import('@/screens/manuals/manual-screen')).ManualScreen),
    },
    {
      ...forEditors,
      name: 'ManualCategories',
      path: 'manuals/categories',
      title: 'manuals.categories.title',
      component: lazyScreen(
        async () => (await import('@/screens/manuals/categories-screen')).CategoriesScreen,
      ),
    },
    {
      ...forEditors,
      name: 'ManualDrafts',
      path: 'manuals/drafts',
      title: 'manuals.drafts.shortcut',
      component: lazyScreen(async () => (await import('@/screens/manuals/drafts-screen')).DraftsScreen),
    },
    {
      ...forEditors,
      name: 'NewManual',
      path: 'manuals/new',
      title: 'manuals.editor.new',
      component: lazyScreen(async () => (await import('@/screens/manuals/editor-screen')).NewManualScreen),
    },
    {
      ...forEditors,
      name: 'ManualHistory',
      path: 'manuals/:manualId/versions',
      title: 'manuals.history.title',
      component: lazyScreen(async () => (await import('@/screens/manuals/history-screen')).HistoryScreen),
    },
    {
      ...forEditors,
      name: 'ManualVersion',
      path: 'manuals/:manualId/versions/:version',
      title: 'manuals.manual',
      component: lazyScreen(async () => (await import('@/screens/manuals/manual-screen')).VersionScreen),
    },
    {
      ...forEditors,
      name: 'ManualEditor',
      path: 'manuals/:manualId/versions/:version/edit',
      title: 'manuals.editor.edit',
      component: lazyScreen(async () => (await import('@/screens/manuals/editor-screen')).EditorScreen),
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
