import IconUser from '@tabler/icons-react-native/IconUser';

import { queuedInboxRead } from '@/services/notifications/read-marks';

import type { AppArea } from '../area';
import { lazyScreen } from '../lazy-screen';

export const profile: AppArea = {
  tab: {
    name: 'Profile',
    path: 'profile',
    title: 'profile.title',
    icon: IconUser,
    access: 'signedIn',
    component: lazyScreen('ProfileScreen'),
  },
  screens: [
    {
      name: 'Inbox',
      path: 'inbox',
      title: 'notifications.title',
      access: 'signedIn',
      component: lazyScreen('InboxScreen'),
    },
  ],
  outbox: [queuedInboxRead],
};
