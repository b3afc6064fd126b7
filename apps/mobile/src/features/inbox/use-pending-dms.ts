import type { listRequestsEndpoint, PaidRequest } from '@reach/contracts/requests';

import type { ApiPagedQuery } from '../../api/hooks';
import { useRequestListQuery } from '../../api/request-queries';
import { useSubmittedRequestIds } from '../replies/use-reply-upload';
import { useRefetchAtNextExpiry } from '../requests/use-refetch-at-next-expiry';

interface PendingDms {
  query: ApiPagedQuery<typeof listRequestsEndpoint>;
  /** The DM that expires soonest among those without a submitted reply. */
  nextDm: PaidRequest | undefined;
}

export function usePendingDms(): PendingDms {
  const query = useRequestListQuery({ status: 'pending' });
  const submittedRequestIds = useSubmittedRequestIds();
  useRefetchAtNextExpiry();
  const nextDm = query.data?.pages.flatMap((page) => page.items).find((dm) => !submittedRequestIds.includes(dm.id));
  return { query, nextDm };
}
