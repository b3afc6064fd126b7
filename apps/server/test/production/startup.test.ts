import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { createFileDeployment } from './file-deployment';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../dist');

const deployment = await createFileDeployment();

describe('the server refuses to start', () => {
  test('and names each missing or weak setting, without its value', async () => {
    const environment = { SIGNING_SECRET: undefined, ENCRYPTION_SECRET: 'hunter2', TURN_SECRET: 'a'.repeat(64) };

    const error = await deployment.startServer({ ...environment, PAYMENT_PROVIDER_MODULE: undefined }).catch(String);

    expect(error.trim().split('\n')).toEqual([
      'Error: Server ended: exitCode=1',
      'Invalid configuration:',
      '  SIGNING_SECRET: is required',
      '  ENCRYPTION_SECRET: is too weak; generate one with `openssl rand -base64 32`',
      '  PAYMENT_PROVIDER_MODULE: is required, because no payment processor is built in; see docs/operations.md',
      '  TURN_SECRET: is too weak; generate one with `openssl rand -base64 32`',
    ]);
  });

  test('when the media directory cannot be created', async () => {
    const start = deployment.startServer({ MEDIA_DIRECTORY: path.join(BUILD_DIRECTORY, 'main.js') });

    await expect(start).rejects.toThrow('MEDIA_DIRECTORY is not writable');
  });
});
