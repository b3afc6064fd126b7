import { describe, expect, test } from 'vitest';
import { abnSchema, formatAbn, payoutDetailsSchema } from './seller-details';

describe('ABN', () => {
  test.each(['51824753556', '51 824 753 556', '51-824-753-556', ' 51\u00a0824\u00a0753\u00a0556 '])(
    'accepts "%s"',
    (text) => {
      expect(abnSchema.parse(text)).toBe('51824753556');
    },
  );

  test.each([
    ['51 824 753 557', "That ABN isn't valid. Check each digit."],
    ['51 842 753 556', "That ABN isn't valid. Check each digit."],
    ['51 824 753', 'An ABN has 11 digits'],
    ['5I 824 753 556', 'An ABN has 11 digits'],
  ])('explains why "%s" is refused', (text, expectedMessage) => {
    expect(abnSchema.safeParse(text).error?.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
  });

  test('is grouped as the registry prints it', () => {
    expect(formatAbn('51824753556')).toBe('51 824 753 556');
  });
});

describe('payout details', () => {
  const validDetails = { accountName: 'Example Holdings', bsb: '062000', accountNumber: '12345678' };

  test.each([{ bsb: '062000' }, { bsb: '062-000' }, { bsb: '062 000' }, { accountNumber: '1234 5678' }])(
    'accepts %o',
    (changes) => {
      expect(payoutDetailsSchema.parse({ ...validDetails, ...changes })).toEqual(validDetails);
    },
  );

  test.each([
    [{ bsb: '06200' }, 'A BSB has 6 digits'],
    [{ accountNumber: '1234' }, 'An account number has 5 to 10 digits'],
    [{ accountName: '  ' }, 'Enter the account name'],
  ])('explains why %o is refused', (changes, expectedMessage) => {
    expect(payoutDetailsSchema.safeParse({ ...validDetails, ...changes }).error?.issues[0]?.message).toBe(
      expectedMessage,
    );
  });
});
