import type { listRequestsEndpoint, PaidRequest } from '@reach/contracts/requests';

import type { ApiPagedQuery } from '../../api/hooks';
import { useRequestListQuery } from '../../api/request-queries';
import { useTimeSelector } from '../requests/use-time-selector';
import { getCallPhase } from './call-phase';

/** Lists scheduled calls, soonest first. */
export function useUpcomingCallsQuery(): ApiPagedQuery<typeof listRequestsEndpoint> {
  return useRequestListQuery({ status: 'scheduled' });
}

/** Returns the soonest call whose room has not closed. */
export function useNextCall(excludedRequestId?: string): PaidRequest | undefined {
  const calls = useUpcomingCallsQuery().data?.pages[0]?.items ?? [];
  const nextCallIndex = useTimeSelector((now) =>
    calls.findIndex((call) => call.id !== excludedRequestId && getCallPhase(call, now) !== 'closed'),
  );
  return calls[nextCallIndex];
}
