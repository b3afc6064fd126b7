import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const SERVER_TIMEOUTS = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 15_000, interval: 20 } },
};

// It must be the first importer of Expo's SDK, which reads its base URL only once.
const PUSH_SENDER_TEST_PATH = 'apps/server/src/features/notifications/expo-push-sender.test.ts';

export default defineConfig({
  test: {
    // Each server test file opens up to 16 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      { test: { name: 'packages', include: ['packages/*/src/**/*.test.ts'], isolate: false } },
      { test: { name: 'push-sender', include: [PUSH_SENDER_TEST_PATH], ...SERVER_TIMEOUTS } },
      {
        test: {
          name: 'server',
          include: ['apps/server/{src,dev,test}/**/*.test.ts'],
          exclude: ['apps/server/test/{faults,production}/**', PUSH_SENDER_TEST_PATH],
          // A worker imports the server once. Each file still has its own database and context.
          isolate: false,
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
