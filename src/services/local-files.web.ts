import { clear, createStore, del, get, set } from 'idb-keyval';

import type { localFiles as onPhones } from './local-files';

const store = createStore('branchline', 'account');

export const localFiles: typeof onPhones = {
  writeText: (name, text) => set(name, text, store),
  readText: (name) => get<string>(name, store),
  remove: (name) => del(name, store),
  clear: () => clear(store),
};
