import { getJoinOpenTime, getRoomCloseTime, type CallToken, type MediaReport } from '@reach/contracts/calls';
import { addDuration, MINUTE_MS } from '@reach/contracts/durations';
import { ApiError } from '@reach/contracts/errors';
import { CALL_DURATION_MS } from '@reach/contracts/limits';
import type { Role } from '@reach/contracts/users';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import { Topic } from '../../infrastructure/database/pubsub';
import { sessions } from '../../infrastructure/database/schema/auth';
import { createSignedUrl } from '../../infrastructure/http/signed-url';
import { lockRequest } from '../requests/request-store';
import type { Viewer } from '../requests/request-view';
import { advanceCall, saveCallSession } from './call-lifecycle';
import { havePartiesMet } from './call-rules';
import { endPresence, startPresence, type Departure } from './presences';

const SIGNALING_URL_LIFETIME_MS = 5 * MINUTE_MS;
const CALL_CLOSED_MESSAGE = 'This call is over';

export const SIGNALING_ROUTE = '/v1/signaling/:requestId/:role/:sessionId';

/** Published when a party joins or leaves, or reports on its media. */
export const roomChangeTopic = new Topic<{ requestId: string }>('call-room-change');

/** The signed parameters of a signaling URL. */
export interface SignalingParams {
  requestId: string;
  role: Role;
  sessionId: string;
}

export interface Participant extends SignalingParams {
  presenceId: string;
  isRelayOnly: boolean;
}

export async function createCallToken(
  context: ServerContext,
  requestId: string,
  { user, baseUrl, session }: Viewer & { session: { id: string } },
): Promise<CallToken> {
  const call = await runTransaction(context.database, async (transaction) => {
    const request = await lockRequest(transaction, requestId, user.id);
    if (request.type !== 'call') throw new ApiError('call_not_open', 'This request is not a call');
    return advanceCall(transaction, request, context.clock.getNow());
  });
  if (!call) throw new ApiError('request_closed', CALL_CLOSED_MESSAGE);
  if (context.clock.getNow() < getJoinOpenTime(call.callStart)) {
    throw new ApiError('call_not_open', 'You can join from 5 minutes before the call');
  }

  const { roomId } = await context.callRoom.createRoom(requestId);
  const latestEndTime = addDuration(getRoomCloseTime(call.callStart, null), CALL_DURATION_MS);
  const roomToken = await context.callRoom.issueToken({ roomId, participantId: user.role, expiresAt: latestEndTime });
  await saveCallSession(context.database, requestId, { roomId, isRelayOnly: roomToken.iceTransportPolicy === 'relay' });

  const { url } = createSignedUrl(context, {
    baseUrl: baseUrl.replace(/^http/, 'ws'),
    path: `/v1/signaling/${requestId}/${user.role}/${session.id}`,
    lifetimeMs: SIGNALING_URL_LIFETIME_MS,
  });
  return { signalingUrl: url, ...roomToken };
}

/** Checks the deadlines under the request's lock, and starts a presence. */
export async function joinCall(context: ServerContext, params: SignalingParams): Promise<Participant> {
  const sessionCount = await context.database.$count(sessions, eq(sessions.id, params.sessionId));
  if (sessionCount === 0) throw new ApiError('unauthenticated', 'Sign in to continue');

  const participant = await runTransaction(context.database, async (transaction) => {
    const request = await lockRequest(transaction, params.requestId);
    const now = context.clock.getNow();
    const call = await advanceCall(transaction, request, now);
    if (!call) return null;

    const presenceId = await startPresence(transaction, params, now);
    // The new presence can start the call.
    await advanceCall(transaction, request, now);
    await roomChangeTopic.publishMessage(transaction, { requestId: request.id });
    return { ...params, presenceId, isRelayOnly: call.isRelayOnly };
  });
  if (!participant) throw new ApiError('request_closed', CALL_CLOSED_MESSAGE);
  return participant;
}

export async function leaveCall(context: ServerContext, participant: Participant, departure: Departure): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const request = await lockRequest(transaction, participant.requestId);
    await endPresence(transaction, participant.presenceId, departure);
    await advanceCall(transaction, request, departure.leftAt);
    await roomChangeTopic.publishMessage(transaction, { requestId: request.id });
  });
}

/** Ignores a report from a party who has not met the other, because no media connection was attempted. */
export async function recordMediaReport(context: ServerContext, requestId: string, report: MediaReport): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const call = await advanceCall(transaction, await lockRequest(transaction, requestId), context.clock.getNow());
    if (!call || !havePartiesMet(call)) return;
    const changes = report.result === 'connected' ? { hasMediaConnected: true } : { hasMediaFailed: true };
    await saveCallSession(transaction, requestId, changes);
    await roomChangeTopic.publishMessage(transaction, { requestId });
  });
}
