import { DAY_MS } from '@reach/contracts/durations';
import { expect } from 'vitest';
import { callApi } from '../api-client';
import { submitRequest } from '../factories';
import { type ModelRequest } from './model';
import type { Operation, OperationInput } from './operation-types';
import { DM_ACTIVE_LIMIT, type Simulation } from './simulation';

const PAYMENT_REFUSAL_CODES = ['payment_declined', 'payment_timeout'];
const RULE_REFUSAL_CODES = ['inbox_full', 'slot_conflict', 'too_many_open_requests', 'rate_limited'];
const DELETED_PARTY_REFUSAL_CODES = ['unauthenticated', 'forbidden', 'not_found'];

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
    paymentMethodId: await simulation.getPaymentMethodId(seeker, input.cardBehavior),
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

export function defineCheckout(type: ModelRequest['type'], seekerCount: number): Operation {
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

/** Deletes one party's account during a checkout between the two, and puts a new account in its position. */
export async function deleteAccount(simulation: Simulation, input: OperationInput) {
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
}
