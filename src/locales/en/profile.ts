export const profile = {
  title: 'Profile',
  name: 'Name',
  changeName: 'Change name',
  password: {
    change: 'Change password',
    current: 'Current password',
    wrong: 'This is not your current password.',
    changed: 'Your password has been changed.',
  },
  display: 'Language and look',
  theme: 'Theme',
  themes: {
    system: 'Like the device',
    light: 'Light',
    dark: 'Dark',
  },
  push: {
    title: 'Push notifications',
    denied:
      'Push is turned off for Branchline. Allow it in this device’s settings to hear of urgent news at once. The bell and the badges work either way.',
    unavailable: 'This device cannot receive push. The bell and the badges show what is new.',
    openSettings: 'Open settings',
    news: {
      label: 'News',
      hint: 'New posts, and reminders of required reads',
    },
    chat: {
      label: 'Chat',
      hint: 'Messages in chats that you have not muted',
    },
    tickets: {
      label: 'Tickets',
      hint: 'Replies and changes of status',
    },
    learning: {
      label: 'Learning',
      hint: 'New and updated courses',
    },
  },
};
