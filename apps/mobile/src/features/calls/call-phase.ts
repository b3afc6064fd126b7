import { getJoinOpenTime, getRoomCloseTime } from '@reach/contracts/calls';
import type { PaidRequest } from '@reach/contracts/requests';

import { formatTime, formatWeekdayDateTime } from '../../format/dates';
import { formatCountdown, getRemainingMs } from '../../format/durations';

/** `open` is the 5 minutes before the booked time; `due` follows until the call starts. */
type CallPhase = 'upcoming' | 'open' | 'due' | 'started' | 'closed';

export function getCallStart(request: PaidRequest): Date {
  if (!request.callStart) throw new Error(`Request is not a call: requestId=${request.id}, type=${request.type}`);
  return new Date(request.callStart);
}

export function getJoinDeadline(request: PaidRequest): Date {
  const startedAt = request.call?.startedAt;
  return getRoomCloseTime(getCallStart(request), startedAt ? new Date(startedAt) : null);
}

export function getCallPhase(request: PaidRequest, now: Date): CallPhase {
  if (request.status !== 'scheduled' || now >= getJoinDeadline(request)) return 'closed';
  if (request.call?.startedAt) return 'started';
  const callStart = getCallStart(request);
  if (now >= callStart) return 'due';
  return now >= getJoinOpenTime(callStart) ? 'open' : 'upcoming';
}

export function isJoinable(phase: CallPhase): boolean {
  return phase !== 'upcoming' && phase !== 'closed';
}

/** "Thu 14 Jan, 7:30 am", "Starts in 4 min", "Ends at 7:45 am" and so on. */
export function formatCallTiming(request: PaidRequest, now: Date): string {
  const callStart = getCallStart(request);
  const phase = getCallPhase(request, now);
  if (phase === 'upcoming') return formatWeekdayDateTime(callStart);
  if (phase === 'open') return `Starts in ${formatCountdown(getRemainingMs(callStart, now))}`;
  if (phase === 'closed') return 'Ended';
  return request.call?.endsAt ? `Ends at ${formatTime(request.call.endsAt)}` : 'Starting now';
}
