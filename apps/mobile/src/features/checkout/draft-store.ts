import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { saveDraft, type CheckoutDraft } from './checkout-draft';

/** The draft of one open checkout screen. Each change applies synchronously, and its promise resolves once stored. */
export interface DraftStore extends StoreApi<CheckoutDraft> {
  updateDraft: (changes: Partial<CheckoutDraft>) => Promise<void>;
  replaceIdempotencyKey: () => Promise<void>;
  deleteStoredDraft: () => Promise<void>;
}

export function createDraftStore(storageKey: string, initialDraft: CheckoutDraft): DraftStore {
  const store = createStore<CheckoutDraft>(() => initialDraft);

  function updateDraft(changes: Partial<CheckoutDraft>): Promise<void> {
    store.setState(changes);
    return saveDraft(storageKey, store.getState());
  }

  return {
    ...store,
    updateDraft,
    replaceIdempotencyKey: () => updateDraft({ idempotencyKey: randomUUID(), isUnconfirmed: false }),
    deleteStoredDraft: () => AsyncStorage.removeItem(storageKey),
  };
}
