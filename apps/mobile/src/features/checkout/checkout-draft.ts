import { DAY_MS } from '@reach/contracts/durations';
import type { RequestType } from '@reach/contracts/requests';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { getServerTime } from '../../api/server-time';

const STORAGE_KEY_PREFIX = 'checkout-draft.';
const DRAFT_LIFETIME_MS = 30 * DAY_MS;

const checkoutDraftSchema = z.object({
  body: z.string(),
  callStart: z.string().optional(),
  idempotencyKey: z.string(),
  /** True from the submission of `idempotencyKey` until its outcome is known. */
  isUnconfirmed: z.boolean(),
});
export type CheckoutDraft = z.output<typeof checkoutDraftSchema>;

const storedDraftSchema = z.object({ draft: checkoutDraftSchema, expiresAtMs: z.number() });

export function getDraftStorageKey(userId: string, type: RequestType, handle: string): string {
  return `${STORAGE_KEY_PREFIX}${userId}.${type}.${handle}`;
}

export function saveDraft(storageKey: string, draft: CheckoutDraft): Promise<void> {
  const expiresAtMs = getServerTime().getTime() + DRAFT_LIFETIME_MS;
  return AsyncStorage.setItem(storageKey, JSON.stringify({ draft, expiresAtMs }));
}

async function findUnexpiredDraft(storageKey: string): Promise<CheckoutDraft | undefined> {
  const json = await AsyncStorage.getItem(storageKey);
  const { data: stored } = storedDraftSchema.safeParse(json && JSON.parse(json));
  return stored && stored.expiresAtMs > getServerTime().getTime() ? stored.draft : undefined;
}

/** Returns the stored draft, or an empty one with a new idempotency key. */
export async function loadDraft(storageKey: string): Promise<CheckoutDraft> {
  return (await findUnexpiredDraft(storageKey)) ?? { body: '', idempotencyKey: randomUUID(), isUnconfirmed: false };
}

export async function deleteExpiredDrafts(): Promise<void> {
  const storageKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
  for (const storageKey of storageKeys) {
    if (!(await findUnexpiredDraft(storageKey))) await AsyncStorage.removeItem(storageKey);
  }
}
