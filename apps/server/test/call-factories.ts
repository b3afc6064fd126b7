import type { RoomState } from '@reach/contracts/calls';
import { addDuration, MINUTE_MS } from '@reach/contracts/durations';
import type { Role } from '@reach/contracts/users';
import { vi } from 'vitest';
import { listCallPresences } from '../src/features/calls/presences';
import { fetchResult, openSocket } from './api-client';
import { WAIT_OPTIONS } from './client-socket';
import { createScheduledCall, type TestRequest } from './factories';
import type { TestContext } from './test-context';

/** Sets the clock to `minuteOffset` minutes after the call's booked time. */
export function setCallMinute(context: TestContext, request: TestRequest, minuteOffset: number) {
  context.clock.setNow(addDuration(new Date(request.callStart!), minuteOffset * MINUTE_MS));
}

/** Books a call and moves the clock to `minuteOffset` minutes after its booked time. */
export async function createCallAtMinute(context: TestContext, minuteOffset: number) {
  const request = await createScheduledCall(context);
  setCallMinute(context, request, minuteOffset);
  return request;
}

export async function fetchSignalingUrl(context: TestContext, request: TestRequest, role: Role): Promise<string> {
  return (await fetchResult(context, request[role], `POST /v1/requests/${request.id}/call/token`)).signalingUrl;
}

/** Opens `signalingUrl` and waits for the first room state. */
export async function openSignalingSocket(signalingUrl: string) {
  const client = await openSocket(signalingUrl);
  await client.waitForMessage('room-state');
  return { ...client, getRoomState: () => client.listMessages('room-state').at(-1) as RoomState };
}

/** Joins the call as `role`. The result's `leaveCall` resolves once the server has stored the departure. */
export async function joinCall(context: TestContext, request: TestRequest, role: Role) {
  const client = await openSignalingSocket(await fetchSignalingUrl(context, request, role));
  async function leaveCall() {
    client.socket.close();
    await vi.waitUntil(async () => {
      const presences = await listCallPresences(context.database, request.id);
      return presences.find(({ id }) => id === client.getRoomState().presenceId)?.leftAt;
    }, WAIT_OPTIONS);
  }
  return { ...client, leaveCall };
}

/** Books a call that both parties join at its booked time. */
export async function createJoinedCall(context: TestContext) {
  const request = await createCallAtMinute(context, 0);
  const creator = await joinCall(context, request, 'creator');
  const seeker = await joinCall(context, request, 'seeker');
  await vi.waitUntil(() => creator.getRoomState().peerPresenceId, WAIT_OPTIONS);
  return { request, creator, seeker };
}
