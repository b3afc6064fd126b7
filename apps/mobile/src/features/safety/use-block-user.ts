import { blockUserEndpoint, listBlocksEndpoint } from '@reach/contracts/moderation';
import { formatPrice } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';
import type { Role } from '@reach/contracts/users';
import { useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../../api/error-toast';
import { getQueryKey, useApiMutation } from '../../api/hooks';
import { refetchRequestQueries, storeRequest } from '../../api/request-cache';
import { useCurrentUser } from '../../api/session';
import { shortenName } from '../../format/names';
import { showToast } from '../../ui/toast';
import { useConfirmation } from '../../ui/use-confirmation';

/** Returns the paragraphs that tell a user with `role` what a block does to open requests and their payments. */
function listBlockConsequences(request: PaidRequest, role: Role): string[] {
  const isCallInProgress = request.status === 'scheduled' && Boolean(request.call?.startedAt);
  if (role === 'seeker') {
    return [
      ...(isCallInProgress ? ["Blocking doesn't hang up. Leave the call, and report it to ask for a refund."] : []),
      "You won't be able to send them DMs or book calls. Replies you've paid for stay playable.",
      'Pending DMs stay open, and you pay if they reply.',
      'Calls in the next 24 hours stay booked, and you pay if they join. Later calls are cancelled and refunded in full.',
    ];
  }
  const callConsequence = `This call ends now. If they've joined, you keep the ${formatPrice(request.fee)} and we review the call. If not, they're refunded.`;
  return [
    ...(isCallInProgress ? [callConsequence] : []),
    "They won't be able to send you DMs or book calls. Their pending DMs and upcoming calls are declined and refunded in full. You keep what you've already earned.",
  ];
}

export function useBlockUser(
  request: PaidRequest,
  displayName: string,
): { confirmBlock: () => Promise<void>; isBlocking: boolean } {
  const { role } = useCurrentUser();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const mutation = useApiMutation(blockUserEndpoint, {
    onSuccess: (updatedRequest) => {
      storeRequest(queryClient, updatedRequest);
      refetchRequestQueries(queryClient);
      void queryClient.invalidateQueries({ queryKey: getQueryKey(listBlocksEndpoint) });
      showToast(`${displayName} is blocked`);
    },
    onError: showErrorToast,
  });

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Block ${shortenName(displayName)}?`,
      message: listBlockConsequences(request, role).join('\n\n'),
      confirmLabel: 'Block',
    });
    if (isConfirmed) mutation.mutate({ params: { id: request.id } });
  }

  return { confirmBlock, isBlocking: mutation.isPending };
}
