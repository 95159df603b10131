/// <reference lib="webworker" />
// Runs in the browser, and keeps one release of the app's own files so that it opens offline.

declare const self: ServiceWorkerGlobalScope
/** Filled in by the build. */
declare const RELEASE: { name: string; paths: string[] }

async function keepRelease() {
  const cache = await caches.open(RELEASE.name)
  await cache.addAll(RELEASE.paths.map((path) => new Request(path, { cache: 'no-cache' })))
  await self.skipWaiting()
}

async function dropOtherReleases() {
  const others = (await caches.keys()).filter((name) => name !== RELEASE.name)
  await Promise.all(others.map((name) => caches.delete(name)))
  await self.clients.claim()
}

async function keptOrFetched(path: string, request: Request) {
  const kept = await caches.match(path, { cacheName: RELEASE.name, ignoreVary: true })
  return kept ?? fetch(request)
}

self.addEventListener('install', (event) => event.waitUntil(keepRelease()))
self.addEventListener('activate', (event) => event.waitUntil(dropOtherReleases()))

self.addEventListener('fetch', (event) => {
  const { request } = event
  const { origin, pathname } = new URL(request.url)
  if (request.method !== 'GET' || origin !== self.location.origin) return
  if (/^\/(api|health)(\/|$)/.test(pathname)) return
  // Every screen's address is the same page. It comes from here even online: a weak signal would
  // otherwise hold up the start.
  const isFile = RELEASE.paths.includes(pathname)
  if (isFile || request.mode === 'navigate') {
    event.respondWith(keptOrFetched(isFile ? pathname : '/', request))
  }
})

export {}
