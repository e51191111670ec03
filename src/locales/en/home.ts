export const home = {
  title: 'Home',
  manage: 'Manage',
  viewAll: 'View all',
  wrongClock:
    'This device’s clock is wrong. Set its date, time and time zone to automatic, so that due dates and reviews are right.',
  firstSteps: {
    title: 'First steps',
    locations: {
      title: 'Add your locations',
      hint: 'News can be addressed to them, and reports count by them.',
    },
    people: { title: 'Bring in your team', hint: 'Invite them one by one, or import a spreadsheet.' },
    roles: {
      title: 'Name an editor and a support agent',
      hint: 'Only editors publish, and only agents answer tickets. You can take both roles yourself.',
    },
  },
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
};
