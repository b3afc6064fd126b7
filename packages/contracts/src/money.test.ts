import { describe, expect, test } from 'vitest';
import { calculateGstAmount, feeTextSchema, formatAmount, formatPrice } from './money';

const ALL_FEES = Array.from({ length: 10_000 }, (_, index) => (index + 1) * 100);

describe('calculateGstAmount', () => {
  test.each([
    [11_000, 1000],
    [100, 9],
    [5000, 455],
    [600, 55],
    [1_000_000, 90_909],
  ])('finds that a fee of %i includes GST of %i', (fee, expectedGst) => {
    expect(calculateGstAmount(fee)).toBe(expectedGst);
  });

  test('splits all 10,000 fees so that net + GST = total', () => {
    // Ten elevenths of the fee, rounded to the nearest cent in integer arithmetic.
    const calculateNet = (fee: number) => Number((BigInt(fee) * 20n + 11n) / 22n);

    const mismatchedFees = ALL_FEES.filter((fee) => calculateNet(fee) + calculateGstAmount(fee) !== fee);

    expect(mismatchedFees).toEqual([]);
  });
});

test.each([
  [0, '$0.00'],
  [-0, '$0.00'],
  [9, '$0.09'],
  [120_000, '$1,200.00'],
  [-5000, '-$50.00'],
  [123_456_789_012, '$1,234,567,890.12'],
])('formatAmount writes %i as %s', (amount, expectedText) => {
  expect(formatAmount(amount)).toBe(expectedText);
});

test.each([
  [120_000, '$1,200'],
  [4550, '$45.50'],
])('formatPrice writes %i as %s', (amount, expectedText) => {
  expect(formatPrice(amount)).toBe(expectedText);
});

describe('feeTextSchema', () => {
  test.each([
    ['50', 5000],
    ['$50', 5000],
    ['50.00', 5000],
    ['1,200', 120_000],
    [' A$ 10,000 ', 1_000_000],
    ['1', 100],
  ])('accepts "%s"', (text, expectedFee) => {
    expect(feeTextSchema.parse(text)).toBe(expectedFee);
  });

  test.each([
    ['49.95', 'Use whole dollars, without cents'],
    ['0', 'The lowest fee is $1'],
    ['-5', 'The lowest fee is $1'],
    ['10,001', 'The highest fee is $10,000'],
    ['12,00', 'Enter an amount in dollars, such as 50'],
    ['1e3', 'Enter an amount in dollars, such as 50'],
    ['', 'Enter an amount in dollars, such as 50'],
  ])('explains why "%s" is refused', (text, expectedMessage) => {
    expect(feeTextSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });
});
