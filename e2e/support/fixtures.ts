import { test as baseTest, type Page } from '@playwright/test';
import { startDevServer, type DevServer } from '@reach/test-support/dev-server';
import { TestApi, type Account } from '@reach/test-support/test-api';

const SERVER_START_TIMEOUT_MS = 180_000;

interface OpenAppOptions {
  /** Starts signed in. */
  account?: Account;
  path?: string;
}

interface TestFixtures {
  /** Set with `test.use({ hasDemoData: true })`. */
  hasDemoData: boolean;
  /** The client of this test file's own server. */
  api: TestApi;
  /** Opens the app in a new page. Each page has its own storage, like a separate phone. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
}

interface WorkerFixtures {
  /** Playwright has no file scope, so the worker keeps one server and replaces it when `key` changes. */
  serverCache: { key?: string; server?: DevServer };
}

/** Runs before every page load. A reload keeps whatever the app has stored since the first one. */
function seedStorage({ apiUrl, storedSession }: { apiUrl: string; storedSession?: string }) {
  if (window !== window.top || sessionStorage.getItem('preview.apiUrl')) return;
  sessionStorage.setItem('preview.apiUrl', apiUrl);
  if (storedSession) sessionStorage.setItem('session', storedSession);
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  hasDemoData: [false, { option: true }],

  serverCache: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const serverCache: WorkerFixtures['serverCache'] = {};
      await provide(serverCache);
      await serverCache.server?.stopServer();
    },
    { scope: 'worker' },
  ],

  api: [
    async ({ serverCache, hasDemoData }, provide, testInfo) => {
      const key = `${testInfo.file}:${hasDemoData}`;
      if (!serverCache.server || serverCache.key !== key) {
        await serverCache.server?.stopServer();
        serverCache.server = await startDevServer({ hasDemoData });
        serverCache.key = key;
      }
      await provide(new TestApi(serverCache.server.apiUrl));
    },
    { timeout: SERVER_START_TIMEOUT_MS },
  ],

  openApp: async ({ api, context }, provide) => {
    await provide(async ({ account, path = '/' } = {}) => {
      const page = await context.newPage();
      const storedSession = account && (await api.createStoredSession(account));
      await page.addInitScript(seedStorage, { apiUrl: api.apiUrl, storedSession });
      await page.goto(`${process.env.PREVIEW_URL}${path}`);
      return page;
    });
  },
});
