import { findContactDetails } from '@reach/contact-masking';
import { z } from 'zod';
import { signInCodeSchema } from './auth';
import { defineEndpoint } from './endpoint';
import { MAX_ACTIVE_DM_LIMIT, MAX_BIO_LENGTH } from './limits';
import { feeSchema } from './money';
import { abnSchema, payoutDetailsSchema, sellerLegalNameSchema } from './seller-details';
import { createTextSchema } from './text';

export const NO_PROFILE_MESSAGE = 'Set up your creator profile first';

export const categorySchema = z.enum(
  ['athlete', 'influencer', 'celebrity', 'content_creator', 'journalist', 'leader'],
  'Choose a category',
);
export type Category = z.output<typeof categorySchema>;

export const CATEGORY_LABELS: Record<Category, { singular: string; plural: string }> = {
  athlete: { singular: 'Athlete', plural: 'Athletes' },
  influencer: { singular: 'Influencer', plural: 'Influencers' },
  celebrity: { singular: 'Celebrity', plural: 'Celebrities' },
  content_creator: { singular: 'Content creator', plural: 'Content creators' },
  journalist: { singular: 'Journalist', plural: 'Journalists' },
  leader: { singular: 'Leader', plural: 'Leaders' },
};

export const HANDLE_PATTERN = /^[a-z0-9_]{3,30}$/;

/** Converts a handle as typed, such as " @Mia_Runs", to its stored form. */
export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

/** A handle to look up. One that cannot exist gives `not_found` rather than `validation_failed`. */
export const handleReferenceSchema = createTextSchema(100).overwrite(normalizeHandle);
export const handleParamsSchema = z.object({ handle: handleReferenceSchema });

export const handleSchema = z
  .string('Enter a handle')
  .overwrite(normalizeHandle)
  .regex(HANDLE_PATTERN, { error: 'Use 3 to 30 letters, digits or underscores', abort: true })
  .refine((handle) => findContactDetails(handle).length === 0, "A handle can't contain contact details");

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    // Newer engines also accept offsets such as "+10:00", to which PostgreSQL gives the opposite sign.
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

const ACTIVE_DM_LIMIT_MESSAGE = `Enter a whole number from 1 to ${MAX_ACTIVE_DM_LIMIT}`;
export const activeDmLimitSchema = z
  .int(ACTIVE_DM_LIMIT_MESSAGE)
  .min(1, ACTIVE_DM_LIMIT_MESSAGE)
  .max(MAX_ACTIVE_DM_LIMIT, ACTIVE_DM_LIMIT_MESSAGE);

export const bioSchema = createTextSchema(MAX_BIO_LENGTH);

const profileFieldsSchema = z.object({
  handle: handleSchema,
  category: categorySchema,
  bio: bioSchema,
  timeZone: z.string().trim().refine(isTimeZone, 'Choose a time zone, such as Australia/Sydney'),
  gstRegistered: z.boolean(),
  gstNumber: abnSchema.nullish(),
  sellerLegalName: sellerLegalNameSchema.nullish(),
});

const newCreatorProfileSchema = profileFieldsSchema.extend({ payout: payoutDetailsSchema });
export type NewCreatorProfile = z.output<typeof newCreatorProfileSchema>;

const creatorProfileChangesSchema = profileFieldsSchema
  .extend({
    dmEnabled: z.boolean(),
    callEnabled: z.boolean(),
    dmFee: feeSchema,
    callFee: feeSchema,
    dmActiveLimit: activeDmLimitSchema,
  })
  .partial();
export type CreatorProfileChanges = z.output<typeof creatorProfileChangesSchema>;

/** What anyone may know about a Creator. */
export const creatorSummarySchema = z.object({
  handle: z.string(),
  displayName: z.string(),
  category: categorySchema,
  bio: z.string(),
  avatarUrl: z.string().nullable(),
  profileUrl: z.string(),
  isVerified: z.boolean(),
  dmEnabled: z.boolean(),
  callEnabled: z.boolean(),
  dmFee: z.int(),
  callFee: z.int(),
  currency: z.string(),
  /** Both statistics are null until the Creator has enough requests. */
  responseRatePercent: z.int().nullable(),
  typicalReplyMinutes: z.int().nullable(),
});
export type CreatorSummary = z.output<typeof creatorSummarySchema>;

const ownCreatorProfileSchema = creatorSummarySchema.extend({
  dmActiveLimit: z.int(),
  timeZone: z.string(),
  gstRegistered: z.boolean(),
  gstNumber: z.string().nullable(),
  sellerLegalName: z.string().nullable(),
  payoutLastDigits: z.string().nullable(),
  isVerificationPending: z.boolean(),
  /** The link that the Creator submitted for verification. */
  verificationUrl: z.string().nullable(),
});
export type OwnCreatorProfile = z.output<typeof ownCreatorProfileSchema>;

export const createCreatorProfileEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/me/creator-profile',
  summary: 'Complete Creator onboarding',
  access: 'creator',
  body: newCreatorProfileSchema,
  response: ownCreatorProfileSchema,
});

export const getOwnCreatorProfileEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/me/creator-profile',
  summary: "Get the caller's profile and settings; not_found before onboarding",
  access: 'creator',
  response: ownCreatorProfileSchema,
});

export const updateCreatorProfileEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/v1/me/creator-profile',
  summary: 'Change the profile, GST details, modes, fees or active-DM limit',
  access: 'creator',
  body: creatorProfileChangesSchema,
  response: ownCreatorProfileSchema,
});

export const updatePayoutDetailsEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/me/payout-details',
  summary: 'Replace the payout details, confirmed by a new email code',
  access: 'creator',
  body: z.object({ code: signInCodeSchema, payout: payoutDetailsSchema }),
  response: ownCreatorProfileSchema,
});

export const checkHandleEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/handles/:handle',
  summary: 'Check whether the caller can take a handle',
  access: 'creator',
  params: z.object({ handle: handleSchema }),
  response: z.object({ isAvailable: z.boolean() }),
});

const publicAccountUrlSchema = createTextSchema(500)
  .overwrite((url) => (/^[a-z]+:/i.test(url) ? url : `https://${url}`))
  .pipe(z.httpUrl('Enter a link to your public account, such as instagram.com/yourname'));

export const requestVerificationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/me/verification',
  summary: 'Ask the Operator for the verified badge',
  access: 'creator',
  body: z.object({ url: publicAccountUrlSchema }),
  response: ownCreatorProfileSchema,
});
