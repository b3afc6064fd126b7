import { defineConfig } from 'vitest/config';

const SERVER_TIMEOUTS = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 15_000, interval: 20 } },
};

export default defineConfig({
  test: {
    // Each server test file opens up to 16 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
    projects: [
      { test: { name: 'packages', include: ['packages/*/src/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['apps/server/{src,dev,test}/**/*.test.ts'],
          exclude: ['apps/server/test/{faults,production}/**'],
          globalSetup: 'apps/server/test/global-setup.ts',
          ...SERVER_TIMEOUTS,
        },
      },
      {
        test: {
          name: 'production',
          include: ['apps/server/test/production/*.test.ts'],
          globalSetup: 'apps/server/test/production/global-setup.ts',
          ...SERVER_TIMEOUTS,
        },
      },
    ],
  },
});
