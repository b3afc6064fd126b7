import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { useApiMutation } from '../../api/hooks';
import { Button } from '../../ui/button';
import { useConfirmation } from '../../ui/use-confirmation';
import type { RefundAction } from './refund-actions';
import { useRequestMutationOptions } from './use-request-mutation-options';

interface RefundActionButtonProps {
  action: RefundAction;
  variant?: 'secondary' | 'text';
  isCompact?: boolean;
  flex?: number;
  onSuccess?: () => void;
}

export function RefundActionButton({ action, onSuccess, ...buttonProps }: RefundActionButtonProps): ReactNode {
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const mutation = useApiMutation(action.endpoint, useRequestMutationOptions(action.successMessage));

  async function confirmAction(): Promise<void> {
    if (await requestConfirmation(action.confirmation))
      mutation.mutate({ params: { id: action.requestId } }, { onSuccess });
  }

  return (
    <Button
      label={action.label}
      variant="secondary"
      isLoading={mutation.isPending}
      isDisabled={isOffline}
      onPress={() => void confirmAction()}
      {...buttonProps}
    />
  );
}
