export const home = {
  title: 'Home',
  manage: 'Manage',
  viewAll: 'View all',
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
};
