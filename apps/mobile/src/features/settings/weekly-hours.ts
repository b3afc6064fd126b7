import { MINUTES_PER_DAY, SLOT_MINUTES, type AvailabilityRange } from '@reach/contracts/availability';

export type Hours = Pick<AvailabilityRange, 'startMinute' | 'endMinute'>;

/** In display order. */
export const WEEKDAYS = [
  { weekday: 1, shortName: 'Mon', name: 'Monday' },
  { weekday: 2, shortName: 'Tue', name: 'Tuesday' },
  { weekday: 3, shortName: 'Wed', name: 'Wednesday' },
  { weekday: 4, shortName: 'Thu', name: 'Thursday' },
  { weekday: 5, shortName: 'Fri', name: 'Friday' },
  { weekday: 6, shortName: 'Sat', name: 'Saturday' },
  { weekday: 0, shortName: 'Sun', name: 'Sunday' },
];

const DEFAULT_HOURS: Hours = { startMinute: 9 * 60, endMinute: 10 * 60 };

function getMeridiem(minuteOfDay: number): string {
  return minuteOfDay % MINUTES_PER_DAY < MINUTES_PER_DAY / 2 ? 'am' : 'pm';
}

// These format without a `Date`, which would shift the times on a daylight-saving day in the phone's zone.
function formatClockDigits(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60) % 12 || 12;
  return `${hour}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

/** 1095 gives "6:15 pm". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return minuteOfDay === MINUTES_PER_DAY
    ? 'Midnight'
    : `${formatClockDigits(minuteOfDay)}\u00a0${getMeridiem(minuteOfDay)}`;
}

/** "6:00 – 8:00 pm", "11:00 am – 1:00 pm" or "All day". */
export function formatHours({ startMinute, endMinute }: Hours): string {
  if (endMinute === MINUTES_PER_DAY)
    return startMinute === 0 ? 'All day' : `${formatMinuteOfDay(startMinute)} – midnight`;
  const hasSameMeridiem = getMeridiem(startMinute) === getMeridiem(endMinute);
  const start = hasSameMeridiem ? formatClockDigits(startMinute) : formatMinuteOfDay(startMinute);
  return `${start} – ${formatMinuteOfDay(endMinute)}`;
}

/** Returns one hour that starts an hour after the last of `dayRanges`, or the default when it would pass midnight. */
export function suggestHours(dayRanges: Hours[]): Hours {
  if (dayRanges.length === 0) return DEFAULT_HOURS;
  const startMinute = Math.max(...dayRanges.map((range) => range.endMinute)) + 60;
  return startMinute + 60 <= MINUTES_PER_DAY ? { startMinute, endMinute: startMinute + 60 } : DEFAULT_HOURS;
}

/** Keeps the end, unless `startMinute` has reached it; then it keeps the duration, up to midnight. */
export function changeStartMinute(hours: Hours, startMinute: number): Hours {
  if (startMinute < hours.endMinute) return { startMinute, endMinute: hours.endMinute };
  return { startMinute, endMinute: Math.min(MINUTES_PER_DAY, startMinute + hours.endMinute - hours.startMinute) };
}

/** Returns the slot boundaries from `firstMinute` to `lastMinute`, inclusive. */
export function listMinutes(firstMinute: number, lastMinute: number): number[] {
  const length = (lastMinute - firstMinute) / SLOT_MINUTES + 1;
  return Array.from({ length }, (_, index) => firstMinute + index * SLOT_MINUTES);
}
