import type { PaymentMethod } from '@reach/contracts/payment-methods';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { Button } from '../../ui/button';
import { useAddCardMutation } from './card-queries';

interface AddCardButtonProps {
  label?: string;
  variant?: 'primary' | 'secondary';
  isCompact?: boolean;
  onAdded: (card: PaymentMethod) => void;
}

export function AddCardButton({ label = 'Add a card', variant, isCompact, onAdded }: AddCardButtonProps): ReactNode {
  const isOffline = useIsOffline();
  const mutation = useAddCardMutation(onAdded);
  return (
    <Button
      label={label}
      icon={Plus}
      variant={variant}
      isCompact={isCompact}
      isDisabled={isOffline}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}
