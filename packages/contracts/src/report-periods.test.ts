import { expect, test } from 'vitest';
import { addMonths, formatPeriod, formatShortPeriod, getPeriod } from './report-periods';

test.each([
  ['month', '2027-02', '2027-02', '2027-02'],
  ['quarter', '2027-01', '2027-01', '2027-03'],
  ['quarter', '2026-12', '2026-10', '2026-12'],
  ['year', '2027-06', '2026-07', '2027-06'],
  ['year', '2027-07', '2027-07', '2028-06'],
] as const)('the %s of %s runs from %s to %s', (unit, month, startMonth, endMonth) => {
  expect(getPeriod(unit, month)).toEqual({ startMonth, endMonth });
});

test.each([
  ['2026-12', 1, '2027-01'],
  ['2027-01', -13, '2025-12'],
])('%s plus %i months is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test.each([
  ['2027-01', '2027-01', 'January 2027'],
  ['2027-01', '2027-03', 'January – March 2027'],
  ['2026-07', '2027-06', 'July 2026 – June 2027'],
])('%s to %s is written "%s"', (startMonth, endMonth, expectedText) => {
  expect(formatPeriod({ startMonth, endMonth })).toBe(expectedText);
});

test.each([
  ['2027-01', '2027-01', 'January 2027'],
  ['2026-10', '2026-12', 'Oct\u00a0–\u2060\u00a0Dec 2026'],
  ['2026-07', '2027-06', 'Jul\u00a02026 – Jun\u00a02027'],
])('abbreviates the period from %s to %s as "%s"', (startMonth, endMonth, expectedText) => {
  expect(formatShortPeriod({ startMonth, endMonth })).toBe(expectedText);
});
