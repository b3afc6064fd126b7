import type { PaymentMethod } from '@reach/contracts/payment-methods';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { Button } from '../../ui/button';
import { useAddCardMutation } from './card-queries';

interface AddCardButtonProps {
  label?: string;
  variant?: 'primary' | 'secondary';
  onAdded: (card: PaymentMethod) => void;
}

export function AddCardButton({ label = 'Add a card', variant, onAdded }: AddCardButtonProps): ReactNode {
  const isOffline = useIsOffline();
  const mutation = useAddCardMutation(onAdded);
  return (
    <Button
      label={label}
      icon={Plus}
      variant={variant}
      isDisabled={isOffline}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}
