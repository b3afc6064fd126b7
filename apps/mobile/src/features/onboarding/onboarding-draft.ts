import { categorySchema } from '@reach/contracts/creators';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const DRAFT_STORAGE_KEY = 'onboarding-draft';

/** Excludes the bank details, because AsyncStorage is not encrypted. */
const onboardingDraftSchema = z.object({
  stepName: z.enum(['profile', 'gst', 'payout']),
  profile: z.object({ handle: z.string(), category: categorySchema, bio: z.string() }).partial(),
  gst: z.object({ gstRegistered: z.boolean(), gstNumber: z.string(), sellerLegalName: z.string() }).partial(),
});
export type OnboardingDraft = z.output<typeof onboardingDraftSchema>;
export type StepName = OnboardingDraft['stepName'];

const EMPTY_DRAFT: OnboardingDraft = { stepName: 'profile', profile: {}, gst: {} };

export async function readOnboardingDraft(): Promise<OnboardingDraft> {
  const json = await AsyncStorage.getItem(DRAFT_STORAGE_KEY);
  return onboardingDraftSchema.catch(EMPTY_DRAFT).parse(json && JSON.parse(json));
}

export function saveOnboardingDraft(draft: OnboardingDraft): Promise<void> {
  return AsyncStorage.setItem(DRAFT_STORAGE_KEY, JSON.stringify(draft));
}

export function deleteOnboardingDraft(): Promise<void> {
  return AsyncStorage.removeItem(DRAFT_STORAGE_KEY);
}
