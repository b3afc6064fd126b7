import { formatCount } from './counts';
import { formatDateTime, formatFullDate, formatLongWeekdayDate, formatWeekdayDateTime } from './dates';
import { formatCountdown, formatTimer, getRemainingDayCount, getRemainingMs } from './durations';
import { shortenName } from './names';
import { formatWrappingAddress, preventWrapping } from './wrapping';

test.each([
  ['14\u00a0Jan, 6:15\u00a0pm', formatDateTime],
  ['Thu\u00a014\u00a0Jan, 6:15\u00a0pm', formatWeekdayDateTime],
  ['Thursday 14 January', formatLongWeekdayDate],
  ['14 January 2027', formatFullDate],
])('formats a timestamp in the local zone as "%s"', (expectedText, formatInstant) => {
  expect(formatInstant(new Date(2027, 0, 14, 18, 15).toISOString())).toBe(expectedText);
});

test.each([
  [446_400_000, '5d 4h'],
  [11_520_000, '3h 12m'],
  [604_800_000, '7d'],
  [3_599_000, '1h'],
  [240_000, '4 min'],
  [1, '1 min'],
])('formats a countdown of %d ms as "%s"', (durationMs, expectedText) => {
  expect(formatCountdown(durationMs)).toBe(expectedText);
});

test.each([
  [102, '1:42'],
  [5.9, '0:05'],
  [900, '15:00'],
  [-1, '0:00'],
])('formats a timer at %d seconds as "%s"', (durationSec, expectedText) => {
  expect(formatTimer(durationSec)).toBe(expectedText);
});

test('no time remains after a deadline', () => {
  expect(getRemainingMs('2027-01-10T00:00:00Z', new Date('2027-01-11T00:00:00Z'))).toBe(0);
});

test.each([
  ['2027-03-12T00:00:01Z', 60],
  ['2027-01-11T01:00:00Z', 1],
])('counts the days until %s as %d', (deadline, expectedDayCount) => {
  expect(getRemainingDayCount(deadline, new Date('2027-01-11T00:00:00Z'))).toBe(expectedDayCount);
});

test.each([
  [0, '0 replies'],
  [1, '1 reply'],
  [1200, '1,200 replies'],
])('formats a count of %d as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'reply', 'replies')).toBe(expectedText);
});

test.each([
  ['Mia Runs', 'Mia Runs'],
  ['The Extraordinary 20', 'The Extraordinary 20'],
  ['The Extraordinarily Long Campaign', 'The Extraordinarily…'],
  ['Wolfeschlegelsteinhausen II', 'Wolfeschlegelsteinhausen II'],
])('shortens the name "%s" to "%s"', (displayName, expectedName) => {
  expect(shortenName(displayName)).toBe(expectedName);
});

test('prevents wrapping at spaces and hyphens', () => {
  expect(preventWrapping('for INV-1')).toBe('for\u00a0INV-\u20601');
});

test('lets an email address wrap before the @', () => {
  expect(formatWrappingAddress('mia@example.com')).toBe('mia\u200B@example.com');
});
