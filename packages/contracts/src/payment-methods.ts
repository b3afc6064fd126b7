import { z } from 'zod';
import { defineEndpoint, idParamsSchema } from './endpoint';
import { createPageSchema } from './pagination';
import { createTextSchema } from './text';

const paymentMethodSchema = z.object({ id: z.string(), brand: z.string(), lastFour: z.string() });
export type PaymentMethod = z.output<typeof paymentMethodSchema>;

export const listPaymentMethodsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/payment-methods',
  summary: 'List all saved cards, newest first',
  access: 'seeker',
  response: createPageSchema(paymentMethodSchema),
});

export const createCardSetupEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/card-setups',
  summary: "Get the processor's card page, which redirects to returnUrl when it is done",
  access: 'seeker',
  body: z.object({ returnUrl: createTextSchema(500).pipe(z.url()) }),
  response: z.object({ id: z.string(), url: z.string() }),
});

export const completeCardSetupEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/card-setups/:id/complete',
  summary: 'Save the card entered on the card page; not_found when none was entered',
  access: 'seeker',
  params: idParamsSchema,
  response: paymentMethodSchema,
});

export const removePaymentMethodEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/payment-methods/:id',
  summary: 'Remove a saved card',
  access: 'seeker',
  params: idParamsSchema,
});
