import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, inject } from 'vitest';
import { readDevSettings } from '../dev/dev-settings';
import { FakeCardTokenizer, type CardSetupRecord } from '../dev/fakes/fake-card-tokenizer';
import { createBaseContext } from '../src/base-context';
import { createServer } from '../src/server';
import {
  MemoryCollection,
  START_TIME,
  testCallRoom,
  TestClock,
  TestMailer,
  TestPaymentGateway,
  TestPushSender,
} from './fakes';
import { createTemporaryDatabase } from './test-database';

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/**
 * Starts a server on its own database and media directory. Call it once at the top level of a test file.
 * The file's tests share the data, so each creates its own users. The clock is reset before each test, and
 * jobs run only when a test calls `runQueuedJobs` or `runDueJobs`.
 */
export async function createTestContext(environment: Record<string, string> = {}) {
  const temporaryDatabase = await createTemporaryDatabase(inject('templateDatabaseName'));
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'paid-messaging-media-'));
  const settings = readDevSettings({
    DATABASE_URL: temporaryDatabase.url,
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: 'debug',
    ...environment,
  });

  const logLines: string[] = [];
  const clock = new TestClock();
  const context = {
    ...createBaseContext(settings, { write: (line) => logLines.push(line) }),
    clock,
    mailer: new TestMailer(),
    pushSender: new TestPushSender(),
    paymentGateway: new TestPaymentGateway(clock),
    cardTokenizer: new FakeCardTokenizer(new MemoryCollection<CardSetupRecord>()),
    callRoom: testCallRoom,
  };
  const app = await createServer(context);
  const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });

  beforeEach(() => {
    clock.setNow(START_TIME);
    context.mailer.isAvailable = true;
    context.paymentGateway.interceptOperation = undefined;
  });
  afterAll(async () => {
    app.server.closeAllConnections();
    await app.close();
    await context.database.$client.end();
    await temporaryDatabase.dropDatabase();
    await rm(mediaDirectory, { recursive: true, force: true });
  });
  return Object.assign(context, { app, baseUrl, logLines });
}
