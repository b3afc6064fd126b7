import { z } from 'zod';
import { PAYOUT_DETAILS, VALID_ABN } from '../factories';

/** A valid value for each input field, by name, unless its schema is an enum, a boolean or a container. */
const VALID_VALUES = {
  ...PAYOUT_DETAILS,
  amount: '10',
  bio: 'Marathoner and coach.',
  body: 'How do I pace my first marathon?',
  callFee: 5000,
  callStart: '2027-01-14T00:00:00.000Z',
  code: '123456',
  cursor: undefined,
  displayName: 'Mia',
  dmActiveLimit: 20,
  dmFee: 5000,
  endMinute: 600,
  endMonth: '2027-01',
  excludedDates: '2027-01-26',
  expectedFee: 5000,
  gstNumber: VALID_ABN,
  limit: 20,
  pushToken: 'ExponentPushToken[example]',
  query: 'mia',
  reason: 'Spam',
  reference: 'January payout',
  requestedAt: '2027-01-11T00:00:00.000Z',
  returnUrl: 'reach://cards',
  sellerLegalName: 'Example Holdings',
  size: undefined,
  startMinute: 540,
  startMonth: '2027-01',
  timeZone: 'Australia/Sydney',
  url: 'https://example.com/mia',
  weekday: 1,
};

function buildValues(schema, fieldName: string, values: Record<string, unknown>): unknown[] {
  const buildFirstValue = (childSchema, childName) => buildValues(childSchema, childName, values)[0];
  if (schema.oneOf) return schema.oneOf.map((variant) => buildFirstValue(variant, fieldName));
  if (schema.properties) {
    const entries = Object.entries(schema.properties).map(([name, child]) => [name, buildFirstValue(child, name)]);
    return [Object.fromEntries(entries)];
  }
  if (schema.items) return [[buildFirstValue(schema.items, fieldName)]];
  if (fieldName in values) return [values[fieldName]];
  if (schema.const || schema.enum) return [schema.const ?? schema.enum[0]];
  if (schema.type === 'boolean') return [true];
  throw new Error(`Add a valid value to VALID_VALUES: fieldName=${fieldName}`);
}

/** Returns one valid input, with every optional field, for each variant of `schema`. */
export function buildValidInputs(schema: z.ZodType | undefined, ownValues: Record<string, unknown>) {
  if (!schema) return [undefined];
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return buildValues(jsonSchema, '', { ...VALID_VALUES, ...ownValues });
}
