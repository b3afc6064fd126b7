import type { listRequestsEndpoint, PaidRequest } from '@reach/contracts/requests';

import type { ApiPagedQuery } from '../../api/hooks';
import { useRequestListQuery } from '../../api/request-queries';
import { useTimeSelector } from '../../api/use-time-selector';
import { getCallPhase, getCallStart } from './call-phase';

/** Lists scheduled calls, soonest first. */
export function useUpcomingCallsQuery(): ApiPagedQuery<typeof listRequestsEndpoint> {
  return useRequestListQuery({ status: 'scheduled' });
}

/** Returns the soonest call whose room has not closed, and that is booked after `previousCall` if that is given. */
export function useNextCall(previousCall?: PaidRequest): PaidRequest | undefined {
  const upcomingCalls = useUpcomingCallsQuery().data?.pages[0]?.items ?? [];
  const calls = upcomingCalls.filter((call) => !previousCall || getCallStart(call) > getCallStart(previousCall));
  const nextCallIndex = useTimeSelector((now) => calls.findIndex((call) => getCallPhase(call, now) !== 'closed'));
  return calls[nextCallIndex];
}
