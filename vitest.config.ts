import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each server test file opens up to 11 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
    projects: [
      { test: { name: 'packages', include: ['packages/*/src/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['apps/server/{src,dev,test}/**/*.test.ts'],
          globalSetup: 'apps/server/test/global-setup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 15_000, interval: 20 } },
        },
      },
    ],
  },
});
