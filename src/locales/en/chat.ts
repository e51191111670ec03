export const chat = {
  picker: {
    search: 'Search by name',
    remove: 'Remove {{name}}',
    nobody: 'Nobody matches. Check the spelling, or try the surname.',
    nobodyYet: 'Nobody matches so far. Type more of the name, or look further.',
  },
};
