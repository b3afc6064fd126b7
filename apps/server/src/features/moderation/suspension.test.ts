import { describe, expect, test } from 'vitest';
import { runQueuedJobs } from '../../../dev/run-jobs';
import { callApi, fetchResult } from '../../../test/api-client';
import { createCallAtMinute, joinCall, setCallMinute } from '../../../test/call-factories';
import { openEventSocket } from '../../../test/event-socket';
import { createPendingDm, createSeeker, listHoldStatuses, suspendAccount } from '../../../test/factories';
import { createTestContext } from '../../../test/test-context';
import { runTransaction } from '../../infrastructure/database/database';
import { createSession } from '../auth/sessions';
import { restoreUser } from './suspension';

const context = await createTestContext();

describe('suspension', () => {
  test('keeps the outcome of a call that ended before the job finalized it', async () => {
    const request = await createCallAtMinute(context, 0);
    await (await joinCall(context, request, 'creator')).leaveCall();
    setCallMinute(context, request, 15);

    await suspendAccount(context, request.seeker);

    expect((await fetchResult(context, request.creator, `GET /v1/requests/${request.id}`)).status).toBe('completed');
  });

  test.each(['seeker', 'creator'])('of the %s refunds a call that starts in an hour', async (role) => {
    const request = await createCallAtMinute(context, -60);

    await suspendAccount(context, request[role]);
    await runQueuedJobs(context);

    expect(await listHoldStatuses(context, request.seeker)).toEqual(['voided']);
  });

  test("closes the user's event socket", async () => {
    const seeker = await createSeeker(context);
    const { closeCode } = await openEventSocket(context, seeker);

    await suspendAccount(context, seeker);

    expect(await closeCode).toBe(4401);
  });

  test('refuses sign-in', async () => {
    const seeker = await createSeeker(context);

    await suspendAccount(context, seeker);

    await expect(createSession(context, seeker.email)).rejects.toMatchObject({ code: 'account_suspended' });
  });

  test("hides a Creator's profile", async () => {
    const { seeker, creator } = await createPendingDm(context);

    await suspendAccount(context, creator);

    expect((await callApi(context, seeker, `GET /v1/creators/${creator.handle}`)).status).toBe(404);
  });

  test('keeps an earlier token revoked after restoration', async () => {
    const seeker = await createSeeker(context);
    await suspendAccount(context, seeker);

    await runTransaction(context.database, (transaction) => restoreUser(transaction, seeker.id));

    expect((await callApi(context, seeker, 'GET /v1/me')).status).toBe(401);
  });
});
