import { getRoomCloseTime, type RoomState } from '@reach/contracts/calls';
import type { StoredCall } from './call-lifecycle';
import { decideOutcome, findFeeSecuredTime, findStartTime, findStayDeadline, havePartiesMet } from './call-rules';
import type { Participant } from './participation';

/** Returns the room as one participant sees it. */
export function toRoomState(call: StoredCall, { role, presenceId }: Participant): RoomState {
  const { callStart, startedAt, presences } = call;
  return {
    type: 'room-state',
    startedAt: startedAt && startedAt.toISOString(),
    endsAt: startedAt && getRoomCloseTime(callStart, startedAt).toISOString(),
    presenceId,
    peerPresenceId: presences.find((presence) => presence.role !== role && !presence.leftAt)?.id ?? null,
    havePartiesMet: havePartiesMet(call),
    isRefundExpected: decideOutcome(call).refundReason !== null,
    stayUntil: findStayDeadline(call, role)?.toISOString() ?? null,
    feeSecuredAt: findFeeSecuredTime(call)?.toISOString() ?? null,
  };
}

/** Returns the next instant at which time alone starts or closes the call. */
export function getNextDeadline(call: StoredCall): Date {
  const pendingStartTime = call.startedAt ? null : findStartTime(call);
  return pendingStartTime ?? getRoomCloseTime(call.callStart, call.startedAt);
}
