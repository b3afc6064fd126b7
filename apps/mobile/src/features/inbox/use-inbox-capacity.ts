import { useOwnProfileQuery } from '../../api/own-profile-query';
import { useRequestSummaryQuery } from '../../api/request-queries';

interface InboxCapacity {
  dmCount: number;
  dmLimit: number;
  isFull: boolean;
}

/** Returns undefined until the count and the limit have both loaded. */
export function useInboxCapacity(): InboxCapacity | undefined {
  const dmCount = useRequestSummaryQuery().data?.pendingDmCount;
  const dmLimit = useOwnProfileQuery().data?.dmActiveLimit;
  if (dmCount === undefined || dmLimit === undefined) return undefined;
  return { dmCount, dmLimit, isFull: dmCount >= dmLimit };
}
