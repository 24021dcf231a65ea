import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { foundCompany, type CompanyOptions, type Member } from './member';
import { launchServer } from './server';

type Server = Awaited<ReturnType<typeof launchServer>>;

/** Keeping the whole app costs more than starting it, so the app's request to do so waits for `readyForOffline`. */
function holdServiceWorker() {
  // A sandboxed frame has none, and throws when asked.
  if (window !== top || !navigator.serviceWorker) return;
  const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
  const released = new Promise((resolve) => (window.releaseServiceWorker = resolve));
  navigator.serviceWorker.register = (...given) => released.then(() => register(...given));
}

async function prepare(context, faults) {
  await context.addInitScript(holdServiceWorker);
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack ?? error.error().message}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (/^(http|ws)/.test(url.protocol) && !['localhost', '127.0.0.1'].includes(url.hostname))
      faults.push(`Outside request: ${url}`);
  });
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
}

/** Every test runs against the real server, and fails on an uncaught error or a request to an outside host. */
export const test = base.extend<
  {
    faults: string[];
    newDevice: (options?: BrowserContextOptions) => Promise<Page>;
    newCompany: (options?: CompanyOptions) => Promise<Member>;
  },
  { server: Server }
>({
  server: [
    async ({}, provide) => {
      const server = await launchServer();
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],
  baseURL: async ({ server }, provide) => {
    await server.start();
    await provide(server.url);
  },
  faults: async ({}, provide) => {
    const faults = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },
  context: async ({ context, faults }, provide) => {
    await prepare(context, faults);
    await provide(context);
  },
  /** Another browser profile. */
  newDevice: async ({ browser, baseURL, faults }, provide) => {
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      await prepare(context, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  /** Set up by the real client in Node, which is far quicker than by the screens. Gives its master, Sam Carter. */
  newCompany: async ({ baseURL }, provide) => {
    const opened = [];
    await provide((options) => foundCompany(baseURL, options, opened));
    await Promise.all(opened.map(({ client }) => client.close()));
  },
});

export { wide } from './browser';
export { expect };
