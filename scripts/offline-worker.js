// The built site's service worker. scripts/offline.mjs puts BUILD, its name and files, above this line.
/* global BUILD */

async function storeBuild() {
  const cache = await caches.open(BUILD.name);
  await cache.addAll(BUILD.files.map((file) => new Request(file, { cache: 'no-cache' })));
  await self.skipWaiting();
}

async function dropOtherBuilds() {
  const others = (await caches.keys()).filter((name) => name !== BUILD.name);
  await Promise.all(others.map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** The server always goes first, so the stored copy can never hide a newer build. */
async function answer(request) {
  const isPage = request.mode === 'navigate';
  const response = await fetch(request).catch(() => Response.error());
  // A plain static server has no file for a route such as /history.
  if (response.type !== 'error' && !(isPage && response.status === 404)) return response;
  const file = isPage ? '/index.html' : request.url;
  return (await caches.match(file, { cacheName: BUILD.name, ignoreSearch: true })) ?? response;
}

self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));
self.addEventListener('fetch', (event) => {
  const { method, url } = event.request;
  if (method === 'GET' && new URL(url).origin === location.origin) event.respondWith(answer(event.request));
});
