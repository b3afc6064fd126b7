import { afterAll } from 'vitest';
import { createTemporaryDatabase } from '../test-database';
import { createDeployment } from './deployment';

/** Creates a deployment on an empty database. Call it once at the top level of a test file, whose tests share it. */
export async function createFileDeployment() {
  const temporaryDatabase = await createTemporaryDatabase();
  const deployment = await createDeployment(temporaryDatabase.url);
  afterAll(async () => {
    await deployment.stopDeployment();
    await temporaryDatabase.dropDatabase();
  });
  return deployment;
}
