import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connectDatabase } from '../../src/infrastructure/database/database';
import { createLogger } from '../../src/infrastructure/logger';
import { startSmtpServer } from '../smtp-server';
import { startPaymentProcessor } from './payment-processor';
import { ServerProcess } from './server-process';

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** Creates what the processes of one production deployment share: secrets, a media volume, SMTP and a processor. */
export async function createDeployment(databaseUrl: string) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'paid-messaging-media-'));
  const smtp = await startSmtpServer();
  const processor = await startPaymentProcessor();
  const database = connectDatabase({ databaseUrl, poolSize: 1, logger: createLogger('silent') });
  const servers: ServerProcess[] = [];
  const sharedEnvironment = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '4',
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_BASE_URL: 'https://127.0.0.1',
    MEDIA_DIRECTORY: mediaDirectory,
    SIGNING_SECRET: randomBytes(32).toString('base64'),
    ENCRYPTION_SECRET: randomBytes(32).toString('base64'),
    TURN_SECRET: randomBytes(32).toString('base64'),
    TURN_URLS: 'turn:127.0.0.1:3478',
    SUPPORT_EMAIL: 'support@example.com',
    MAIL_FROM: 'no-reply@example.com',
    SMTP_URL: smtp.url,
    PAYMENT_PROVIDER_MODULE: path.join(import.meta.dirname, 'payment-provider.js'),
    TEST_PROCESSOR_URL: processor.url,
    // No test registers a push token. If one did, its push would get a 404 from the processor on 127.0.0.1.
    EXPO_BASE_URL: processor.url,
  };

  return {
    sharedEnvironment,
    mediaDirectory,
    smtp,
    processor,
    database,

    async startServer(environment: NodeJS.ProcessEnv = {}, wrapperCommand?: string[]) {
      const server = new ServerProcess({ ...sharedEnvironment, ...environment }, wrapperCommand);
      servers.push(server);
      await server.startProcess();
      return server;
    },

    /** Returns the absolute path of every file on the media volume. */
    async listMediaFiles() {
      const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
    },

    async stopDeployment() {
      await Promise.all(servers.map((server) => server.stopProcess('SIGKILL')));
      await Promise.all([this.smtp.stopServer(), processor.stopServer(), database.$client.end()]);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
