import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { userSchema } from './users';

const INVALID_EMAIL_MESSAGE = 'Enter a valid email address';
const INVALID_CODE_MESSAGE = 'Enter the 6-digit code';

export const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const signInCodeSchema = z
  .string(INVALID_CODE_MESSAGE)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, INVALID_CODE_MESSAGE);

export const sendSignInCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/codes',
  summary: 'Email a one-time code',
  access: 'public',
  body: z.object({ email: emailSchema }),
});

export const createSessionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/sessions',
  summary: 'Exchange a one-time code for a session token',
  access: 'public',
  body: z.object({ email: emailSchema, code: signInCodeSchema }),
  response: z.object({ token: z.string(), user: userSchema.nullable() }),
});

export const deleteSessionEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/auth/sessions/current',
  summary: 'Sign out',
  access: 'session',
});
