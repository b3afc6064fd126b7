import { z } from 'zod';
import { handleParamsSchema } from './creators';
import { defineEndpoint, timestampSchema } from './endpoint';
import { createPageSchema } from './pagination';

export const SLOT_MINUTES = 15;
export const MINUTES_PER_DAY = 1440;

const minuteSchema = z.int().min(0).max(MINUTES_PER_DAY).multipleOf(SLOT_MINUTES, 'Use steps of 15 minutes');

const availabilityRangeSchema = z
  .object({
    /** 0 is Sunday. */
    weekday: z.int().min(0).max(6),
    startMinute: minuteSchema,
    endMinute: minuteSchema,
  })
  .refine((range) => range.startMinute < range.endMinute, {
    path: ['endMinute'],
    error: 'The end must be after the start',
  });
export type AvailabilityRange = z.output<typeof availabilityRangeSchema>;

/** Minutes and dates are in the Creator's time zone. */
const availabilitySchema = z.object({
  ranges: z.array(availabilityRangeSchema).max((7 * MINUTES_PER_DAY) / SLOT_MINUTES),
  excludedDates: z
    .array(z.iso.date('Enter a date as 2027-01-26').startsWith('2', 'Choose a date from 2000 on'))
    .max(366, 'Choose at most 366 days off')
    .default([]),
});
export type Availability = z.output<typeof availabilitySchema>;

export const getAvailabilityEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/me/availability',
  summary: 'Get the weekly availability and days off',
  access: 'creator',
  response: availabilitySchema,
});

export const replaceAvailabilityEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/me/availability',
  summary: 'Replace the weekly availability and days off; overlapping ranges are merged',
  access: 'creator',
  body: availabilitySchema,
  response: availabilitySchema,
});

export const listSlotsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/creators/:handle/slots',
  summary: 'List every bookable start time',
  access: 'user',
  params: handleParamsSchema,
  response: z.object({ slots: z.array(timestampSchema) }),
});

const timeZoneSchema = z.object({
  /** An IANA name, such as "Australia/Sydney". */
  name: z.string(),
  /** Such as "Australian Eastern Time". */
  description: z.string(),
});
export type TimeZone = z.output<typeof timeZoneSchema>;

export const listTimeZonesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/time-zones',
  summary: 'List all time zones',
  access: 'creator',
  response: createPageSchema(timeZoneSchema),
});
