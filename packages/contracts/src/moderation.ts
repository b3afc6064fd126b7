import { z } from 'zod';
import { handleParamsSchema } from './creators';
import { defineEndpoint, idParamsSchema, timestampSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';
import { getRequestEndpoint } from './requests';
import { createRequiredTextSchema } from './text';

const MAX_REPORT_REASON_LENGTH = 1000;

const newReportSchema = z.object({
  reason: createRequiredTextSchema(MAX_REPORT_REASON_LENGTH, 'Tell us what happened'),
});

const blockSchema = z.object({
  /** The id of the block, not of a user. */
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Block = z.output<typeof blockSchema>;

export const reportRequestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/requests/:id/reports',
  summary: "Report the other party of a request, which lets the Operator see the request's content",
  access: 'user',
  params: idParamsSchema,
  body: newReportSchema,
});

export const reportProfileEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/creators/:handle/reports',
  summary: "Report a Creator's profile",
  access: 'user',
  params: handleParamsSchema,
  body: newReportSchema,
});

export const blockUserEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/requests/:id/block',
  summary: 'Block the other party of a request',
  access: 'user',
  params: idParamsSchema,
  response: getRequestEndpoint.response,
});

export const listBlocksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/blocks',
  summary: 'List the users whom the caller has blocked, newest first',
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(blockSchema),
});

export const deleteBlockEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/blocks/:id',
  summary: 'Unblock a user',
  access: 'user',
  params: idParamsSchema,
});
