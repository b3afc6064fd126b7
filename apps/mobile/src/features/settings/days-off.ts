import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatWeekdayDate } from '../../format/dates';

/** Returns the calendar date in the phone's zone, such as "2027-01-26". */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns the members of `isoDates` from today on, sorted. */
export function getUpcomingDates(isoDates: string[], now: Date): string[] {
  const today = formatIsoDate(now);
  return isoDates.filter((isoDate) => isoDate >= today).sort();
}

/** "2027-01-26" gives "Tue 26 Jan". `parseISO` reads a date as local midnight, whereas `new Date` reads it as UTC. */
export function formatDayOff(isoDate: string): string {
  return formatWeekdayDate(parseISO(isoDate));
}

export function summarizeDaysOff([firstDate, ...laterDates]: string[]): string {
  if (!firstDate) return 'None planned';
  return laterDates.length > 0 ? `${formatDayOff(firstDate)} and ${laterDates.length} more` : formatDayOff(firstDate);
}
