import { clear, createStore, del, get, set } from 'idb-keyval';

import type { localFiles as onPhones } from './local-files';

const store = createStore('branchline', 'account');

/** An object URL holds its file until it is revoked, so each file gets only one. */
const addresses = new Map<string, string>();

function revoke(name: string): void {
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
}

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export const localFiles: typeof onPhones = {
  writeText: (name, text) => set(name, text, store),
  // Bytes, since Safari's private windows store no Blob.
  writeBytes: (name, bytes) => set(name, bytes, store),
  copy: async (name, uri) => set(name, await (await fetch(uri)).arrayBuffer(), store),
  readText: (name) => get<string>(name, store),
  async uri(name) {
    const bytes = addresses.has(name) ? undefined : await get<BufferSource>(name, store);
    if (bytes && !addresses.has(name)) addresses.set(name, URL.createObjectURL(new Blob([bytes])));
    return addresses.get(name);
  },
  async open(uri) {
    const blob = await blobAt(uri);
    return {
      size: blob.size,
      read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    };
  },
  remove(name) {
    revoke(name);
    return del(name, store);
  },
  clear() {
    [...addresses.keys()].forEach(revoke);
    return clear(store);
  },
};
