import IconChartBar from '@tabler/icons-react-native/IconChartBar';

import type { AppArea } from '../area';
import { lazyScreen } from '../lazy-screen';

export const reports: AppArea = {
  screens: [
    {
      name: 'ReadReport',
      path: 'news/:postId/readers',
      title: 'reports.title',
      access: 'editor',
      tab: 'News',
      component: lazyScreen('ReadReportScreen'),
    },
    {
      name: 'PlaceReaders',
      path: 'news/:postId/readers/:placeId',
      title: 'reports.title',
      access: 'editor',
      tab: 'News',
      component: lazyScreen('PlaceReadersScreen'),
    },
    {
      name: 'Overview',
      path: 'overview',
      title: 'reports.overview.title',
      access: 'editor',
      component: lazyScreen('OverviewScreen'),
    },
  ],
  shortcuts: [
    {
      title: 'reports.overview.title',
      hint: 'reports.overview.hint',
      icon: IconChartBar,
      path: '/overview',
      access: 'editor',
    },
  ],
};
