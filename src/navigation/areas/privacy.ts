import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';

import type { AppArea } from '../area';
import { lazyScreen } from '../lazy-screen';

export const privacy: AppArea = {
  screens: [
    {
      name: 'OwnDeletion',
      path: 'profile/deletion',
      title: 'privacy.request.title',
      access: 'signedIn',
      tab: 'Profile',
      component: lazyScreen('OwnDeletionScreen'),
    },
    {
      name: 'DeletionRequests',
      path: 'deletion-requests',
      title: 'privacy.admin.title',
      access: 'admin',
      component: lazyScreen('DeletionRequestsScreen'),
    },
  ],
  shortcuts: [
    {
      access: 'admin',
      title: 'privacy.admin.title',
      hint: 'privacy.admin.hint',
      icon: IconShieldLock,
      path: '/deletion-requests',
    },
  ],
};
