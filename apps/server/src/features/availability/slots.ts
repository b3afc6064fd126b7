import { tzOffset } from '@date-fns/tz';
import { MINUTES_PER_DAY, SLOT_MINUTES, type Availability } from '@reach/contracts/availability';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@reach/contracts/durations';
import { ApiError } from '@reach/contracts/errors';
import { SLOT_CONFLICT_MESSAGE } from '@reach/contracts/requests';

// Every time zone's offset is a multiple of 15 minutes, so slots lie on one grid of UTC instants.
const SLOT_MS = SLOT_MINUTES * MINUTE_MS;
const MIN_BOOKING_NOTICE_MS = 24 * HOUR_MS;
const MAX_BOOKING_NOTICE_MS = 30 * DAY_MS;
const EPOCH_WEEKDAY = 4;

export interface Schedule extends Availability {
  timeZone: string;
  /** The start, in epoch milliseconds, of each slot that is booked or reserved. */
  takenSlotsMs: number[];
}

/** Returns a function that gives the zone's offset in minutes. `tzOffset` is slow, so a day's constant offset is reused. */
function createOffsetLookup(timeZone: string): (instantMs: number) => number {
  let cachedDayStartMs: number | undefined;
  let constantOffset: number | undefined;
  return (instantMs) => {
    const dayStartMs = instantMs - (instantMs % DAY_MS);
    if (dayStartMs !== cachedDayStartMs) {
      const startOffset = tzOffset(timeZone, new Date(dayStartMs));
      const endOffset = tzOffset(timeZone, new Date(dayStartMs + DAY_MS));
      cachedDayStartMs = dayStartMs;
      constantOffset = startOffset === endOffset ? startOffset : undefined;
    }
    return constantOffset ?? tzOffset(timeZone, new Date(instantMs));
  };
}

/** Returns a function that tells whether an instant's local time is in a weekly range and not on a day off. */
function createAvailabilityPredicate(schedule: Schedule): (instantMs: number) => boolean {
  const getOffsetMinutes = createOffsetLookup(schedule.timeZone);
  const excludedEpochDays = new Set(schedule.excludedDates.map((date) => Date.parse(date) / DAY_MS));
  return (instantMs) => {
    const localEpochMinute = instantMs / MINUTE_MS + getOffsetMinutes(instantMs);
    const localEpochDay = Math.floor(localEpochMinute / MINUTES_PER_DAY);
    const weekday = (localEpochDay + EPOCH_WEEKDAY) % 7;
    const minute = localEpochMinute % MINUTES_PER_DAY;
    return (
      !excludedEpochDays.has(localEpochDay) &&
      schedule.ranges.some(
        (range) => range.weekday === weekday && range.startMinute <= minute && minute < range.endMinute,
      )
    );
  };
}

/** Returns the first `maxCount` bookable start times, in ISO 8601. */
export function listOpenSlots(schedule: Schedule, now: Date, maxCount = Infinity): string[] {
  if (schedule.ranges.length === 0) return [];
  const isAvailable = createAvailabilityPredicate(schedule);
  const takenSlotsMs = new Set(schedule.takenSlotsMs);
  const firstSlotMs = Math.ceil((now.getTime() + MIN_BOOKING_NOTICE_MS) / SLOT_MS) * SLOT_MS;
  const lastSlotMs = now.getTime() + MAX_BOOKING_NOTICE_MS;

  const slots: string[] = [];
  for (let slotMs = firstSlotMs; slotMs <= lastSlotMs && slots.length < maxCount; slotMs += SLOT_MS) {
    if (isAvailable(slotMs) && !takenSlotsMs.has(slotMs)) slots.push(new Date(slotMs).toISOString());
  }
  return slots;
}

/** Throws the reason why a call cannot be booked at `callStart`, if there is one. */
export function assertSlotIsOpen(schedule: Schedule, callStart: Date, now: Date): void {
  const slotMs = callStart.getTime();
  const noticeMs = slotMs - now.getTime();
  if (noticeMs < MIN_BOOKING_NOTICE_MS)
    throw new ApiError('slot_unavailable', 'Calls must be booked at least 24 hours ahead');
  if (noticeMs > MAX_BOOKING_NOTICE_MS)
    throw new ApiError('slot_unavailable', 'Calls can be booked up to 30 days ahead');
  if (slotMs % SLOT_MS !== 0 || !createAvailabilityPredicate(schedule)(slotMs)) {
    throw new ApiError('slot_unavailable', "This creator isn't available at that time");
  }
  if (schedule.takenSlotsMs.includes(slotMs)) throw new ApiError('slot_conflict', SLOT_CONFLICT_MESSAGE);
}
