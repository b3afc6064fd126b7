import { once } from 'node:events';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { runDueJobs } from '../../../dev/run-jobs';
import { fetchResult, openSocket } from '../../../test/api-client';
import {
  createCallAtMinute,
  createJoinedCall,
  fetchSignalingUrl,
  joinCall,
  openSignalingSocket,
  setCallMinute,
} from '../../../test/call-factories';
import { WAIT_OPTIONS } from '../../../test/client-socket';
import { reloadRequest } from '../../../test/factories';
import { createTestContext } from '../../../test/test-context';
import { callSignals } from '../../infrastructure/database/schema/calls';
import { createServer } from '../../server';
import { listCallPresences } from './presences';

const context = await createTestContext();
const OFFER_REQUEST = { type: 'offer-request', connectionId: null };

function buildCandidate(candidate) {
  return { type: 'candidate', candidate, sdpMid: '0', sdpMLineIndex: 0 };
}

async function joinThroughSecondServer(request, role) {
  const app = await createServer(context);
  onTestFinished(() => app.close());
  const signalingUrl = new URL(await fetchSignalingUrl(context, request, role));
  signalingUrl.port = new URL(await app.listen({ host: '127.0.0.1', port: 0 })).port;
  return { app, client: await openSignalingSocket(signalingUrl.href) };
}

async function listDepartures(request) {
  const presences = await listCallPresences(context.database, request.id);
  return presences.map(({ leftAt, isInterrupted }) => ({ leftAt: leftAt?.toISOString(), isInterrupted }));
}

describe('the signaling URL', () => {
  test("cannot be changed to the other party's role", async () => {
    const signalingUrl = await fetchSignalingUrl(context, await createCallAtMinute(context, 0), 'seeker');

    await expect(openSocket(signalingUrl.replace('/seeker/', '/creator/'))).rejects.toThrow('403');
  });

  test('expires after 5 minutes', async () => {
    const signalingUrl = await fetchSignalingUrl(context, await createCallAtMinute(context, 0), 'seeker');
    context.clock.advanceTime({ minutes: 5 });

    await expect(openSocket(signalingUrl)).rejects.toThrow('403');
  });

  test('is revoked by signing out', async () => {
    const request = await createCallAtMinute(context, 0);
    const signalingUrl = await fetchSignalingUrl(context, request, 'seeker');
    await fetchResult(context, request.seeker, 'DELETE /v1/auth/sessions/current');

    await expect(openSocket(signalingUrl)).rejects.toThrow('401');
  });

  test('records no presence for a plain HTTP request', async () => {
    const request = await createCallAtMinute(context, 0);

    await fetch((await fetchSignalingUrl(context, request, 'creator')).replace('ws:', 'http:'));

    expect(await listCallPresences(context.database, request.id)).toEqual([]);
  });
});

describe('a signal', () => {
  test("reaches a party on another server, even above NOTIFY's size limit", async () => {
    const request = await createCallAtMinute(context, 0);
    const creator = await joinCall(context, request, 'creator');
    const { client: seeker } = await joinThroughSecondServer(request, 'seeker');
    const answer = { type: 'answer', offerId: 'offer', sdp: 'a=rtpmap:96 VP8/90000\r\n'.repeat(1000) };

    seeker.sendMessage(answer);

    expect(await creator.waitForMessage('answer')).toEqual(answer);
  });

  test('reaches a party who wrote the request id in upper case', async () => {
    const request = await createCallAtMinute(context, 0);
    const creator = await joinCall(context, { ...request, id: request.id.toUpperCase() }, 'creator');
    const seeker = await joinCall(context, request, 'seeker');

    seeker.sendMessage(OFFER_REQUEST);

    expect(await creator.waitForMessage('offer-request')).toEqual(OFFER_REQUEST);
  });

  test('arrives in the order sent', async () => {
    const { creator, seeker } = await createJoinedCall(context);
    const candidates = Array.from({ length: 20 }, (_, index) =>
      buildCandidate(`candidate:${index} 1 udp 41 198.51.100.1 50000 typ relay`),
    );

    candidates.forEach(creator.sendMessage);

    await expect.poll(() => seeker.listMessages('candidate'), WAIT_OPTIONS).toEqual(candidates);
  });

  test('with a host candidate never reaches the other party of a relay-only room', async () => {
    const { creator, seeker } = await createJoinedCall(context);

    seeker.sendMessage(buildCandidate('candidate:1 1 udp 2122260223 192.0.2.5 54321 typ host'));
    seeker.sendMessage(OFFER_REQUEST);
    await creator.waitForMessage('offer-request');

    expect(creator.listMessages('candidate')).toEqual([]);
  });

  test('is still forwarded after a malformed message', async () => {
    const { creator, seeker } = await createJoinedCall(context);

    seeker.socket.send('{');
    seeker.sendMessage(OFFER_REQUEST);

    expect(await creator.waitForMessage('offer-request')).toEqual(OFFER_REQUEST);
  });

  test('is deleted on delivery', async () => {
    const { creator, seeker } = await createJoinedCall(context);

    seeker.sendMessage(OFFER_REQUEST);
    await creator.waitForMessage('offer-request');

    expect(await context.database.$count(callSignals)).toBe(0);
  });

  test('is deleted by finalize-calls when it was never delivered', async () => {
    await context.database.insert(callSignals).values({ signal: OFFER_REQUEST, createdAt: new Date(0) });

    await runDueJobs(context, ['finalize-calls']);

    expect(await context.database.$count(callSignals)).toBe(0);
  });
});

describe('the room', () => {
  test('tells the Creator from when the fee is secured', async () => {
    const { creator } = await createJoinedCall(context);

    await expect.poll(creator.getRoomState, WAIT_OPTIONS).toMatchObject({ feeSecuredAt: '2027-01-13T00:05:00.000Z' });
  });

  test('tells a Seeker who is left alone how long to stay for a refund', async () => {
    const { request, creator, seeker } = await createJoinedCall(context);
    setCallMinute(context, request, 3);

    await creator.leaveCall();

    await expect
      .poll(seeker.getRoomState, WAIT_OPTIONS)
      .toMatchObject({ peerPresenceId: null, isRefundExpected: true, stayUntil: '2027-01-13T00:05:00.000Z' });
  });

  test('closes when the Creator declines', async () => {
    const request = await createCallAtMinute(context, -1);
    const seeker = await joinCall(context, request, 'seeker');

    await fetchResult(context, request.creator, `POST /v1/requests/${request.id}/decline`);

    expect(await seeker.closeCode).toBe(4410);
  });

  test("closes a party's older socket when they join again", async () => {
    const { request, seeker } = await createJoinedCall(context);

    await joinCall(context, request, 'seeker');

    expect(await seeker.closeCode).toBe(4409);
  });

  test('closes the socket of a party who signs out', async () => {
    const { request, seeker } = await createJoinedCall(context);

    await fetchResult(context, request.seeker, 'DELETE /v1/auth/sessions/current');

    expect(await seeker.closeCode).toBe(4401);
  });

  test('closes a socket that exceeds the message limit', async () => {
    const seeker = await joinCall(context, await createCallAtMinute(context, 0), 'seeker');

    Array(500).fill(OFFER_REQUEST).forEach(seeker.sendMessage);

    expect(await seeker.closeCode).toBe(1008);
  });

  test('stores the departure of its parties when their server stops', async () => {
    const request = await createCallAtMinute(context, 0);
    const { app } = await joinThroughSecondServer(request, 'creator');
    setCallMinute(context, request, 4);

    await app.close();

    expect(await listDepartures(request)).toEqual([{ leftAt: '2027-01-13T00:04:00.000Z', isInterrupted: true }]);
  });

  test('is refunded when its server stops before the Seeker joins', async () => {
    const request = await createCallAtMinute(context, 0);
    const { app } = await joinThroughSecondServer(request, 'creator');
    setCallMinute(context, request, 1);

    await app.close();
    setCallMinute(context, request, 15);
    await runDueJobs(context, ['finalize-calls']);

    expect((await reloadRequest(context, request)).refundReason).toBe('call_failed');
  });

  test('drops a party that does not answer pings, as of its last heartbeat', { timeout: 40_000 }, async () => {
    const request = await createCallAtMinute(context, 0);
    const socket = new WebSocket(await fetchSignalingUrl(context, request, 'creator'), { autoPong: false });
    await once(socket, 'open');
    setCallMinute(context, request, 4);

    await once(socket, 'close');

    await expect
      .poll(() => listDepartures(request), WAIT_OPTIONS)
      .toEqual([{ leftAt: '2027-01-13T00:00:00.000Z', isInterrupted: false }]);
  });
});
