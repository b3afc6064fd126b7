import { MINUTES_PER_DAY, SLOT_MINUTES, type Availability } from '@reach/contracts/availability';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@reach/contracts/durations';
import { ApiError } from '@reach/contracts/errors';
import { SLOT_CONFLICT_MESSAGE } from '@reach/contracts/requests';
import { createOffsetLookup } from './zone-offsets';

// Every time zone's offset is a multiple of 15 minutes, so slots lie on one grid of UTC instants.
const SLOT_MS = SLOT_MINUTES * MINUTE_MS;
const MIN_BOOKING_NOTICE_MS = 24 * HOUR_MS;
const MAX_BOOKING_NOTICE_MS = 30 * DAY_MS;
const EPOCH_WEEKDAY = 4;
const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

/** From `T00:00:00.000Z` to `T23:45:00.000Z`. */
const SLOT_TIME_TEXTS = Array.from({ length: DAY_MS / SLOT_MS }, (_, index) =>
  new Date(index * SLOT_MS).toISOString().slice(ISO_DATE_LENGTH),
);

export interface Schedule extends Availability {
  timeZone: string;
  /** The start, in epoch milliseconds, of each slot that is booked or reserved. */
  takenSlotsMs: number[];
}

/** Returns `toISOString` for slots in ascending order. It formats each date once, as a listing has up to 2,785 slots. */
function createSlotFormatter(): (slotMs: number) => string {
  let dayStartMs = -Infinity;
  let dateText = '';
  return (slotMs) => {
    if (slotMs >= dayStartMs + DAY_MS) {
      dayStartMs = Math.floor(slotMs / DAY_MS) * DAY_MS;
      dateText = new Date(dayStartMs).toISOString().slice(0, ISO_DATE_LENGTH);
    }
    return dateText + SLOT_TIME_TEXTS[(slotMs - dayStartMs) / SLOT_MS];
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
  const formatSlot = createSlotFormatter();
  const takenSlotsMs = new Set(schedule.takenSlotsMs);
  const firstSlotMs = Math.ceil((now.getTime() + MIN_BOOKING_NOTICE_MS) / SLOT_MS) * SLOT_MS;
  const lastSlotMs = now.getTime() + MAX_BOOKING_NOTICE_MS;

  const slots: string[] = [];
  for (let slotMs = firstSlotMs; slotMs <= lastSlotMs && slots.length < maxCount; slotMs += SLOT_MS) {
    if (isAvailable(slotMs) && !takenSlotsMs.has(slotMs)) slots.push(formatSlot(slotMs));
  }
  return slots;
}

/** Throws the reason why a call cannot be booked at `callStart`, if there is one. */
export function assertSlotIsOpen(schedule: Schedule, callStart: Date, now: Date): void {
  const slotMs = callStart.getTime();
  const noticeMs = slotMs - now.getTime();
  if (noticeMs < MIN_BOOKING_NOTICE_MS) {
    throw new ApiError('slot_unavailable', 'Calls must be booked at least 24 hours ahead');
  }
  if (noticeMs > MAX_BOOKING_NOTICE_MS) {
    throw new ApiError('slot_unavailable', 'Calls can be booked up to 30 days ahead');
  }
  if (slotMs % SLOT_MS !== 0 || !createAvailabilityPredicate(schedule)(slotMs)) {
    throw new ApiError('slot_unavailable', "This creator isn't available at that time");
  }
  if (schedule.takenSlotsMs.includes(slotMs)) throw new ApiError('slot_conflict', SLOT_CONFLICT_MESSAGE);
}
