// Keeps the web build's own files, so that the app starts with no network. It stores nobody's data.
// The build puts in RELEASE, so each release is a new worker, which replaces the one before and its files.
/* global RELEASE */

const CACHE = `app-${RELEASE.id}`;

/** How long a start waits for the newest page. With bad reception a request hangs rather than fails. */
const PATIENCE = 3000;

async function keepFiles() {
  const cache = await caches.open(CACHE);
  // The page's address has no fingerprint, and a later release may be out by now.
  await cache.add(new Request('/', { cache: 'reload', integrity: RELEASE.pageIntegrity }));
  // One at a time, which leaves a thin line free for the app.
  for (const file of RELEASE.files) await cache.add(file);
  await self.skipWaiting();
}

async function dropEarlierReleases() {
  for (const name of await caches.keys())
    if (name.startsWith('app-') && name !== CACHE) await caches.delete(name);
}

const kept = (path) => caches.match(path, { cacheName: CACHE, ignoreVary: true });

async function newestPage(request) {
  const asked = fetch(request);
  const answer = await Promise.race([
    asked.catch(() => undefined),
    new Promise((resolve) => setTimeout(resolve, PATIENCE)),
  ]);
  return answer && answer.status < 500 ? answer : ((await kept('/')) ?? asked);
}

self.addEventListener('install', (event) => event.waitUntil(keepFiles()));
self.addEventListener('activate', (event) => event.waitUntil(dropEarlierReleases()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (RELEASE.files.includes(pathname))
    event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
  else if (request.mode === 'navigate') event.respondWith(newestPage(request));
});
