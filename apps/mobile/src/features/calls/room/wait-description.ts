import type { RoomState } from '@reach/contracts/calls';
import { formatPrice } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';
import type { Role } from '@reach/contracts/users';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { formatTime } from '../../../format/dates';
import { getRemainingMs } from '../../../format/durations';

/** Rounds up, so that leaving at the displayed minute is never too early. */
function formatStayTime(instant: string): string {
  return formatTime(roundToNearestMinutes(instant, { roundingMethod: 'ceil' }));
}

/** Tells a party who is alone in the room how long to stay, and what then happens to the money. */
export function describeWait(request: Pick<PaidRequest, 'fee'>, role: Role, room: RoomState, now: Date): string {
  const { stayUntil, isRefundExpected, havePartiesMet } = room;
  const price = formatPrice(request.fee);
  const arrivalVerb = havePartiesMet ? 'come back' : 'join';

  if (stayUntil && getRemainingMs(stayUntil, now) > 0) {
    const stayTime = formatStayTime(stayUntil);
    return role === 'seeker'
      ? `Stay until ${stayTime}. If they don't ${arrivalVerb}, you pay nothing and your ${price} hold is released.`
      : `Stay until ${stayTime} and you're paid ${price}, even if they don't ${arrivalVerb}.`;
  }
  if (isRefundExpected) {
    return role === 'seeker'
      ? `You can leave now. Unless the call resumes, you pay nothing and your ${price} hold is released.`
      : `Unless they ${arrivalVerb} and you talk for 5 minutes, they aren't charged the ${price}.`;
  }
  return role === 'seeker'
    ? `You can leave, or wait in case they come back. The call counts as completed, so you pay ${price}.`
    : `You can leave now and still be paid ${price}.`;
}

/** Tells a party what happens to the money if they leave while the other is in the room. */
export function describeEarlyLeave(
  request: Pick<PaidRequest, 'fee'>,
  role: Role,
  room: RoomState | null,
  now: Date,
): string {
  const price = formatPrice(request.fee);
  if (role === 'seeker') return `Leaving early doesn't change the ${price} fee.`;
  if (!room?.feeSecuredAt) return `If you leave now, you may not be paid this call's ${price}.`;
  return getRemainingMs(room.feeSecuredAt, now) > 0
    ? `Stay until ${formatStayTime(room.feeSecuredAt)} to be sure of this call's ${price}.`
    : `You can leave now and still be paid ${price}.`;
}
