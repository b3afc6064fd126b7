import { MINUTE_MS } from '@reach/contracts/durations';
import type { Role } from '@reach/contracts/users';
import { expect } from 'vitest';
import { joinCall, leaveCall } from '../../src/features/calls/participation';
import { callApi, fetchResult } from '../api-client';
import { readFixture } from '../read-fixture';
import { putFile } from '../reply-factories';
import { applyAnswer, applyRefund, isCancellable, type ModelRequest } from './model';
import type { OperationInput } from './operation-types';
import { type Simulation } from './simulation';

const VIDEO = readFixture('tagged-rotated.mp4');

/** Sends a call with repeats, and returns whether it was acknowledged. Every repeat must get the same status. */
async function sendAction(simulation: Simulation, sendCall: () => Promise<{ status: number }>) {
  const statuses = (await simulation.sendWithRepeat(sendCall)).map((response) => response.status);
  expect(statuses.at(-1)).toBe(statuses[0]);
  expect([200, 204, 409]).toContain(statuses[0]);
  return statuses[0] !== 409;
}

function postAction(simulation: Simulation, request: ModelRequest, role: Role, action: string) {
  const route = `POST /v1/requests/${request.id}/${action}`;
  return sendAction(simulation, () => callApi(simulation.context, request[role], route));
}

function uploadReply(simulation: Simulation, { id, creator }: ModelRequest) {
  return sendAction(simulation, async () => {
    const response = await callApi(simulation.context, creator, `POST /v1/requests/${id}/reply/upload-url`);
    return response.status === 200 ? putFile(response.body.videoUploadUrl, VIDEO) : response;
  });
}

export async function answerDm(simulation: Simulation, request: ModelRequest) {
  expect(await uploadReply(simulation, request), 'Reply acknowledged').toBe(request.outcome !== 'undelivered');
  applyAnswer(request, simulation.getNowMs());
}

/** Declining an `undelivered` request succeeds or fails depending on how it closed, and moves no money either way. */
export async function declineRequest(simulation: Simulation, request: ModelRequest) {
  const isAcknowledged = await postAction(simulation, request, 'creator', 'decline');
  if (request.outcome === 'undelivered') return;
  expect(isAcknowledged, 'Decline acknowledged').toBe(request.outcome === 'open');
  if (isAcknowledged) applyRefund(request);
}

export async function answerAndDeclineDm(simulation: Simulation, request: ModelRequest, input: OperationInput) {
  if (request.outcome !== 'open') return answerDm(simulation, request, input);
  const [isAnswered, isDeclined] = await Promise.all([
    uploadReply(simulation, request),
    postAction(simulation, request, 'creator', 'decline'),
  ]);
  expect(isAnswered, 'Reply acknowledged').toBe(!isDeclined);
  if (isAnswered) applyAnswer(request, simulation.getNowMs());
  else applyRefund(request);
}

export async function cancelCall(simulation: Simulation, request: ModelRequest) {
  const isAcknowledged = await postAction(simulation, request, 'seeker', 'cancel');
  if (request.outcome === 'undelivered') return;
  const isAllowed = request.outcome === 'open' && isCancellable(request, simulation.getNowMs());
  expect(isAcknowledged, 'Cancellation acknowledged').toBe(isAllowed);
  if (isAcknowledged) applyRefund(request);
}

/** Moves the clock to the call, which the Creator attends for 15 minutes, with the Seeker if `role` names them. */
export async function attendCall(simulation: Simulation, request: ModelRequest, input: OperationInput) {
  if (request.outcome !== 'open') return cancelCall(simulation, request, input);
  const { context } = simulation;
  simulation.advanceClock(Math.max(0, request.dueAtMs - simulation.getNowMs()));
  await fetchResult(context, request.creator, `POST /v1/requests/${request.id}/call/token`);
  const participants = await Promise.all(
    [...new Set<Role>(['creator', input.role])].map((role) =>
      joinCall(context, { requestId: request.id, role, sessionId: request[role].sessionId }),
    ),
  );
  request.outcome = 'delivered';
  simulation.advanceClock(15 * MINUTE_MS);
  const departure = { leftAt: context.clock.getNow(), isInterrupted: false };
  await Promise.all(participants.map((participant) => leaveCall(context, participant, departure)));
}

export async function refundRequest(simulation: Simulation, request: ModelRequest) {
  const isAcknowledged = await postAction(simulation, request, 'creator', 'refund');
  expect(isAcknowledged, 'Refund acknowledged').toBe(['delivered', 'refunded'].includes(request.outcome));
  if (isAcknowledged) applyRefund(request);
}

/** Prefers a request whose card fails, because only such a request can need another one. */
export async function payWithAnotherCard(simulation: Simulation, recentRequest: ModelRequest) {
  const canNeedAnotherCard = ({ hasWorkingCard, outcome }: ModelRequest) =>
    !hasWorkingCard && ['open', 'delivered'].includes(outcome);
  const request = simulation.model.requests.findLast(canNeedAnotherCard) ?? recentRequest;
  const { paymentMethodId } = request.seeker;
  const responses = await simulation.sendWithRepeat(() =>
    callApi(simulation.context, request.seeker, `POST /v1/requests/${request.id}/payment`, { paymentMethodId }),
  );
  request.hasWorkingCard ||= responses.some((response) => response.status === 200);
}

/** Unblocks afterwards, so that the two accounts stay usable. */
export async function blockOtherParty(simulation: Simulation, request: ModelRequest, { role }: OperationInput) {
  expect(await postAction(simulation, request, role, 'block'), 'Block acknowledged').toBe(true);
  simulation.model.applyBlock(request, role, simulation.getNowMs());
  const { items } = await fetchResult(simulation.context, request[role], 'GET /v1/blocks');
  await fetchResult(simulation.context, request[role], `DELETE /v1/blocks/${items[0].id}`);
}
