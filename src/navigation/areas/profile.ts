import IconUser from '@tabler/icons-react-native/IconUser';

import { InboxScreen } from '@/screens/notifications/inbox-screen';
import { ProfileScreen } from '@/screens/profile/profile-screen';

import type { AppArea } from '../area';

export const profile: AppArea = {
  tab: {
    name: 'Profile',
    path: 'profile',
    title: 'profile.title',
    icon: IconUser,
    access: 'signedIn',
    component: ProfileScreen,
  },
  screens: [
    {
      name: 'Inbox',
      path: 'inbox',
      title: 'notifications.title',
      access: 'signedIn',
      component: InboxScreen,
    },
  ],
};
