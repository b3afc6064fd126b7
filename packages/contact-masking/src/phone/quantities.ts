import { createAlternation } from '../text/patterns';
import { MEASUREMENT_UNIT } from '../text/vocabulary';

const DAY_OR_MONTH = String.raw`(?:0?[1-9]|[12]\d|3[01])`;
const YEAR = String.raw`(?:19|20)\d\d`;
const DATE = String.raw`${DAY_OR_MONTH}[-/.]${DAY_OR_MONTH}[-/.](?:${YEAR}|\d\d)|${YEAR}[-/.]${DAY_OR_MONTH}[-/.]${DAY_OR_MONTH}|${DAY_OR_MONTH}/(?:${YEAR}|${DAY_OR_MONTH})`;
const TIME = String.raw`\d{1,2}(?::[0-5]\d){1,2}(?:\.\d{1,3})?`;
const DECIMAL = String.raw`\d{1,4}\.\d{1,2}|[1-9]?\d\.\d{1,20}`;
const GROUPED_THOUSANDS = String.raw`[1-9]\d{0,2}(?:,\d{2,3}){0,8},\d{3}`;
const HEXADECIMAL = String.raw`0x[\da-f]{4,16}`;
const AMOUNT_WITH_UNIT = String.raw`[1-9]\d{0,2}(?:%|(?:${MEASUREMENT_UNIT}|${createAlternation('st nd rd th g k m')})\b)`;

const SPACED_DATE = new RegExp(`^${DAY_OR_MONTH} ${DAY_OR_MONTH} ${YEAR}(?: |$)`);
const QUANTITY = new RegExp(
  String.raw`(?=\d)(?<![\d+]|\b[oil]|\d[oil]?[-/.,:])(?:${DATE}|${TIME}|${DECIMAL}|${GROUPED_THOUSANDS}|${HEXADECIMAL}|${AMOUNT_WITH_UNIT})(?![-/.,:]?\d|[oil]{1,3}(?![a-z]))`,
  'g',
);

/** Overwrites dates, times, decimals and amounts with letters. Offsets into `text` stay valid. */
export function eraseQuantities(text: string): string {
  return text.replace(QUANTITY, (quantity) => 'q'.repeat(quantity.length));
}

function isMonotonic(values: number[]): boolean {
  const ascending = [...values].sort((left, right) => left - right);
  return [ascending.join(), ascending.reverse().join()].includes(values.join());
}

function hasSimilarValues(values: number[]): boolean {
  return Math.max(...values) <= 1.5 * Math.min(...values);
}

/** Returns whether `groups` reads as data: a date, years, round amounts, dice rolls, a countdown or lap times. */
export function isNumberSeries(groups: string[]): boolean {
  const digits = groups.join('');
  if (/^(\d{1,8})\1+$|0{6}$|^[01]+$/.test(digits)) return true;
  if (SPACED_DATE.test(groups.join(' '))) return true;
  if (groups.length === 1) return false;
  if (groups.every((group) => /^(?:1[5-9]|20)\d\d$/.test(group))) return true;
  if (groups.every((group) => /(?:[05]0|^\d?\d?[05]|^[012]\d[134][05])$/.test(group))) return true;
  if (groups.every((group) => /^[1-6]$/.test(group))) return true;
  const values = groups.map(Number);
  return groups.length >= 4 && (isMonotonic(values) || hasSimilarValues(values));
}
