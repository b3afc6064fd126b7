import { APP_SCHEME } from '@reach/contracts/brand';
import { z } from 'zod';
import { StartupError } from './entry-point';

export const commaSeparatedListSchema = z
  .string()
  .default('')
  .transform((text) =>
    text
      .split(',')
      .map((entry) => entry.trim())
      .filter(Boolean),
  );

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;

export const secretSchema = z
  .string()
  .refine(
    (secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
    'is too weak; generate one with `openssl rand -base64 32`',
  );

/** The environment variables that every entry point reads. */
export const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_BASE_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUSTED_PROXIES: commaSeparatedListSchema,
  MEDIA_DIRECTORY: z.string().min(1),
  SIGNING_SECRET: secretSchema,
  ENCRYPTION_SECRET: secretSchema,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(600),
  OPERATOR_EMAILS: commaSeparatedListSchema.pipe(z.array(z.email().toLowerCase())),
  SUPPORT_EMAIL: z.email().optional(),
  APP_STORE_URL: z.httpUrl().optional(),
  PLAY_STORE_URL: z.httpUrl().optional(),
  APP_BUNDLE_IDENTIFIER: z.string().default(`com.example.${APP_SCHEME}`),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedListSchema,
});
export type Settings = z.output<typeof settingsSchema>;

/** Validates `environment`, and names each missing or invalid variable without printing its value. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const result = schema.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new StartupError(`Invalid configuration:\n${problems.join('\n')}`);
}
