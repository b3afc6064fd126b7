import { deleteBlockEndpoint, listBlocksEndpoint, type Block } from '@reach/contracts/moderation';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { getErrorMessage } from '../../api/errors';
import { getQueryKey, useApiMutation } from '../../api/hooks';
import { useCurrentUser } from '../../api/session';
import { formatDate } from '../../format/dates';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast';
import { useConfirmation } from '../../ui/use-confirmation';

const UNBLOCK_MESSAGES = {
  seeker: "You'll be able to send them DMs and book calls again.",
  creator: "They'll be able to send you DMs and book calls again.",
};

export function BlockedUserRow({ block }: { block: Block }): ReactNode {
  const { role } = useCurrentUser();
  const isOffline = useIsOffline();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const mutation = useApiMutation(deleteBlockEndpoint, {
    onSuccess: () => showToast(`${block.displayName} is unblocked`),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
    onSettled: () => queryClient.invalidateQueries({ queryKey: getQueryKey(listBlocksEndpoint) }),
  });

  async function confirmUnblock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Unblock ${block.displayName}?`,
      message: UNBLOCK_MESSAGES[role],
      confirmLabel: 'Unblock',
      isDestructive: false,
    });
    if (isConfirmed) mutation.mutate({ params: { id: block.id } });
  }

  return (
    <ListRow
      leading={<Avatar name={block.displayName} uri={block.avatarUrl} size={44} />}
      title={block.displayName}
      subtitle={`Blocked ${formatDate(block.createdAt)}`}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${block.displayName}`}
          variant="secondary"
          isCompact
          isDisabled={isOffline}
          isLoading={mutation.isPending}
          onPress={() => void confirmUnblock()}
        />
      }
    />
  );
}
