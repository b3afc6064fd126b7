import { DAY_MS, MINUTE_MS } from '@reach/contracts/durations';
import type { Role } from '@reach/contracts/users';
import { expect } from 'vitest';
import type { CardBehavior } from '../../dev/fakes/test-cards';
import { joinCall, leaveCall } from '../../src/features/calls/participation';
import { callApi, fetchResult } from '../api-client';
import { submitRequest } from '../factories';
import { readFixture } from '../read-fixture';
import { putFile } from '../reply-factories';
import { applyAnswer, isCancellable, returnFee, type ModelRequest } from './model';
import { DM_ACTIVE_LIMIT, type Simulation } from './simulation';

const VIDEO = readFixture('tagged-rotated.mp4');
const PAYMENT_REFUSAL_CODES = ['payment_declined', 'payment_timeout'];
const RULE_REFUSAL_CODES = ['inbox_full', 'slot_conflict', 'too_many_open_requests', 'rate_limited'];
const DELETED_PARTY_REFUSAL_CODES = ['unauthenticated', 'forbidden', 'not_found'];

/** The generated input of an operation. Each index wraps around its list. */
interface OperationInput {
  seekerIndex: number;
  creatorIndex: number;
  requestIndex: number;
  role: Role;
  cardBehavior: CardBehavior;
  dayOffset: number;
  durationMs: number;
}

type Operation = (simulation: Simulation, input: OperationInput) => Promise<void>;
type RequestAction = (simulation: Simulation, request: ModelRequest, input: OperationInput) => Promise<void>;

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

/** Submits a DM or a booking, and adds it to the model if it is acknowledged. */
async function submitCheckout(
  simulation: Simulation,
  type: ModelRequest['type'],
  input: OperationInput,
  ruleRefusalCodes = RULE_REFUSAL_CODES,
) {
  const { context, model, seekers, creators } = simulation;
  const seeker = seekers[input.seekerIndex % seekers.length];
  const creator = creators[input.creatorIndex % creators.length];
  // Every call starts at midnight, so that bookings often compete for a slot.
  const callStartMs = (Math.floor(simulation.getNowMs() / DAY_MS) + input.dayOffset) * DAY_MS;
  const checkout = {
    seeker,
    creator,
    idempotencyKey: crypto.randomUUID(),
    paymentMethodId: await simulation.getCardId(seeker, input.cardBehavior),
    callStart: type === 'call' ? new Date(callStartMs).toISOString() : undefined,
  };

  const responses = await simulation.sendWithRepeat(() => submitRequest(context, checkout));

  // A refusal by rule stores nothing, so a repeat can still succeed. Every other result is final for its key.
  const results = responses.map(({ body }) => body.id ?? body.error.code);
  const [finalResult, ...otherResults] = new Set(results.filter((result) => !ruleRefusalCodes.includes(result)));
  expect(otherResults, `Results besides ${finalResult} for one idempotency key`).toEqual([]);
  if (!finalResult || PAYMENT_REFUSAL_CODES.includes(finalResult)) return;

  expect(finalResult, 'Request id').toMatch(/^[\da-f-]{36}$/);
  model.requests.push({
    id: finalResult,
    type,
    seeker,
    creator,
    fee: type === 'dm' ? creator.dmFee : creator.callFee,
    dueAtMs: type === 'dm' ? simulation.getNowMs() + 7 * DAY_MS : callStartMs,
    outcome: 'open',
    hasWorkingCard: input.cardBehavior !== 'decline_after_first',
  });
}

function defineCheckout(type: ModelRequest['type'], seekerCount: number): Operation {
  return async (simulation, input) => {
    await Promise.all(
      Array.from({ length: seekerCount }, (_, offset) =>
        submitCheckout(simulation, type, { ...input, seekerIndex: input.seekerIndex + offset }),
      ),
    );

    const creator = simulation.creators[input.creatorIndex % simulation.creators.length];
    const openRequests = simulation.model.listOpenRequests().filter((request) => request.creator === creator);
    const bookedSlots = openRequests.filter((request) => request.type === 'call').map((request) => request.dueAtMs);
    expect(bookedSlots, 'Booked slots').toEqual([...new Set(bookedSlots)]);
    expect(openRequests.length - bookedSlots.length, 'Pending DM count').toBeLessThanOrEqual(DM_ACTIVE_LIMIT);
  };
}

/** Applies `runAction` to a recent request of `type`, or of either type. Without one, the operation is a checkout. */
function defineRequestOperation(runAction: RequestAction, type?: ModelRequest['type']): Operation {
  return (simulation, input) => {
    const { model, seekers, creators } = simulation;
    const candidates = model.requests
      .filter((request) => seekers.includes(request.seeker) && creators.includes(request.creator))
      .filter((request) => !type || request.type === type)
      .reverse();
    if (candidates.length === 0) return defineCheckout(type ?? 'dm', 1)(simulation, input);
    return runAction(simulation, candidates[input.requestIndex % candidates.length], input);
  };
}

const answerDm: RequestAction = async (simulation, request) => {
  expect(await uploadReply(simulation, request), 'Reply acknowledged').toBe(request.outcome !== 'undelivered');
  applyAnswer(request, simulation.getNowMs());
};

/** Declining an `undelivered` request succeeds or fails depending on how it closed, and moves no money either way. */
const declineRequest: RequestAction = async (simulation, request) => {
  const isAcknowledged = await postAction(simulation, request, 'creator', 'decline');
  if (request.outcome === 'undelivered') return;
  expect(isAcknowledged, 'Decline acknowledged').toBe(request.outcome === 'open');
  if (isAcknowledged) returnFee(request);
};

const answerAndDeclineDm: RequestAction = async (simulation, request, input) => {
  if (request.outcome !== 'open') return answerDm(simulation, request, input);
  const [isAnswered, isDeclined] = await Promise.all([
    uploadReply(simulation, request),
    postAction(simulation, request, 'creator', 'decline'),
  ]);
  expect(isAnswered, 'Reply acknowledged').toBe(!isDeclined);
  if (isAnswered) applyAnswer(request, simulation.getNowMs());
  else returnFee(request);
};

const cancelCall: RequestAction = async (simulation, request) => {
  const isAcknowledged = await postAction(simulation, request, 'seeker', 'cancel');
  if (request.outcome === 'undelivered') return;
  const isAllowed = request.outcome === 'open' && isCancellable(request, simulation.getNowMs());
  expect(isAcknowledged, 'Cancellation acknowledged').toBe(isAllowed);
  if (isAcknowledged) returnFee(request);
};

/** Moves the clock to the call, which the Creator attends for 15 minutes, with the Seeker if `role` names them. */
const attendCall: RequestAction = async (simulation, request, input) => {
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
};

const refundRequest: RequestAction = async (simulation, request) => {
  const isAcknowledged = await postAction(simulation, request, 'creator', 'refund');
  expect(isAcknowledged, 'Refund acknowledged').toBe(['delivered', 'refunded'].includes(request.outcome));
  if (isAcknowledged) returnFee(request);
};

/** Prefers a request whose card fails, because only such a request can need another one. */
const payWithAnotherCard: RequestAction = async (simulation, recentRequest) => {
  const isAtRisk = ({ hasWorkingCard, outcome }: ModelRequest) =>
    !hasWorkingCard && ['open', 'delivered'].includes(outcome);
  const request = simulation.model.requests.findLast(isAtRisk) ?? recentRequest;
  const { paymentMethodId } = request.seeker;
  const responses = await simulation.sendWithRepeat(() =>
    callApi(simulation.context, request.seeker, `POST /v1/requests/${request.id}/payment`, { paymentMethodId }),
  );
  request.hasWorkingCard ||= responses.some((response) => response.status === 200);
};

/** Unblocks afterwards, so that the two accounts stay usable. */
const blockOtherParty: RequestAction = async (simulation, request, { role }) => {
  expect(await postAction(simulation, request, role, 'block'), 'Block acknowledged').toBe(true);
  simulation.model.applyBlock(request, role, simulation.getNowMs());
  const { items } = await fetchResult(simulation.context, request[role], 'GET /v1/blocks');
  await fetchResult(simulation.context, request[role], `DELETE /v1/blocks/${items[0].id}`);
};

/** Deletes one party's account during a checkout between the two, and puts a new account in its position. */
const deleteAccount: Operation = async (simulation, input) => {
  const { context, model, seekers, creators } = simulation;
  const seekerIndex = input.seekerIndex % seekers.length;
  const creatorIndex = input.creatorIndex % creators.length;
  const account = input.role === 'seeker' ? seekers[seekerIndex] : creators[creatorIndex];

  const [, responses] = await Promise.all([
    submitCheckout(simulation, 'dm', { ...input, cardBehavior: 'approve' }, [
      ...RULE_REFUSAL_CODES,
      ...DELETED_PARTY_REFUSAL_CODES,
    ]),
    simulation.sendWithRepeat(() => callApi(context, account, 'DELETE /v1/me')),
  ]);

  expect(responses.map((response) => response.status)).toContain(204);
  if (input.role === 'seeker') {
    model.applySeekerDeletion(seekers[seekerIndex], simulation.getNowMs());
    seekers[seekerIndex] = await simulation.createSeeker();
  } else {
    model.applyCreatorDeletion(creators[creatorIndex], simulation.getNowMs());
    creators[creatorIndex] = await simulation.createCreator();
  }
};

/** Each operation with its relative frequency. */
export const OPERATIONS: Record<string, { weight: number; runOperation: Operation }> = {
  sendDm: { weight: 16, runOperation: defineCheckout('dm', 1) },
  sendConcurrentDms: { weight: 2, runOperation: defineCheckout('dm', 3) },
  bookCall: { weight: 9, runOperation: defineCheckout('call', 1) },
  bookSlotConcurrently: { weight: 2, runOperation: defineCheckout('call', 3) },
  answerDm: { weight: 11, runOperation: defineRequestOperation(answerDm, 'dm') },
  answerAndDeclineDm: { weight: 2, runOperation: defineRequestOperation(answerAndDeclineDm, 'dm') },
  attendCall: { weight: 5, runOperation: defineRequestOperation(attendCall, 'call') },
  cancelCall: { weight: 6, runOperation: defineRequestOperation(cancelCall, 'call') },
  declineRequest: { weight: 8, runOperation: defineRequestOperation(declineRequest) },
  refundRequest: { weight: 10, runOperation: defineRequestOperation(refundRequest) },
  payWithAnotherCard: { weight: 6, runOperation: defineRequestOperation(payWithAnotherCard) },
  blockOtherParty: { weight: 2, runOperation: defineRequestOperation(blockOtherParty) },
  deleteAccount: { weight: 1, runOperation: deleteAccount },
  advanceClock: { weight: 14, runOperation: async (simulation, input) => simulation.advanceClock(input.durationMs) },
  runScheduledJobs: { weight: 6, runOperation: (simulation) => simulation.runScheduledJobs() },
};
