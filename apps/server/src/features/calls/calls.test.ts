import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { runDueJobs } from '../../../dev/run-jobs';
import { callApi, fetchResult, openSocket } from '../../../test/api-client';
import {
  createCallAtMinute,
  createJoinedCall,
  fetchSignalingUrl,
  joinCall,
  setCallMinute,
} from '../../../test/call-factories';
import { WAIT_OPTIONS } from '../../../test/client-socket';
import {
  createCreator,
  createPendingDm,
  createSeeker,
  listHoldStatuses,
  reloadRequest,
  submitRequest,
} from '../../../test/factories';
import { createTestContext } from '../../../test/test-context';
import { callPresences } from '../../infrastructure/database/schema/calls';

const context = await createTestContext();

function requestToken(request, caller = request.seeker) {
  return callApi(context, caller, `POST /v1/requests/${request.id}/call/token`);
}

async function finalizeAtMinute(request, minuteOffset) {
  setCallMinute(context, request, minuteOffset);
  await runDueJobs(context, ['finalize-calls']);
  return reloadRequest(context, request);
}

/** Leaves the Creator's presence as a process does that is killed now: open, and without further heartbeats. */
async function joinThroughKilledProcess(request) {
  await (await joinCall(context, request, 'creator')).leaveCall();
  await context.database
    .update(callPresences)
    .set({ leftAt: null, heartbeatAt: new Date(0) })
    .where(eq(callPresences.requestId, request.id));
}

test('acceptance check 9: a joined call ends by itself after 15 minutes and is Completed', async () => {
  const { request, creator, seeker } = await createJoinedCall(context);

  context.clock.advanceTime({ minutes: 15 });

  expect(await Promise.all([creator.closeCode, seeker.closeCode])).toEqual([4410, 4410]);
  expect(await reloadRequest(context, request)).toMatchObject({ status: 'completed', call: { noShow: 'none' } });
});

describe('with call mode off', () => {
  test('acceptance check 11: the profile shows that calls are off and offers no slots', async () => {
    const creator = await createCreator(context, { callEnabled: true });
    await fetchResult(context, creator, 'PATCH /v1/me/creator-profile', { callEnabled: false });

    const profile = await fetchResult(context, await createSeeker(context), `GET /v1/creators/${creator.handle}`);

    expect(profile).toMatchObject({ callEnabled: false, nextSlots: [] });
  });

  test('acceptance check 11: a booking is refused', async () => {
    const parties = { creator: await createCreator(context), seeker: await createSeeker(context) };

    const response = await submitRequest(context, { ...parties, callStart: '2027-01-13T00:00:00.000Z' });

    expect(response.body.error.code).toBe('mode_disabled');
  });

  test('an earlier booking can still be joined', async () => {
    const request = await createCallAtMinute(context, 0);
    await fetchResult(context, request.creator, 'PATCH /v1/me/creator-profile', { callEnabled: false });

    expect((await requestToken(request)).status).toBe(200);
  });
});

describe('the call token', () => {
  test('is issued from 5 minutes before the call', async () => {
    const response = await requestToken(await createCallAtMinute(context, -5));

    expect(response.body).toEqual({
      signalingUrl: expect.stringMatching(/^ws:\/\/127\.0\.0\.1:\d+\/v1\/signaling\//),
      iceServers: [{ urls: ['turn:127.0.0.1:3478'], username: 'seeker', credential: 'test-credential' }],
      iceTransportPolicy: 'relay',
    });
  });

  test.each([
    [-5.01, 'call_not_open'],
    [10, 'request_closed'],
  ])('is refused at minute %d of a call that has not started with %s', async (minuteOffset, expectedCode) => {
    const response = await requestToken(await createCallAtMinute(context, minuteOffset));

    expect(response.body.error.code).toBe(expectedCode);
  });

  test('is refused for a DM', async () => {
    expect((await requestToken(await createPendingDm(context))).body.error.code).toBe('call_not_open');
  });

  test("is not found for another Seeker's call", async () => {
    const request = await createCallAtMinute(context, 0);

    expect((await requestToken(request, await createSeeker(context))).status).toBe(404);
  });

  test('does not admit a Creator after the deadline, although it was issued before', async () => {
    const request = await createCallAtMinute(context, 9);
    const signalingUrl = await fetchSignalingUrl(context, request, 'creator');
    setCallMinute(context, request, 10);

    await expect(openSocket(signalingUrl)).rejects.toThrow('409');
  });
});

describe('the timer', () => {
  test('starts at the booked time for a Creator who is waiting alone', async () => {
    const request = await createCallAtMinute(context, -3);
    const creator = await joinCall(context, request, 'creator');

    setCallMinute(context, request, 2);

    await expect.poll(() => creator.getRoomState().startedAt, WAIT_OPTIONS).toBe('2027-01-13T00:00:00.000Z');
  });

  test('gives 15 minutes from the arrival of a late Creator', async () => {
    const request = await createCallAtMinute(context, 9);

    await joinCall(context, request, 'creator');

    expect(await finalizeAtMinute(request, 23)).toMatchObject({
      status: 'scheduled',
      call: { startedAt: '2027-01-13T00:09:00.000Z', endsAt: '2027-01-13T00:24:00.000Z' },
    });
  });

  test('is unchanged after a party rejoins', async () => {
    const { request, creator } = await createJoinedCall(context);
    await creator.leaveCall();
    setCallMinute(context, request, 12);

    const rejoinedCreator = await joinCall(context, request, 'creator');

    expect(rejoinedCreator.getRoomState().endsAt).toBe('2027-01-13T00:15:00.000Z');
  });
});

describe('the outcome', () => {
  test('captures the fee of a completed call', async () => {
    const { request } = await createJoinedCall(context);

    await finalizeAtMinute(request, 15);

    expect(await listHoldStatuses(context, request.seeker)).toEqual(['captured']);
  });

  test('refunds a call that nobody joined', async () => {
    expect(await finalizeAtMinute(await createCallAtMinute(context, 0), 10)).toMatchObject({
      status: 'refunded',
      paymentStatus: 'voided',
      refundReason: 'creator_no_show',
      call: { startedAt: null, noShow: 'creator' },
    });
  });

  test('closes the room of a Seeker whose Creator has not joined within 10 minutes', async () => {
    const request = await createCallAtMinute(context, 0);
    const seeker = await joinCall(context, request, 'seeker');

    setCallMinute(context, request, 10);

    expect(await seeker.closeCode).toBe(4410);
    expect((await reloadRequest(context, request)).refundReason).toBe('creator_no_show');
  });

  test('pays a Creator whose socket stays open across a clock jump over the whole call', async () => {
    const request = await createCallAtMinute(context, -4);
    await joinCall(context, request, 'creator');

    expect(await finalizeAtMinute(request, 60)).toMatchObject({
      status: 'completed',
      call: { startedAt: '2027-01-13T00:00:00.000Z', noShow: 'seeker' },
    });
  });

  test('refunds a Seeker who stays after the Creator leaves early', async () => {
    const { request, creator } = await createJoinedCall(context);
    setCallMinute(context, request, 1);
    await creator.leaveCall();

    expect(await finalizeAtMinute(request, 15)).toMatchObject({ status: 'refunded', refundReason: 'call_failed' });
  });

  test.each([
    [['failed'], 'refunded'],
    [['failed', 'connected'], 'completed'],
  ])('after the media reports %j is %s', async (results, expectedStatus) => {
    const { request, seeker } = await createJoinedCall(context);
    results.forEach((result) => seeker.sendMessage({ type: 'media-report', result }));
    setCallMinute(context, request, 6);
    await seeker.leaveCall();

    expect((await finalizeAtMinute(request, 15)).status).toBe(expectedStatus);
  });

  test('ignores the media failure of a Seeker who never met the Creator', async () => {
    const request = await createCallAtMinute(context, 0);
    const creator = await joinCall(context, request, 'creator');
    setCallMinute(context, request, 11);
    await creator.leaveCall();
    const seeker = await joinCall(context, request, 'seeker');
    seeker.sendMessage({ type: 'media-report', result: 'failed' });
    await seeker.leaveCall();

    expect((await finalizeAtMinute(request, 15)).status).toBe('completed');
  });
});

describe("the death of the Creator's process", () => {
  test('ends their presence at its last heartbeat', async () => {
    const request = await createCallAtMinute(context, -4);

    await joinThroughKilledProcess(request);

    expect(await finalizeAtMinute(request, 10)).toMatchObject({ status: 'refunded', call: { startedAt: null } });
  });

  test('refunds a Seeker who could not join', async () => {
    const request = await createCallAtMinute(context, 0);

    await joinThroughKilledProcess(request);

    expect(await finalizeAtMinute(request, 15)).toMatchObject({ status: 'refunded', refundReason: 'call_failed' });
  });

  test.each([
    [1, 'completed'],
    [12, 'refunded'],
  ])('and their return at minute %i leave a call without the Seeker %s', async (minuteOffset, expectedStatus) => {
    const request = await createCallAtMinute(context, 0);
    await joinThroughKilledProcess(request);
    setCallMinute(context, request, minuteOffset);

    await joinCall(context, request, 'creator');

    expect((await finalizeAtMinute(request, 15)).status).toBe(expectedStatus);
  });
});
