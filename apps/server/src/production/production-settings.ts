import { z } from 'zod';
import { commaSeparatedListSchema, secretSchema, settingsSchema } from '../settings';

export const productionSettingsSchema = settingsSchema.extend({
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  PUBLIC_BASE_URL: settingsSchema.shape.PUBLIC_BASE_URL.unwrap(),
  SUPPORT_EMAIL: settingsSchema.shape.SUPPORT_EMAIL.unwrap(),
  PAYMENT_PROVIDER_MODULE: z
    .string('is required, because no payment processor is built in; see docs/operations.md')
    .min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  TURN_URLS: commaSeparatedListSchema.pipe(
    z.array(z.string().regex(/^turns?:/, 'must list turn: or turns: URLs')).min(1, 'is required'),
  ),
  TURN_SECRET: secretSchema,
  EXPO_ACCESS_TOKEN: z.string().optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: settingsSchema.shape.PORT.unwrap().optional(),
});
export type ProductionSettings = z.output<typeof productionSettingsSchema>;
