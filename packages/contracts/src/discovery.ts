import { z } from 'zod';
import { categorySchema, creatorSummarySchema, handleParamsSchema, handleReferenceSchema } from './creators';
import { defineEndpoint, timestampSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';

const creatorSearchSchema = pageQuerySchema.extend({
  query: handleReferenceSchema.overwrite((query) => query.trim().replace(/\s+/g, ' ')).optional(),
  category: categorySchema.optional(),
});
export type CreatorSearch = z.output<typeof creatorSearchSchema>;

const creatorProfileSchema = creatorSummarySchema.extend({
  isInboxFull: z.boolean(),
  nextSlots: z.array(timestampSchema),
});
export type CreatorProfile = z.output<typeof creatorProfileSchema>;

/** A longer reply time is given in days. */
const MAX_REPLY_HOUR_COUNT = 12;

/** Completes "Usually replies in …", rounding up: "an hour", "5 hours", "a day", "3 days". */
export function formatReplyTime(typicalReplyMinutes: number): string {
  const hours = Math.ceil(typicalReplyMinutes / 60);
  if (hours <= 1) return 'an hour';
  if (hours <= MAX_REPLY_HOUR_COUNT) return `${hours} hours`;
  if (hours <= 24) return 'a day';
  return `${Math.ceil(hours / 24)} days`;
}

/** The short form of `formatReplyTime`: "1h", "5h", "1d", "3d". */
export function formatShortReplyTime(typicalReplyMinutes: number): string {
  const hours = Math.max(1, Math.ceil(typicalReplyMinutes / 60));
  return hours <= MAX_REPLY_HOUR_COUNT ? `${hours}h` : `${Math.ceil(hours / 24)}d`;
}

export const searchCreatorsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/creators',
  summary: 'Search Creators by handle, name and category',
  access: 'user',
  query: creatorSearchSchema,
  response: createPageSchema(creatorSummarySchema),
});

export const getCreatorProfileEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/creators/:handle',
  summary: "Get a Creator's profile by a current or former handle",
  access: 'user',
  params: handleParamsSchema,
  response: creatorProfileSchema,
});
