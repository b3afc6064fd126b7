import { getRoomCloseTime } from '@reach/contracts/calls';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor, Transaction } from '../../infrastructure/database/database';
import { callSessions, type CallSessionRow } from '../../infrastructure/database/schema/calls';
import { isScheduledCall, requests, type RequestRow } from '../../infrastructure/database/schema/requests';
import { lockOpenRequests } from '../requests/end-open-requests';
import { changeMatchingRequests } from '../requests/request-batches';
import { publishRequestEvent } from '../requests/request-events';
import { transitionRequest } from '../requests/request-store';
import { decideOutcome, findStartTime, type CallRecord } from './call-rules';
import { listCallPresences, type StoredPresence } from './presences';

export type StoredCall = Omit<CallRecord, 'presences'> & { presences: StoredPresence[]; isRelayOnly: boolean };

/** Returns null unless `request` is a scheduled call. */
async function findScheduledCall(executor: Executor, request: RequestRow): Promise<StoredCall | null> {
  if (request.status !== 'scheduled' || !request.callStart) return null;
  const [session] = await executor.select().from(callSessions).where(eq(callSessions.requestId, request.id));
  return {
    callStart: request.callStart,
    startedAt: session?.startedAt ?? null,
    hasMediaConnected: session?.hasMediaConnected ?? false,
    hasMediaFailed: session?.hasMediaFailed ?? false,
    isRelayOnly: session?.isRelayOnly ?? true,
    presences: await listCallPresences(executor, request.id),
  };
}

export async function saveCallSession(
  executor: Executor,
  requestId: string,
  changes: Partial<CallSessionRow>,
): Promise<void> {
  await executor
    .insert(callSessions)
    .values({ ...changes, requestId })
    .onConflictDoUpdate({ target: callSessions.requestId, set: changes });
}

/** Stores the outcome of `call`, which closes its room. `request` must be locked by `transaction`. */
export async function closeCall(
  transaction: Transaction,
  request: RequestRow,
  call: CallRecord,
  now: Date,
): Promise<void> {
  const { refundReason, noShow } = decideOutcome(call);
  const closesAt = getRoomCloseTime(call.callStart, call.startedAt);
  await saveCallSession(transaction, request.id, { noShow, endedAt: now < closesAt ? now : closesAt });
  await transitionRequest(
    transaction,
    request,
    refundReason ? { status: 'expired', refundReason } : { status: 'completed' },
    now,
  );
}

/**
 * Stores the start and the outcome of a call once they are due at `now`. `request` must be locked by `transaction`.
 * Returns the call, or null if it is no longer scheduled.
 */
export async function advanceCall(
  transaction: Transaction,
  request: RequestRow,
  now: Date,
): Promise<StoredCall | null> {
  const call = await findScheduledCall(transaction, request);
  if (!call) return null;

  const startTime = findStartTime(call);
  if (!call.startedAt && startTime && startTime <= now) {
    call.startedAt = startTime;
    await saveCallSession(transaction, request.id, { startedAt: startTime });
    await publishRequestEvent(transaction, 'request.updated', request);
  }

  if (now < getRoomCloseTime(call.callStart, call.startedAt)) return call;
  await closeCall(transaction, request, call, now);
  return null;
}

/** Closes the calls that are due and that no connected room has closed. Returns how many there were. */
export async function finalizeCalls(context: ServerContext): Promise<number> {
  const hasSlotBegun = lte(requests.callStart, context.clock.getNow());
  let closedCallCount = 0;
  await changeMatchingRequests(context.database, and(isScheduledCall, hasSlotBegun), async (transaction, request) => {
    const openCall = await advanceCall(transaction, request, context.clock.getNow());
    if (!openCall) closedCallCount += 1;
  });
  return closedCallCount;
}

/** Stores the outcome of each matching call that is already over, so that ending open requests does not refund it. */
export async function closeEndedCalls(transaction: Transaction, condition: SQL | undefined, now: Date): Promise<void> {
  for (const request of await lockOpenRequests(transaction, and(condition, lte(requests.callStart, now)), now)) {
    await advanceCall(transaction, request, now);
  }
}
