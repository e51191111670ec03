/** The app's own keys. The login is the Firebase SDK's, and is neither exported nor replaced. */
const OWN = 'branchline:';

/** Closes the app, but stays where its storage can be reached. */
async function closeApp(page) {
  await page.route('/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto('/closed');
}

export const unsentKinds = (page) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .flatMap(([key, text]) => (key.includes(':outbox:') ? JSON.parse(text).kind : []))
      .sort(),
  );

/** The app's part of localStorage, and its file store, as JSON. */
export async function exportStorage(page) {
  await closeApp(page);
  return page.evaluate(async (own) => {
    const resultOf = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    function encode(value) {
      if (typeof value === 'string') return value;
      const base64 = btoa(Array.from(new Uint8Array(value), (byte) => String.fromCharCode(byte)).join(''));
      return value instanceof ArrayBuffer ? { $buffer: base64 } : { $bytes: base64 };
    }
    const store = (await resultOf(indexedDB.open('branchline')))
      .transaction('account')
      .objectStore('account');
    const [names, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(resultOf));
    return {
      localStorage: Object.fromEntries(
        Object.entries(localStorage)
          .filter(([key]) => key.startsWith(own))
          .sort(),
      ),
      files: Object.fromEntries(names.map((name, index) => [name, encode(values[index])])),
    };
  }, OWN);
}

/** Closes the app and leaves it exactly this storage. */
export async function replaceStorage(page, stored) {
  await closeApp(page);
  await page.evaluate(
    async ([own, { localStorage: items, files }]) => {
      for (const key of Object.keys(localStorage)) if (key.startsWith(own)) localStorage.removeItem(key);
      for (const [key, text] of Object.entries(items)) localStorage.setItem(key, text);

      function decode(value) {
        if (typeof value === 'string') return value;
        const bytes = Uint8Array.from(atob(value.$bytes ?? value.$buffer), (letter) => letter.charCodeAt(0));
        return '$buffer' in value ? bytes.buffer : bytes;
      }
      indexedDB.deleteDatabase('branchline');
      const opening = indexedDB.open('branchline');
      opening.onupgradeneeded = () => {
        const store = opening.result.createObjectStore('account');
        for (const [name, value] of Object.entries(files)) store.put(decode(value), name);
      };
      await new Promise((onsuccess, onerror) => Object.assign(opening, { onsuccess, onerror }));
      opening.result.close();
    },
    [OWN, stored],
  );
}
