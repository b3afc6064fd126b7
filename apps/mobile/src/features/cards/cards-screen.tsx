import type { PaymentMethod } from '@reach/contracts/payment-methods';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { CompactHeader } from '../../ui/compact-header';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { ListCard } from '../../ui/list-card';
import { ListCardSkeleton } from '../../ui/list-card-skeleton';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { useConfirmation } from '../../ui/use-confirmation';
import { AddCardButton } from './add-card-button';
import { formatCardDescription, formatCardLabel } from './card-label';
import { CardPrivacyLine } from './card-privacy-line';
import { useCardsQuery, useRemoveCardMutation } from './card-queries';

export function CardsScreen(): ReactNode {
  const query = useCardsQuery();
  return (
    <Screen
      header={<CompactHeader title="Cards" />}
      footer={query.data && <AddCardButton onAdded={() => showToast('Card added')} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ListCardSkeleton rowCount={1} />}>
        {({ items }) => <CardList cards={items} />}
      </QueryView>
    </Screen>
  );
}

function CardList({ cards }: { cards: PaymentMethod[] }): ReactNode {
  if (cards.length === 0) {
    return (
      <EmptyState
        icon={CreditCard}
        title="No cards yet"
        message="Add a card to send a DM or book a call. Adding one costs nothing."
      />
    );
  }
  return (
    <>
      <ListCard>
        {cards.map((card) => (
          <CardRow key={card.id} card={card} />
        ))}
      </ListCard>
      <CardPrivacyLine />
    </>
  );
}

function CardRow({ card }: { card: PaymentMethod }): ReactNode {
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const mutation = useRemoveCardMutation();
  const removeLabel = `Remove ${formatCardDescription(card)}`;

  async function removeCard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `${removeLabel}?`,
      message: "This doesn't cancel the DMs and calls you've already paid for with it.",
      confirmLabel: 'Remove card',
    });
    if (isConfirmed) mutation.mutate({ params: { id: card.id } });
  }

  return (
    <ListRow
      title={formatCardLabel(card)}
      aria-label={formatCardDescription(card)}
      icon={CreditCard}
      trailing={
        <IconButton
          icon={Trash}
          label={removeLabel}
          variant="plain"
          isDisabled={isOffline}
          isLoading={mutation.isPending}
          onPress={() => void removeCard()}
        />
      }
    />
  );
}
