import type { Page } from '@reach/contracts/pagination';
import {
  completeCardSetupEndpoint,
  createCardSetupEndpoint,
  listPaymentMethodsEndpoint,
  removePaymentMethodEndpoint,
  type PaymentMethod,
} from '@reach/contracts/payment-methods';
import { useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '../../api/error-toast';
import { hasErrorCode } from '../../api/errors';
import {
  getQueryKey,
  useApiClient,
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
} from '../../api/hooks';
import { useDeviceServices } from '../../device/device-services';
import { showToast } from '../../ui/toast';

const CARDS_KEY = getQueryKey(listPaymentMethodsEndpoint);

async function updateCachedCards(
  queryClient: QueryClient,
  updateCards: (cards: PaymentMethod[]) => PaymentMethod[],
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: CARDS_KEY });
  queryClient.setQueryData<Page<PaymentMethod>>(CARDS_KEY, (page) => ({
    items: updateCards(page?.items ?? []),
    nextCursor: null,
  }));
}

export function useCardsQuery(): ApiQuery<typeof listPaymentMethodsEndpoint> {
  return useApiQuery(listPaymentMethodsEndpoint, {});
}

/** Opens the processor's card page. The result is null when the user leaves it without entering a card. */
export function useAddCardMutation(
  onAdded: (card: PaymentMethod) => void,
): UseMutationResult<PaymentMethod | null, Error, void> {
  const { cardPage } = useDeviceServices();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  async function addCard(): Promise<PaymentMethod | null> {
    const setup = await apiClient.callEndpoint(createCardSetupEndpoint, { body: { returnUrl: cardPage.returnUrl } });
    // Only the server knows the result, because the user can dismiss the page between saving a card and the redirect.
    await cardPage.openCardPage(setup.url);
    try {
      return await apiClient.callEndpoint(completeCardSetupEndpoint, { params: { id: setup.id } });
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) return null;
      throw error;
    }
  }

  return useMutation({
    mutationFn: addCard,
    onSuccess: async (card) => {
      if (card === null) return;
      await updateCachedCards(queryClient, (cards) => [card, ...cards.filter(({ id }) => id !== card.id)]);
      onAdded(card);
    },
    onError: showErrorToast,
  });
}

export function useRemoveCardMutation(): ApiMutation<typeof removePaymentMethodEndpoint> {
  const queryClient = useQueryClient();
  return useApiMutation(removePaymentMethodEndpoint, {
    onSuccess: async (_response, { params }) => {
      await updateCachedCards(queryClient, (cards) => cards.filter(({ id }) => id !== params.id));
      showToast('Card removed');
    },
    onError: showErrorToast,
  });
}
