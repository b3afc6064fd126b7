import type { PaymentMethod } from '@reach/contracts/payment-methods';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';

import { OptionCard } from '../../ui/option-card';
import { QueryView } from '../../ui/query-view';
import { Sheet } from '../../ui/sheet';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { AddCardButton } from './add-card-button';
import { formatCardDescription, formatCardLabel } from './card-label';
import { CardPrivacyLine } from './card-privacy-line';
import { useCardsQuery } from './card-queries';

interface CardOptionsProps {
  selectedCardId?: string;
  /** Marked as declined. They can still be selected, because the cause may have been resolved. */
  declinedCardIds?: string[];
  /** Called with the card that the user taps or adds. */
  onSelect: (card: PaymentMethod) => void;
}

interface CardPickerSheetProps extends CardOptionsProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Lists the saved cards and offers to add one. It closes before it calls `onSelect`. */
export function CardPickerSheet({
  isOpen,
  selectedCardId,
  declinedCardIds = [],
  onSelect,
  onClose,
}: CardPickerSheetProps): ReactNode {
  const hasUsableCard = useCardsQuery().data?.items.some(({ id }) => !declinedCardIds.includes(id));

  function selectCard(card: PaymentMethod): void {
    onClose();
    onSelect(card);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Pay with"
      onClose={onClose}
      footer={<AddCardButton variant={hasUsableCard ? 'secondary' : 'primary'} onAdded={selectCard} />}
    >
      <CardOptions selectedCardId={selectedCardId} declinedCardIds={declinedCardIds} onSelect={selectCard} />
      <CardPrivacyLine />
    </Sheet>
  );
}

function CardOptions({ selectedCardId, declinedCardIds = [], onSelect }: CardOptionsProps): ReactNode {
  return (
    <QueryView query={useCardsQuery()} skeleton={<Skeleton height={75} />}>
      {({ items }) => (
        <Stack role="radiogroup" aria-label="Saved cards" gap={10}>
          {items.map((card) => (
            <OptionCard
              key={card.id}
              title={formatCardLabel(card)}
              subtitle={declinedCardIds.includes(card.id) ? 'Declined' : undefined}
              subtitleColor="danger"
              aria-label={`${formatCardDescription(card)}${declinedCardIds.includes(card.id) ? ', declined' : ''}`}
              icon={CreditCard}
              isSelected={card.id === selectedCardId}
              onPress={() => onSelect(card)}
            />
          ))}
        </Stack>
      )}
    </QueryView>
  );
}
