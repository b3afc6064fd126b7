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

/** Completes "Usually replies in …", rounding up: "an hour", "5 hours", "a day", "3 days". */
export function formatReplyTime(typicalReplyMinutes: number): string {
  const hours = Math.ceil(typicalReplyMinutes / 60);
  if (hours <= 1) return 'an hour';
  if (hours <= 12) return `${hours} hours`;
  if (hours <= 24) return 'a day';
  return `${Math.ceil(hours / 24)} days`;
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
