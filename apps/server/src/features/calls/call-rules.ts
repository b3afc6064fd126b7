import { getRoomCloseTime } from '@reach/contracts/calls';
import { addDuration, MINUTE_MS, SECOND_MS } from '@reach/contracts/durations';
import { CALL_DURATION_MS } from '@reach/contracts/limits';
import type { Role } from '@reach/contracts/users';
import { findAccumulationTime, intersectIntervals, invertIntervals, type Interval } from './intervals';

const MIN_SHARED_DURATION_MS = 5 * MINUTE_MS;
const SEEKER_WAIT_DURATION_MS = 2 * MINUTE_MS;
const SEEKER_WAIT_WINDOW_MS = 10 * MINUTE_MS;
const MIN_OUTAGE_DURATION_MS = 2 * MINUTE_MS;
/** One outage ends each presence at its own last heartbeat, so the two end times differ by up to this duration. */
const MAX_INTERRUPTION_SKEW_MS = 10 * SECOND_MS;

/** An interval during which one party is in the room. `leftAt` is null while they are present. */
export interface Presence {
  role: Role;
  joinedAt: Date;
  leftAt: Date | null;
  /** Whether a shutdown or a fault of the server ended the presence. */
  isInterrupted: boolean;
}

/** Everything that decides a call's outcome. `presences` is in order of `joinedAt`. */
export interface CallRecord {
  callStart: Date;
  /** Null until the start has been stored. */
  startedAt: Date | null;
  presences: Presence[];
  hasMediaConnected: boolean;
  hasMediaFailed: boolean;
  isBlockedByCreator?: boolean;
}

export interface CallOutcome {
  /** Null when the call is completed and the fee is captured. */
  refundReason: 'creator_no_show' | 'call_failed' | null;
  noShow: 'none' | Role;
}

const CALL_FAILED_OUTCOME: CallOutcome = { refundReason: 'call_failed', noShow: 'none' };

// Each rule assumes that nobody joins or leaves any more, so its result is a forecast until the room closes.

function getPresenceIntervals({ presences }: CallRecord, role: Role): Interval[] {
  return presences
    .filter((presence) => presence.role === role)
    .map(({ joinedAt, leftAt }) => ({ startMs: joinedAt.getTime(), endMs: leftAt?.getTime() ?? Infinity }));
}

function getAbsenceIntervals(call: CallRecord, role: Role): Interval[] {
  return invertIntervals(getPresenceIntervals(call, role));
}

function getSharedIntervals(call: CallRecord): Interval[] {
  return intersectIntervals(getPresenceIntervals(call, 'creator'), getPresenceIntervals(call, 'seeker'));
}

export function havePartiesMet(call: CallRecord): boolean {
  return getSharedIntervals(call).length > 0;
}

/** A call starts when both parties are present, or when the Creator is present at or after `callStart`. */
export function findStartTime(call: CallRecord): Date | null {
  if (call.startedAt) return call.startedAt;
  const fromCallStart = { startMs: call.callStart.getTime(), endMs: Infinity };
  const creatorIntervals = intersectIntervals(getPresenceIntervals(call, 'creator'), [fromCallStart]);
  const startTimesMs = [...getSharedIntervals(call), ...creatorIntervals].map(({ startMs }) => startMs);
  return startTimesMs.length > 0 ? new Date(Math.min(...startTimesMs)) : null;
}

function hasMinSharedDuration(call: CallRecord, startedAt: Date): boolean {
  const reachedAtMs = findAccumulationTime(getSharedIntervals(call), MIN_SHARED_DURATION_MS);
  return reachedAtMs <= startedAt.getTime() + CALL_DURATION_MS;
}

/** Returns when the Seeker has been alone for long enough for a refund. Time before the parties met is not counted. */
function findSeekerWaitEnd(call: CallRecord, startedAt: Date): Date | null {
  const firstMeetingMs = getSharedIntervals(call)[0]?.startMs ?? -Infinity;
  const countedInterval = {
    startMs: Math.max(call.callStart.getTime(), firstMeetingMs),
    endMs: startedAt.getTime() + SEEKER_WAIT_WINDOW_MS,
  };
  const waits = intersectIntervals(getPresenceIntervals(call, 'seeker'), getAbsenceIntervals(call, 'creator'));
  const waitEndMs = findAccumulationTime(intersectIntervals(waits, [countedInterval]), SEEKER_WAIT_DURATION_MS);
  return waitEndMs === Infinity ? null : new Date(waitEndMs);
}

/** Connected media does not pass through the server, so it continues when an outage drops both parties. */
function isMediaActiveAt(call: CallRecord, timeMs: number): boolean {
  const droppedRoles = call.presences
    .filter(({ isInterrupted, leftAt }) => {
      const skewMs = timeMs - (leftAt?.getTime() ?? Infinity);
      return isInterrupted && skewMs >= 0 && skewMs <= MAX_INTERRUPTION_SKEW_MS;
    })
    .map(({ role }) => role);
  return call.hasMediaConnected && droppedRoles.includes('creator') && droppedRoles.includes('seeker');
}

/** Returns the intervals in which the parties could not talk because the server had dropped the room's last party. */
function getOutageIntervals(call: CallRecord): Interval[] {
  const interruptionTimesMs = call.presences
    .filter((presence) => presence.isInterrupted)
    .map((presence) => presence.leftAt?.getTime());
  const emptyIntervals = intersectIntervals(getAbsenceIntervals(call, 'creator'), getAbsenceIntervals(call, 'seeker'));
  return emptyIntervals.filter(
    ({ startMs }) => interruptionTimesMs.includes(startMs) && !isMediaActiveAt(call, startMs),
  );
}

function wasPreventedByOutage(call: CallRecord): boolean {
  const startedAt = findStartTime(call) ?? call.callStart;
  if (hasMinSharedDuration(call, startedAt)) return false;
  const countedInterval = { startMs: call.callStart.getTime(), endMs: startedAt.getTime() + SEEKER_WAIT_WINDOW_MS };
  const outages = intersectIntervals(getOutageIntervals(call), [countedInterval]);
  return findAccumulationTime(outages, MIN_OUTAGE_DURATION_MS) !== Infinity;
}

/** The outcome table of docs/calls.md. The first matching row applies. */
export function decideOutcome(call: CallRecord): CallOutcome {
  const startedAt = findStartTime(call);
  if (call.isBlockedByCreator && havePartiesMet(call)) return { refundReason: null, noShow: 'none' };
  if (wasPreventedByOutage(call)) return CALL_FAILED_OUTCOME;
  if (!startedAt) return { refundReason: 'creator_no_show', noShow: 'creator' };
  if (call.hasMediaFailed && !call.hasMediaConnected) return CALL_FAILED_OUTCOME;
  if (!hasMinSharedDuration(call, startedAt) && findSeekerWaitEnd(call, startedAt)) return CALL_FAILED_OUTCOME;
  return { refundReason: null, noShow: havePartiesMet(call) ? 'none' : 'seeker' };
}

/** Returns until when a party who is alone must stay to be refunded (Seeker) or paid (Creator), if staying can do that. */
export function findStayDeadline(call: CallRecord, role: Role): Date | null {
  const startedAt = findStartTime(call);
  if (!startedAt) return getRoomCloseTime(call.callStart, null);
  if (hasMinSharedDuration(call, startedAt)) return null;
  if (role === 'seeker') return findSeekerWaitEnd(call, startedAt);
  return decideOutcome(call).refundReason ? null : addDuration(startedAt, SEEKER_WAIT_WINDOW_MS);
}

function withCreatorLeavingAt(call: CallRecord, instant: Date): CallRecord {
  const presences = call.presences.map((presence) =>
    presence.role === 'creator' && presence.leftAt === null
      ? { ...presence, leftAt: instant > presence.joinedAt ? instant : presence.joinedAt }
      : presence,
  );
  return { ...call, presences };
}

/** Returns from when the Creator can leave and still be paid, or null while a refund is expected. */
export function findFeeSecuredTime(call: CallRecord): Date | null {
  const startedAt = findStartTime(call);
  if (!startedAt || decideOutcome(call).refundReason) return null;
  const minSharedAtMs = findAccumulationTime(getSharedIntervals(call), MIN_SHARED_DURATION_MS);
  const windowEnd = addDuration(startedAt, SEEKER_WAIT_WINDOW_MS);
  // After the window no wait or outage counts, but an earlier one can still be outweighed only by time together.
  const isSecuredAtWindowEnd = !decideOutcome(withCreatorLeavingAt(call, windowEnd)).refundReason;
  const securedAtMs = Math.min(minSharedAtMs, isSecuredAtWindowEnd ? windowEnd.getTime() : Infinity);
  return securedAtMs === Infinity ? null : new Date(securedAtMs);
}
