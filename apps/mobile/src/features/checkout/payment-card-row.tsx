import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';

import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { formatCardDescription, formatCardLabel } from '../cards/card-label';
import { CheckoutCardPicker } from './checkout-card-picker';
import type { Checkout } from './use-checkout';

function getRowLabels({ card, cardsQuery }: Checkout): { title: string; value?: string; 'aria-label'?: string } {
  if (card) {
    return {
      title: formatCardLabel(card),
      value: 'Change',
      'aria-label': `Change card, ${formatCardDescription(card)}`,
    };
  }
  if (cardsQuery.data) return { title: 'No card yet', value: 'Add' };
  return cardsQuery.isLoading ? { title: 'Loading your cards…' } : { title: "Your cards didn't load", value: 'Retry' };
}

export function PaymentCardRow({ checkout }: { checkout: Checkout }): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        {...getRowLabels(checkout)}
        leading={<Icon icon={CreditCard} />}
        valueColor="accentText"
        hasChevron={false}
        isDisabled={checkout.isPaying}
        onPress={() => setIsPickerOpen(true)}
      />
      <CheckoutCardPicker checkout={checkout} isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}
