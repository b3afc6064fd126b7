import { MINUTE_MS, SECOND_MS } from '@reach/contracts/durations';
import { test as baseTest, vi } from 'vitest';
import { users } from '../../src/infrastructure/database/schema/users';
import { listPaymentViolations } from '../payment-audit';
import { createDeployment, type Deployment } from '../production/deployment';
import { signUpParties } from '../production/user-actions';
import { createPostgresCluster } from './postgres-cluster';

/** The guarantee under test: everything has recovered 5 minutes after a fault ends. */
export const RECOVERY_WAIT_OPTIONS = { timeout: 5 * MINUTE_MS, interval: SECOND_MS };

/** Each file has its own PostgreSQL cluster, and each test its own database, media volume and processes. */
export const test = baseTest
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  .extend('cluster', { scope: 'file' }, async ({}, { onCleanup }) => {
    const cluster = await createPostgresCluster();
    onCleanup(() => cluster.deleteCluster());
    return cluster;
  })
  .extend('deployment', async ({ cluster }, { onCleanup }) => {
    const deployment = await createDeployment(await cluster.createDatabase());
    onCleanup(() => deployment.stopDeployment());
    return deployment;
  })
  .extend('server', ({ deployment }) => deployment.startServer())
  .extend('parties', ({ deployment, server }) => signUpParties(deployment, server));

/** Waits until every payment has settled and the processor, ledger, requests and invoices agree. */
export async function waitUntilSettled({ database, processor }: Deployment) {
  await vi.waitFor(async () => {
    const userIds = (await database.select().from(users)).map((user) => user.id);
    const violations = await listPaymentViolations(database, await processor.gateway.listHolds(), userIds);
    if (violations.length > 0) throw new Error(`Payments are inconsistent:\n${violations.join('\n')}`);
  }, RECOVERY_WAIT_OPTIONS);
}
