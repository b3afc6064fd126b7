import { describeEarlyLeave } from './wait-description';

const NOW = new Date(2027, 0, 14, 18, 15);

test.each([
  [new Date(2027, 0, 14, 18, 17, 20).toISOString(), "Stay until 6:18\u00a0pm to be sure of this call's $150."],
  [NOW.toISOString(), 'You can leave now and still be paid $150.'],
  [null, "If you leave now, you may not be paid this call's $150."],
])('with feeSecuredAt=%s, tells the Creator "%s"', (feeSecuredAt, expectedText) => {
  expect(describeEarlyLeave({ fee: 15_000 }, 'creator', { feeSecuredAt }, NOW)).toBe(expectedText);
});
