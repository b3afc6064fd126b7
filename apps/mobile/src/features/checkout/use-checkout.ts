import { listSlotsEndpoint } from '@reach/contracts/availability';
import { getCreatorProfileEndpoint, type CreatorProfile } from '@reach/contracts/discovery';
import { ApiError } from '@reach/contracts/errors';
import { listPaymentMethodsEndpoint, type PaymentMethod } from '@reach/contracts/payment-methods';
import type { NewRequest } from '@reach/contracts/requests';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { getQueryKey, useApiClient, type ApiQuery } from '../../api/hooks';
import { storeRequest } from '../../api/request-cache';
import { useStackNavigation } from '../../navigation/routes';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';
import { useCardsQuery } from '../cards/card-queries';
import type { CheckoutDraft } from './checkout-draft';
import type { DraftStore } from './draft-store';
import { submitRequest, type SubmissionResult } from './submit-request';

export type Purchase = { type: 'dm' } | { type: 'call'; callStart: string };

export interface CheckoutInput {
  creator: CreatorProfile;
  draftStore: DraftStore;
}

export interface Checkout {
  draft: CheckoutDraft;
  cardsQuery: ApiQuery<typeof listPaymentMethodsEndpoint>;
  /** The selected card, which defaults to the newest. */
  card: PaymentMethod | undefined;
  isPaying: boolean;
  error: Error | null;
  editDraft: (changes: Partial<Pick<CheckoutDraft, 'body' | 'callStart'>>) => void;
  selectCard: (card: PaymentMethod) => void;
  submitPayment: (purchase: Purchase) => void;
}

/** A refusal can mean that the fee, a mode, the slots or the saved cards have changed. */
async function refetchCheckoutQueries(queryClient: QueryClient): Promise<void> {
  const endpoints = [getCreatorProfileEndpoint, listSlotsEndpoint, listPaymentMethodsEndpoint];
  await Promise.all(endpoints.map((endpoint) => queryClient.invalidateQueries({ queryKey: getQueryKey(endpoint) })));
}

function announceResult({ request, isEarlierRequest }: SubmissionResult): void {
  playHaptic('success');
  if (isEarlierRequest) showToast("Your first try went through, so you haven't paid again.", 'info');
  else showToast(request.type === 'dm' ? 'DM sent' : 'Call booked');
}

/** The state and the payment of Compose DM and Book Call. A successful payment opens Request Detail. */
export function useCheckout({ creator, draftStore }: CheckoutInput): Checkout {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const navigation = useStackNavigation();
  const draft = useStore(draftStore);
  const cardsQuery = useCardsQuery();
  const [selectedCardId, setSelectedCardId] = useState<string>();
  const cards = cardsQuery.data?.items ?? [];
  const card = cards.find(({ id }) => id === selectedCardId) ?? cards[0];

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (body: NewRequest) => submitRequest(apiClient, draftStore, body),
    onSuccess: (result) => {
      storeRequest(queryClient, result.request);
      announceResult(result);
    },
    onError: async (submissionError) => {
      playHaptic('error');
      if (submissionError instanceof ApiError) await refetchCheckoutQueries(queryClient);
    },
  });

  const editDraft = useCallback<Checkout['editDraft']>(
    (changes) => {
      if (isPending) return;
      reset();
      void draftStore.updateDraft(changes);
    },
    [draftStore, isPending, reset],
  );

  function selectCard({ id }: PaymentMethod): void {
    reset();
    setSelectedCardId(id);
  }

  function submitPayment(purchase: Purchase): void {
    if (!card) return;
    Keyboard.dismiss();
    const expectedFee = purchase.type === 'dm' ? creator.dmFee : creator.callFee;
    mutate(
      { ...purchase, creatorHandle: creator.handle, body: draft.body, expectedFee, paymentMethodId: card.id },
      // Unlike the mutation's own callback, this one is skipped when the user has left the screen.
      { onSuccess: ({ request }) => navigation.replace('RequestDetail', { requestId: request.id }) },
    );
  }

  return { draft, cardsQuery, card, isPaying: isPending, error, editDraft, selectCard, submitPayment };
}
