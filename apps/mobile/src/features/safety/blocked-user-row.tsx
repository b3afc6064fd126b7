import { deleteBlockEndpoint, listBlocksEndpoint, type Block } from '@reach/contracts/moderation';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../api/connection';
import { showErrorToast } from '../../api/error-toast';
import { getQueryKey, useApiMutation } from '../../api/hooks';
import { useCurrentUser } from '../../api/session';
import { formatDate } from '../../format/dates';
import { Button } from '../../ui/button';
import { PersonRow } from '../../ui/person-row';
import { Row } from '../../ui/row';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { showToast } from '../../ui/toast';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/tokens';
import { useConfirmation } from '../../ui/use-confirmation';

const AVATAR_SIZE = 44;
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
    onError: showErrorToast,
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
    <View style={styles.row}>
      <PersonRow
        person={block}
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
    </View>
  );
}

export function BlockedUserRowSkeleton(): ReactNode {
  return (
    <Row gap={12} style={styles.row}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.full} />
      <Stack flex={1} gap={8}>
        <Skeleton width="80%" height={14} />
        <Skeleton width="55%" height={12} />
      </Stack>
      <Skeleton width={92} height={MIN_TOUCH_SIZE} radius={RADII.full} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });
