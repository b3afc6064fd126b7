import { format } from 'date-fns/format';

// Each function formats in the phone's time zone. A short date and a time have non-breaking spaces.

/** A `Date` or an ISO 8601 timestamp. */
export type Instant = Date | string;

/** "2 Jan" */
export function formatDate(instant: Instant): string {
  return format(instant, 'd\u00a0MMM');
}

/** "2 January 2027" */
export function formatFullDate(instant: Instant): string {
  return format(instant, 'd MMMM yyyy');
}

/** "Sun 17 Jan" */
export function formatWeekdayDate(instant: Instant): string {
  return format(instant, 'EEE\u00a0d\u00a0MMM');
}

/** "Sunday 10 January" */
export function formatLongWeekdayDate(instant: Instant): string {
  return format(instant, 'EEEE d MMMM');
}

/** "6:15 pm" */
export function formatTime(instant: Instant): string {
  return format(instant, 'h:mm\u00a0aaa');
}

/** "2 Jan, 8:14 pm" */
export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** "Thu 14 Jan, 7:30 am" */
export function formatWeekdayDateTime(instant: Instant): string {
  return `${formatWeekdayDate(instant)}, ${formatTime(instant)}`;
}
