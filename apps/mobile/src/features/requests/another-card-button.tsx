import { formatAmount, formatPrice } from '@reach/contracts/money';
import type { PaymentMethod } from '@reach/contracts/payment-methods';
import { replaceRequestCardEndpoint, type PaidRequest } from '@reach/contracts/requests';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { hasErrorCode } from '../../api/errors';
import { useApiMutation } from '../../api/hooks';
import { Button } from '../../ui/button';
import { MIN_MULTI_COLUMN_WIDTH, useSeparator } from '../../ui/screen-size';
import { useConfirmation } from '../../ui/use-confirmation';
import { formatCardDescription } from '../cards/card-label';
import { CardPickerSheet } from '../cards/card-picker-sheet';
import { useRequestMutationOptions } from './use-request-mutation-options';

export function AnotherCardButton({ request }: { request: PaidRequest }): ReactNode {
  const isOffline = useIsOffline();
  const separator = useSeparator(MIN_MULTI_COLUMN_WIDTH);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mutation = useApiMutation(replaceRequestCardEndpoint, useRequestMutationOptions('Your card was accepted'));
  const requestConfirmation = useConfirmation();
  const [declinedReplacementIds, setDeclinedReplacementIds] = useState<string[]>([]);
  const declinedCardIds = declinedReplacementIds.concat(request.declinedPaymentMethodId ?? []);

  async function confirmPayment(card: PaymentMethod): Promise<void> {
    const amount = `${formatAmount(request.fee)} ${request.currency}`;
    const isConfirmed = await requestConfirmation({
      title: `Pay with ${formatCardDescription(card)}?`,
      message:
        request.status === 'scheduled'
          ? `We hold ${amount} now, and charge it only if ${request.creator.displayName} joins the call. If you miss it, you pay.`
          : `We charge ${amount} now.`,
      confirmLabel: `Pay ${formatPrice(request.fee)}`,
      cancelLabel: 'Not now',
      isDestructive: false,
    });
    if (!isConfirmed) return;
    mutation.mutate(
      { params: { id: request.id }, body: { paymentMethodId: card.id } },
      {
        onError(error) {
          if (hasErrorCode(error, 'payment_declined')) setDeclinedReplacementIds((ids) => [...ids, card.id]);
        },
      },
    );
  }

  return (
    <>
      <Button
        label={`Use another card${separator}${formatPrice(request.fee)}`}
        icon={CreditCard}
        isLoading={mutation.isPending}
        isDisabled={isOffline}
        onPress={() => setIsPickerOpen(true)}
      />
      <CardPickerSheet
        isOpen={isPickerOpen}
        declinedCardIds={declinedCardIds}
        onSelect={(card) => void confirmPayment(card)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
