// Keeps the app's own files, so that it starts with no network. It never touches a call to the server.
const CACHE = "app-files";
const PAGE = self.registration.scope;
const PATIENCE_MS = 2000;

const isHashed = (url) => url.startsWith(`${PAGE}_expo/`) || url.startsWith(`${PAGE}assets/`);

async function hashedFile(url) {
  const cache = await caches.open(CACHE);
  const kept = await cache.match(url, { ignoreVary: true });
  if (kept) return kept;
  const response = await fetch(url);
  if (response.ok) await cache.put(url, response.clone()).catch(() => undefined);
  return response;
}

/** The page is kept only once its scripts are, and the scripts of the page before it then go. */
async function keepPage(response) {
  const html = await response.clone().text();
  const scripts = [...html.matchAll(/<script src="([^"]+)"/g)]
    .map(([, path]) => new URL(path, PAGE).href)
    .filter(isHashed);
  const fetched = await Promise.all(scripts.map(hashedFile));
  if (scripts.length === 0 || !fetched.every(({ ok }) => ok)) return;
  const cache = await caches.open(CACHE);
  await cache.put(PAGE, response);
  const outdated = (await cache.keys()).filter(({ url }) => url.startsWith(`${PAGE}_expo/`) && !scripts.includes(url));
  await Promise.all(outdated.map((request) => cache.delete(request)));
}

/** The server's page if it comes soon, or else the kept one. */
async function page(event) {
  const fresh = fetch(PAGE);
  event.waitUntil(fresh.then((response) => response.ok && keepPage(response.clone())).catch(() => undefined));
  const kept = await caches.match(PAGE, { ignoreVary: true });
  if (!kept) return fresh;
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([fresh, tooSlow]).catch(() => undefined);
  return response?.ok ? response : kept;
}

self.addEventListener("install", (event) =>
  event.waitUntil(
    fetch(PAGE)
      .then(keepPage)
      .then(() => self.skipWaiting()),
  ),
);

self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

// The first page lists what it loaded before this worker existed.
self.addEventListener("message", (event) =>
  event.waitUntil(Promise.allSettled(event.data.filter(isHashed).map(hashedFile))),
);

self.addEventListener("fetch", (event) => {
  if (event.request.mode === "navigate") event.respondWith(page(event));
  else if (isHashed(event.request.url)) event.respondWith(hashedFile(event.request.url));
});
