import { describe, vi } from 'vitest';
import { callServer, fetchBody, openEventSocket, sendDm } from '../production/user-actions';
import { RECOVERY_WAIT_OPTIONS, test, waitUntilSettled } from './fixtures';
import { listDataLosses, LOAD_ENVIRONMENT, startLoad } from './load';

const ERROR_LOG_LEVEL = 50;

function waitForLoggedError(server) {
  return vi.waitUntil(() => server.logEntries.some((entry) => entry.level === ERROR_LOG_LEVEL), RECOVERY_WAIT_OPTIONS);
}

// These tests stop the file's cluster, so they run one at a time. None of them restarts a server process.
describe('a PostgreSQL outage', { concurrent: false }, () => {
  test('under load, with crash recovery, loses no acknowledged request', async ({ cluster, deployment, expect }) => {
    const server = await deployment.startServer(LOAD_ENVIRONMENT);
    const load = await startLoad(deployment, [server]);

    await cluster.stopCluster('immediate');
    await waitForLoggedError(server);
    await cluster.startCluster();
    const acknowledgedDms = await load.stopLoad();
    await waitUntilSettled(deployment);

    expect(await listDataLosses(deployment, server, acknowledgedDms)).toEqual([]);
  });

  test('during a job is followed by the settlement of its payment', async ({
    cluster,
    deployment,
    server,
    parties,
    expect,
  }) => {
    const requestId = await sendDm(server, parties);
    const decline = fetchBody(server, parties.creator, `POST /v1/requests/${requestId}/decline`);
    await new Promise((resolve) => {
      deployment.processor.gateway.runBeforeNextResponse(() =>
        decline.then(() => cluster.stopCluster('fast')).then(resolve),
      );
    });
    await waitForLoggedError(server);

    await cluster.startCluster();
    await waitUntilSettled(deployment);

    expect(await deployment.processor.listHoldStatuses()).toEqual(['voided']);
  });

  test('fails the health check only while it lasts', async ({ cluster, server, expect }) => {
    await cluster.stopCluster('fast');
    const duringOutage = await callServer(server, null, 'GET /health');
    await cluster.startCluster();
    const afterOutage = await callServer(server, null, 'GET /health');

    expect([duringOutage.status, afterOutage.status]).toEqual([503, 200]);
  });

  test('makes event sockets reconnect, and they receive events again', async ({ cluster, server, parties, expect }) => {
    const oldSocket = await openEventSocket(server, parties.creator);
    await cluster.stopCluster('fast');
    await cluster.startCluster();
    await oldSocket.closeCode;
    const newSocket = await openEventSocket(server, parties.creator);

    const requestId = await sendDm(server, parties);

    expect(await newSocket.waitForMessage('request.created')).toEqual({ type: 'request.created', requestId });
  });
});
