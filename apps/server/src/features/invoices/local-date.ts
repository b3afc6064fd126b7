import { tz } from '@date-fns/tz';
import { getMonthOfDate } from '@reach/contracts/report-periods';
import { formatISO } from 'date-fns/formatISO';

/** Returns the calendar date of `instant` in `timeZone`, in the format `2027-01-31`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return formatISO(instant, { representation: 'date', in: tz(timeZone) });
}

export function getLocalMonth(instant: Date, timeZone: string): string {
  return getMonthOfDate(getLocalDate(instant, timeZone));
}
