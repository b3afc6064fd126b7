import { format } from 'date-fns/format';

// Each function formats in the phone's time zone.

/** A `Date` or an ISO 8601 timestamp. */
export type Instant = Date | string;

/** "2 Jan" */
export function formatDate(instant: Instant): string {
  return format(instant, 'd MMM');
}

/** "2 January 2027" */
export function formatFullDate(instant: Instant): string {
  return format(instant, 'd MMMM yyyy');
}

/** "Sun 17 Jan" */
export function formatWeekdayDate(instant: Instant): string {
  return format(instant, 'EEE d MMM');
}

/** "Sunday 10 January" */
export function formatLongWeekdayDate(instant: Instant): string {
  return format(instant, 'EEEE d MMMM');
}

/** "6:15 pm", with a non-breaking space. */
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
