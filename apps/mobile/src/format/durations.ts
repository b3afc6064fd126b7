import { DAY_MS, MINUTE_MS } from '@reach/contracts/durations';

import type { Instant } from './dates';

/** Returns the milliseconds from `now` to `deadline`, or 0 once it has passed. */
export function getRemainingMs(deadline: Instant, now: Date): number {
  return Math.max(0, new Date(deadline).getTime() - now.getTime());
}

/** Returns the days from `now` to `deadline`, rounded up. */
export function getRemainingDayCount(deadline: Instant, now: Date): number {
  // Whole minutes absorb the clock skew that would otherwise turn exactly 60 days into 61.
  const wholeMinutesMs = Math.floor(getRemainingMs(deadline, now) / MINUTE_MS) * MINUTE_MS;
  return Math.ceil(wholeMinutesMs / DAY_MS);
}

/** "5d 4h", "7d", "3h 12m" or "4 min". Rounds up to a whole minute. */
export function formatCountdown(durationMs: number): string {
  const minuteCount = Math.ceil(durationMs / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (dayCount > 0) return hourCount % 24 === 0 ? `${dayCount}d` : `${dayCount}d ${hourCount % 24}h`;
  if (hourCount > 0) return minuteCount % 60 === 0 ? `${hourCount}h` : `${hourCount}h ${minuteCount % 60}m`;
  return `${minuteCount} min`;
}

/** "1:42". Rounds down to a whole second. */
export function formatTimer(durationSec: number): string {
  const secondCount = Math.max(0, Math.floor(durationSec));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
