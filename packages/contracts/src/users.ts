import { findContactDetails } from '@reach/contact-masking';
import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { MAX_DISPLAY_NAME_LENGTH } from './limits';
import { createRequiredTextSchema } from './text';

export const roleSchema = z.enum(['seeker', 'creator'], 'Choose a role');
export type Role = z.output<typeof roleSchema>;

export const displayNameSchema = createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter a display name')
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .refine((name) => findContactDetails(name).length === 0, "A display name can't contain contact details");

export const userSchema = z.object({ id: z.string(), role: roleSchema, displayName: z.string(), email: z.string() });
export type User = z.output<typeof userSchema>;

export const signUpEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/me',
  summary: 'Complete sign-up',
  access: 'session',
  body: z.object({
    role: roleSchema,
    displayName: displayNameSchema,
    hasAcceptedTerms: z.boolean().refine(Boolean, "Confirm that you're 18 or older and accept the terms"),
  }),
  response: userSchema,
});

export const getCurrentUserEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/me',
  summary: 'Get the signed-in user',
  access: 'session',
  response: userSchema,
});

export const updateCurrentUserEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/v1/me',
  summary: 'Change the display name',
  access: 'user',
  body: z.object({ displayName: displayNameSchema }),
  response: userSchema,
});

export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/me',
  summary: 'Delete the account, its content and its personal data',
  access: 'user',
});
