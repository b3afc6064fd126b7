import { z } from 'zod';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** The financial year starts in July, and so does a quarter. */
const JULY_INDEX = 6;

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };
export type PeriodUnit = keyof typeof MONTH_COUNTS;

/** Both months are inclusive, in the format `2027-01`. */
export interface ReportPeriod {
  startMonth: string;
  endMonth: string;
}

const INVALID_MONTH_MESSAGE = 'Use a month such as 2027-01';
export const monthSchema = z.string(INVALID_MONTH_MESSAGE).regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, INVALID_MONTH_MESSAGE);

/** Returns the number of months from January of year 0 to `month`. */
function getMonthIndex(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;
}

/** Returns the month of `date`, which has the format `2027-01-31`. */
export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const monthIndex = getMonthIndex(month) + monthCount;
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}

/** Returns the month, the quarter or the July to June financial year that contains `month`. */
export function getPeriod(unit: PeriodUnit, month: string): ReportPeriod {
  const monthCount = MONTH_COUNTS[unit];
  const startMonth = addMonths(month, -((getMonthIndex(month) - JULY_INDEX) % monthCount));
  return { startMonth, endMonth: addMonths(startMonth, monthCount - 1) };
}

export function getMonthName(month: string): string {
  return MONTH_NAMES[getMonthIndex(month) % 12] ?? month;
}

export function getShortMonthName(month: string): string {
  return getMonthName(month).slice(0, 3);
}

/** `2027-01` gives "January 2027". */
export function formatMonth(month: string): string {
  return `${getMonthName(month)} ${month.slice(0, 4)}`;
}

/** Gives "January 2027", "January – March 2027" or "July 2026 – June 2027". */
export function formatPeriod({ startMonth, endMonth }: ReportPeriod): string {
  if (startMonth === endMonth) return formatMonth(startMonth);
  const isSameYear = startMonth.slice(0, 4) === endMonth.slice(0, 4);
  return `${isSameYear ? getMonthName(startMonth) : formatMonth(startMonth)} – ${formatMonth(endMonth)}`;
}

/** Like `formatPeriod`, with short month names for a range: "Oct – Dec 2026". It wraps before a shared year, or after the dash. */
export function formatShortPeriod({ startMonth, endMonth }: ReportPeriod): string {
  if (startMonth === endMonth) return formatMonth(startMonth);
  const [startYear, endYear] = [startMonth.slice(0, 4), endMonth.slice(0, 4)];
  const [startName, endName] = [getShortMonthName(startMonth), getShortMonthName(endMonth)];
  if (startYear === endYear) return `${startName}\u00a0–\u2060\u00a0${endName} ${endYear}`;
  return `${startName}\u00a0${startYear} – ${endName}\u00a0${endYear}`;
}

/** `2027-01-09` gives "9 Jan". */
export function formatDayAndMonth(date: string): string {
  return `${Number(date.slice(8))} ${getShortMonthName(date)}`;
}

/** `2027-01-09` gives "9 Jan 2027". */
export function formatCalendarDate(date: string): string {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}

export function getReportFileName({ startMonth, endMonth }: ReportPeriod, extension: 'csv' | 'pdf'): string {
  const months = startMonth === endMonth ? startMonth : `${startMonth}-to-${endMonth}`;
  return `earnings-${months}.${extension}`;
}
