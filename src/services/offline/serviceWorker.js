/* global APP_FILES -- the web app's files and their hashes, put here by the build */
import { getCacheKeyForURL, matchPrecache, precache } from 'workbox-precaching';

// The computer's own server answers or refuses at once, so asking it first costs a launch nothing,
// and a new build shows at the first one. Any other network can keep a request waiting.
const IS_SERVER_LOCAL = ['127.0.0.1', 'localhost'].includes(self.location.hostname);

precache(APP_FILES);

// An open page has loaded all that it needs, so nothing changes under it. Waiting for it to close
// would let one forgotten tab hold back every update.
self.addEventListener('install', () => self.skipWaiting());

async function answer(request, file) {
  // A file whose name holds its hash has no other key, and is the same in every build.
  const canChange = getCacheKeyForURL(file) !== file;
  if (IS_SERVER_LOCAL && canChange) {
    const fresh = await fetch(request).catch(() => null);
    if (fresh?.ok) return fresh;
  }
  return (await matchPrecache(file)) ?? fetch(request);
}

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  const file = origin + pathname.replace(/\/$/, '/index.html');
  // All else, such as the plug-in's files, is left to the browser.
  if (getCacheKeyForURL(file)) event.respondWith(answer(event.request, file));
});
