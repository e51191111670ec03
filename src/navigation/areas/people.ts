import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconMailExclamation from '@tabler/icons-react-native/IconMailExclamation';
import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import IconUsers from '@tabler/icons-react-native/IconUsers';

import type { AppArea } from '../area';
import { lazyScreen } from '../lazy-screen';

const access = 'admin';

export const people: AppArea = {
  screens: [
    {
      name: 'People',
      path: 'people',
      title: 'people.list.title',
      access,
      component: lazyScreen('PeopleScreen'),
    },
    {
      name: 'InvitePerson',
      path: 'people/invite',
      title: 'people.invite.title',
      access,
      component: lazyScreen('InvitePersonScreen'),
    },
    {
      name: 'ImportPeople',
      path: 'people/import',
      title: 'people.import.title',
      access,
      component: lazyScreen('ImportScreen'),
    },
    {
      name: 'ImportProgress',
      path: 'people/import/:importId',
      title: 'people.import.title',
      access,
      component: lazyScreen('ImportProgressScreen'),
    },
    {
      name: 'ManageLocations',
      path: 'people/locations',
      title: 'people.locations.title',
      access,
      component: lazyScreen('LocationsScreen'),
    },
    {
      name: 'Person',
      path: 'people/:userId',
      title: 'people.person.title',
      access,
      component: lazyScreen('PersonScreen'),
    },
    {
      name: 'UnsentMail',
      path: 'unsent-mail',
      title: 'people.mail.title',
      access,
      component: lazyScreen('UnsentMailScreen'),
    },
    {
      name: 'AuditLog',
      path: 'audit-log',
      title: 'people.audit.title',
      access,
      component: lazyScreen('AuditLogScreen'),
    },
  ],
  shortcuts: [
    { access, title: 'people.list.title', hint: 'people.list.hint', icon: IconUsers, path: '/people' },
    {
      access,
      title: 'people.locations.title',
      hint: 'people.locations.hint',
      icon: IconMapPin,
      path: '/people/locations',
    },
    {
      access,
      title: 'people.mail.title',
      hint: 'people.mail.hint',
      icon: IconMailExclamation,
      path: '/unsent-mail',
    },
    { access, title: 'people.audit.title', hint: 'people.audit.hint', icon: IconHistory, path: '/audit-log' },
  ],
};
