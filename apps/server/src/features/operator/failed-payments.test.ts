import { describe, expect, test } from 'vitest';
import { runDueJobs } from '../../../dev/run-jobs';
import {
  createCreator,
  createPendingDm,
  createScheduledCall,
  createSeeker,
  markDelivered,
} from '../../../test/factories';
import { createTestContext } from '../../../test/test-context';
import { openConsolePage } from '../../../test/web-client';

const context = await createTestContext();

describe('failed payments', () => {
  async function declineRenewal(handle) {
    const seeker = await createSeeker(context, { cardBehavior: 'decline_after_first' });
    const creator = await createCreator(context, { handle, callEnabled: true });
    await createScheduledCall(context, { seeker, creator, callStart: '2027-01-31T00:00:00.000Z' });
    context.clock.setNow('2027-01-29T01:00:00.000Z');
    await runDueJobs(context, ['renew-holds']);
  }

  test('lists a declined renewal', async () => {
    await declineRenewal('awaiting_card');

    const page = await openConsolePage(context, '/operator/payments');

    expect(page.text).toContain('@awaiting_card New hold declined');
  });

  test('lists a call that was cancelled for lack of a card as closed', async () => {
    await declineRenewal('never_paid');
    context.clock.advanceTime({ days: 1 });
    await runDueJobs(context, ['renew-holds']);

    const page = await openConsolePage(context, '/operator/payments?status=closed');

    expect(page.text).toContain('@never_paid Closed unpaid');
  });

  test('lists a capture that is unconfirmed after 10 minutes', async () => {
    const creator = await createCreator(context, { handle: 'unsettled' });
    await markDelivered(context, await createPendingDm(context, { creator }));
    context.clock.advanceTime({ minutes: 10 });

    const page = await openConsolePage(context, '/operator/payments');

    expect(page.text).toContain('@unsettled Charge not confirmed');
  });
});
