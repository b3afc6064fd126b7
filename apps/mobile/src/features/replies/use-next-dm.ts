import type { PaidRequest } from '@reach/contracts/requests';

import { useRequestListQuery } from '../../api/request-queries';
import { useSubmittedRequestIds } from './use-reply-upload';

/** Returns the pending DM that expires soonest, other than `excludedRequestId` and those with a submitted reply. */
export function useNextDm(excludedRequestId?: string): PaidRequest | undefined {
  const excludedIds = [excludedRequestId, ...useSubmittedRequestIds()];
  const { data } = useRequestListQuery({ status: 'pending' });
  return data?.pages.flatMap((page) => page.items).find((request) => !excludedIds.includes(request.id));
}
