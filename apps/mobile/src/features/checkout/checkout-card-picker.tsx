import type { ReactNode } from 'react';

import { hasErrorCode } from '../../api/errors';
import { CardPickerSheet } from '../cards/card-picker-sheet';
import type { Checkout } from './use-checkout';

interface CheckoutCardPickerProps {
  checkout: Checkout;
  isOpen: boolean;
  onClose: () => void;
}

export function CheckoutCardPicker({ checkout, ...sheetProps }: CheckoutCardPickerProps): ReactNode {
  const cardId = checkout.card?.id;
  const isDeclined = hasErrorCode(checkout.error, 'payment_declined');
  return (
    <CardPickerSheet
      {...sheetProps}
      selectedCardId={isDeclined ? undefined : cardId}
      declinedCardIds={isDeclined && cardId ? [cardId] : []}
      onSelect={checkout.selectCard}
    />
  );
}
