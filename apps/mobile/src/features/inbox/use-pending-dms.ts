import type { listRequestsEndpoint, PaidRequest } from '@reach/contracts/requests';

import type { ApiPagedQuery } from '../../api/hooks';
import { useRequestListQuery } from '../../api/request-queries';
import { useNextDm } from '../replies/use-next-dm';
import { useRefetchAtNextExpiry } from '../requests/use-refetch-at-next-expiry';

interface PendingDms {
  query: ApiPagedQuery<typeof listRequestsEndpoint>;
  /** The DM that expires soonest among those without a submitted reply. */
  nextDm: PaidRequest | undefined;
}

export function usePendingDms(): PendingDms {
  const query = useRequestListQuery({ status: 'pending' });
  const nextDm = useNextDm();
  useRefetchAtNextExpiry();

  return { query, nextDm };
}
