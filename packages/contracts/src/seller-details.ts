import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema } from './text';

const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];

function hasValidAbnChecksum(abn: string): boolean {
  const weightedSum = ABN_WEIGHTS.reduce((sum, weight, index) => {
    const digit = Number(abn[index]) - (index === 0 ? 1 : 0);
    return sum + digit * weight;
  }, 0);
  return weightedSum % 89 === 0;
}

/** Returns the schema of a number that may be typed with spaces and hyphens, which it removes. */
function createDigitsSchema(pattern: RegExp, message: string): z.ZodString {
  return z
    .string(message)
    .overwrite((text) => text.replace(/[\s\u2010-\u2015-]/g, ''))
    .regex(pattern, { error: message, abort: true });
}

/** Groups an 11-digit ABN as the registry prints it: "51 824 753 556". */
export function formatAbn(abn: string): string {
  return abn.replace(/^(\d{2})(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3 $4');
}

export const abnSchema = createDigitsSchema(/^\d{11}$/, 'An ABN has 11 digits').refine(
  hasValidAbnChecksum,
  "That ABN isn't valid. Check each digit.",
);

export const sellerLegalNameSchema = createTextSchema(200);

export const payoutDetailsSchema = z.object({
  accountName: createRequiredTextSchema(100, 'Enter the account name'),
  bsb: createDigitsSchema(/^\d{6}$/, 'A BSB has 6 digits'),
  accountNumber: createDigitsSchema(/^\d{5,10}$/, 'An account number has 5 to 10 digits'),
});
export type PayoutDetails = z.output<typeof payoutDetailsSchema>;
