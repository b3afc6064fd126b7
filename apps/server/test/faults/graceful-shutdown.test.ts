import { describe, vi } from 'vitest';
import { fetchBody, openEventSocket, sendDm, submitRequest } from '../production/user-actions';
import { RECOVERY_WAIT_OPTIONS, test, waitUntilSettled } from './fixtures';
import { startCall, startUpload } from './start-activity';

async function beginShutdown(server) {
  void server.stopProcess('SIGTERM');
  await vi.waitUntil(() => server.listLogEntries('Process stopping').length > 0, RECOVERY_WAIT_OPTIONS);
}

describe('SIGTERM', () => {
  test('lets a checkout finish', async ({ deployment, server, parties, expect }) => {
    deployment.processor.gateway.runBeforeNextResponse(() => beginShutdown(server));

    const response = await submitRequest(server, parties);

    expect(response.body.status).toBe('pending');
    expect(await server.exitCode).toBe(0);
  });

  test('lets an upload finish', async ({ deployment, server, parties, expect }) => {
    const upload = await startUpload({ deployment, server, parties });
    await beginShutdown(server);

    upload.sendRemainder();

    expect(await upload.result).toBe(204);
    expect(await server.exitCode).toBe(0);
  });

  test('lets a running job finish', async ({ deployment, server, parties, expect }) => {
    const requestId = await sendDm(server, parties);
    deployment.processor.gateway.runBeforeNextResponse(() => beginShutdown(server));

    await fetchBody(server, parties.creator, `POST /v1/requests/${requestId}/decline`);

    expect(await server.exitCode).toBe(0);
    await waitUntilSettled(deployment);
  });

  test('records the departure of each party of a call', async ({ deployment, server, parties, expect }) => {
    await startCall({ deployment, server, parties });

    const exitCode = await server.stopProcess('SIGTERM');

    const { rows } = await deployment.database.execute('select left_at is not null as "hasLeft" from call_presences');
    expect(rows).toEqual([{ hasLeft: true }, { hasLeft: true }]);
    expect(exitCode).toBe(0);
  });

  test('does not wait for a client that has stopped reading its socket', async ({ server, parties, expect }) => {
    const { socket } = await openEventSocket(server, parties.seeker);
    socket.pause();

    expect(await server.stopProcess('SIGTERM')).toBe(0);
  });

  test('ends the process with exit code 1 when an upload stalls', async ({ deployment, server, parties, expect }) => {
    await startUpload({ deployment, server, parties });

    expect(await server.stopProcess('SIGTERM')).toBe(1);
  });
});
