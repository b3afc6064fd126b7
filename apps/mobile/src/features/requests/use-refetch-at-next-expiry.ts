import { addDuration, SECOND_MS } from '@reach/contracts/durations';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refetchRequestQueries } from '../../api/request-cache';
import { useRequestSummaryQuery } from '../../api/request-queries';
import { useTimeSelector } from '../../api/use-time-selector';

/** The app's estimate of the server's time can be ahead by this much. */
const CLOCK_SKEW_MS = SECOND_MS;

/** Refetches lists and counts when the earliest pending DM expires, because the server sends no event at that time. */
export function useRefetchAtNextExpiry(): void {
  const queryClient = useQueryClient();
  const expiresAt = useRequestSummaryQuery().data?.nextDmExpiresAt ?? null;
  const isOverdue = useTimeSelector(
    (now) => expiresAt !== null && now >= addDuration(new Date(expiresAt), CLOCK_SKEW_MS),
  );

  useEffect(() => {
    if (isOverdue) refetchRequestQueries(queryClient);
  }, [expiresAt, isOverdue, queryClient]);
}
