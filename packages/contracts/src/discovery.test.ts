import { expect, test } from 'vitest';
import { formatReplyTime, formatShortReplyTime } from './discovery';

test.each([
  [0, 'an hour', '1h'],
  [720, '12 hours', '12h'],
  [721, 'a day', '1d'],
  [1441, '2 days', '2d'],
])('formats a reply time of %d minutes as "%s" and "%s"', (minuteCount, expectedText, expectedShortText) => {
  expect([formatReplyTime(minuteCount), formatShortReplyTime(minuteCount)]).toEqual([expectedText, expectedShortText]);
});
