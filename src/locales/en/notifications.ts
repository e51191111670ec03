export const notifications = {
  title: 'Notifications',
  unread: 'Notifications, {{unread}} unread',
  new: 'New',
  markAll: 'Mark all as read',
  empty: {
    title: 'No notifications',
    message: 'Whatever is new for you will be listed here.',
  },
};
