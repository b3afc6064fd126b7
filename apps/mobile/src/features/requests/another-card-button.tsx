import { formatAmount, formatPrice } from '@reach/contracts/money';
import { replaceRequestCardEndpoint, type PaidRequest } from '@reach/contracts/requests';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { useApiMutation } from '../../api/hooks';
import { Button } from '../../ui/button';
import { CardPickerSheet } from '../cards/card-picker-sheet';
import { useRequestMutationOptions } from './use-request-mutation-options';

export function AnotherCardButton({ request }: { request: PaidRequest }): ReactNode {
  const isOffline = useIsOffline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mutation = useApiMutation(replaceRequestCardEndpoint, useRequestMutationOptions('Your card was accepted'));
  return (
    <>
      <Button
        label={`Use another card · ${formatPrice(request.fee)}`}
        icon={CreditCard}
        isLoading={mutation.isPending}
        isDisabled={isOffline}
        onPress={() => setIsPickerOpen(true)}
      />
      <CardPickerSheet
        isOpen={isPickerOpen}
        title={`Pay ${formatAmount(request.fee)} with`}
        onSelect={(card) => mutation.mutate({ params: { id: request.id }, body: { paymentMethodId: card.id } })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
