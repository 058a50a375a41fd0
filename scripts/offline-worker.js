// The built site's service worker. scripts/offline.mjs puts BUILD, its name and files, above this line.
/* global BUILD */

const PATIENCE_MS = 2000;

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

/** The server goes first, so the stored copy hides a newer build only while the signal is too weak to fetch it. */
async function answer(request) {
  const file = request.mode === 'navigate' ? '/index.html' : request.url;
  const fetching = fetch(request).catch(() => Response.error());
  const stored = await caches.match(file, { cacheName: BUILD.name, ignoreSearch: true });
  if (!stored) return fetching;
  const deadline = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, stored));
  const response = await Promise.race([fetching, deadline]);
  // A plain static server has no file for a route such as /history, nor those of the build before.
  return response.type === 'error' || response.status === 404 ? stored : response;
}

self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));
self.addEventListener('fetch', (event) => {
  const { method, url } = event.request;
  if (method === 'GET' && new URL(url).origin === location.origin) event.respondWith(answer(event.request));
});
