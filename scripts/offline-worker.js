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
  try {
    return await fetch(request);
  } catch {
    const file = request.mode === 'navigate' ? '/index.html' : request.url;
    return (await caches.match(file, { cacheName: BUILD.name, ignoreSearch: true })) ?? Response.error();
  }
}

self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));
self.addEventListener('fetch', (event) => {
  const { method, url } = event.request;
  if (method === 'GET' && new URL(url).origin === location.origin) event.respondWith(answer(event.request));
});
