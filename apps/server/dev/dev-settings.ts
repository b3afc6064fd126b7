import path from 'node:path';
import { parseEnvironment, settingsSchema, type Settings } from '../src/settings';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/paid_messaging_dev';
export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../migrations');

export const DEMO_EMAILS = {
  seeker: 'seeker@example.com',
  creator: 'creator@example.com',
  operator: 'operator@example.com',
};

/** Reads the settings from `environment`, with a development default for each one that production requires. */
export function readDevSettings(environment: NodeJS.ProcessEnv): Settings {
  const databaseName = path.basename(environment.DATABASE_URL ?? DEFAULT_DATABASE_URL).replace(/\?.*/, '');
  return parseEnvironment(settingsSchema, {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    MEDIA_DIRECTORY: path.join(import.meta.dirname, '../.data', databaseName),
    SIGNING_SECRET: 'development-only-signing-secret-not-for-production',
    ENCRYPTION_SECRET: 'development-only-encryption-secret-not-for-production',
    OPERATOR_EMAILS: DEMO_EMAILS.operator,
    SUPPORT_EMAIL: 'support@example.com',
    APPLE_TEAM_ID: 'EXAMPLE123',
    ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('00').join(':'),
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
