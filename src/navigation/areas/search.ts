import { usePostCopyUpkeep } from '@/hooks/search/use-post-copy-upkeep';

import type { AppArea } from '../area';
import { lazyScreen } from '../lazy-screen';

export const search: AppArea = {
  screens: [
    {
      name: 'Search',
      path: 'search',
      title: 'search.title',
      access: 'signedIn',
      // A browser fetches the screens ahead, after Home. With the engine among them, it can search offline.
      component: lazyScreen('SearchScreen'),
    },
  ],
  background: [{ access: 'signedIn', useWork: usePostCopyUpkeep }],
};
