import { describe } from 'vitest';
import { bookCall, fetchBody, sendDm, setRequestColumns, uploadReply } from '../production/user-actions';
import { RECOVERY_WAIT_OPTIONS, test, waitUntilSettled } from './fixtures';

/**
 * Runs `causeCall`, and kills the server `before` or `after` the processor applies the next call of `kind`.
 * Resolves when the server has started again.
 */
async function crashAtGatewayCall({ deployment, server, kind, moment }, causeCall) {
  const { gateway } = deployment.processor;
  gateway.interceptOperation = async (idempotencyKey, applyOperation) => {
    if (!idempotencyKey.endsWith(`:${kind}`)) return applyOperation();
    if (moment === 'after') await applyOperation();
    await server.stopProcess('SIGKILL');
    throw new Error(`The caller was killed: idempotencyKey=${idempotencyKey}`);
  };
  await Promise.allSettled([causeCall(), server.exitCode]);
  gateway.interceptOperation = undefined;
  await server.startProcess();
}

test.for([
  { moment: 'before', expectedHolds: [] },
  { moment: 'after', expectedHolds: ['voided'] },
])(
  'SIGKILL $moment authorize leaves no hold when the client never repeats the checkout',
  async ({ moment, expectedHolds }, { deployment, server, parties, expect }) => {
    await crashAtGatewayCall({ deployment, server, kind: 'hold', moment }, () => sendDm(server, parties));

    await waitUntilSettled(deployment);

    expect(await deployment.processor.listHoldStatuses()).toEqual(expectedHolds);
  },
);

describe.each(['before', 'after'])('SIGKILL %s', (moment) => {
  test('authorize leaves one hold when the client repeats the checkout', async ({
    deployment,
    server,
    parties,
    expect,
  }) => {
    const sendCheckout = () => sendDm(server, parties, { idempotencyKey: 'same-key' });
    await crashAtGatewayCall({ deployment, server, kind: 'hold', moment }, sendCheckout);

    await sendCheckout();
    await waitUntilSettled(deployment);

    expect(await deployment.processor.listHoldStatuses()).toEqual(['held']);
  });

  test("the renewal of a call's hold leaves only the new hold", async ({ deployment, server, parties, expect }) => {
    const requestId = await bookCall(server, parties);

    await crashAtGatewayCall({ deployment, server, kind: 'hold', moment }, () =>
      setRequestColumns(deployment, requestId, { holdExpiresAt: new Date() }),
    );

    await expect.poll(deployment.processor.listHoldStatuses, RECOVERY_WAIT_OPTIONS).toEqual(['voided', 'held']);
    await waitUntilSettled(deployment);
  });

  test('capture charges the Seeker once', async ({ deployment, server, parties, expect }) => {
    const requestId = await sendDm(server, parties);
    await crashAtGatewayCall({ deployment, server, kind: 'capture', moment }, () =>
      uploadReply(server, parties, requestId),
    );

    await waitUntilSettled(deployment);

    expect(await deployment.processor.listHoldStatuses()).toEqual(['captured']);
  });

  test('void releases the hold', async ({ deployment, server, parties, expect }) => {
    const requestId = await sendDm(server, parties);
    await crashAtGatewayCall({ deployment, server, kind: 'void', moment }, () =>
      fetchBody(server, parties.creator, `POST /v1/requests/${requestId}/decline`),
    );

    await waitUntilSettled(deployment);

    expect(await deployment.processor.listHoldStatuses()).toEqual(['voided']);
  });

  test('refund returns the fee', async ({ deployment, server, parties, expect }) => {
    const requestId = await sendDm(server, parties);
    await uploadReply(server, parties, requestId);
    await crashAtGatewayCall({ deployment, server, kind: 'refund', moment }, () =>
      fetchBody(server, parties.creator, `POST /v1/requests/${requestId}/refund`),
    );

    await waitUntilSettled(deployment);

    expect(await deployment.processor.listHoldStatuses()).toEqual(['refunded']);
  });
});
