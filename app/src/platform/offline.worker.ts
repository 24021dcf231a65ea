/** The service worker. The build fills in the two constants. */
declare const VERSION: string;
declare const FILES: string[];

interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

const worker = globalThis as unknown as {
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
};

async function install(): Promise<void> {
  await (await caches.open(VERSION)).addAll(FILES);
  await worker.skipWaiting();
}

/** The release before this one stays, since an open page may yet ask for one of its screens. */
async function activate(): Promise<void> {
  const older = (await caches.keys()).filter((name) => name !== VERSION).slice(0, -1);
  await Promise.all(older.map((name) => caches.delete(name)));
  await worker.clients.claim();
}

async function answer(path: string, request: Request): Promise<Response> {
  const cache = await caches.open(VERSION);
  const options = { ignoreVary: true };
  const kept =
    (await cache.match(path, options)) ?? (path.startsWith('/_expo/') ? await caches.match(path, options) : undefined);
  if (kept) return kept;
  const response = await fetch(request);
  // The plate and QR readers are large, so they are kept on first use.
  if (response.status === 200 && path.startsWith('/vendor/')) await cache.put(path, response.clone());
  return response;
}

worker.addEventListener('install', (event) => event.waitUntil(install()));
worker.addEventListener('activate', (event) => event.waitUntil(activate()));
worker.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== location.origin || event.request.method !== 'GET') return;
  if (/^\/($|app\/|join$)/.test(pathname)) event.respondWith(answer('/index.html', event.request));
  else if (FILES.includes(pathname) || /^\/(_expo|vendor)\//.test(pathname))
    event.respondWith(answer(pathname, event.request));
});

export {};
