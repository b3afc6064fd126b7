import { getPromotionEndpoint } from '@reach/contracts/promotion';
import { useState } from 'react';

import { useApiQuery } from '../../api/hooks';

export interface ImageFailure {
  hasFailed: boolean;
  recordFailure: () => void;
  retryLoading: () => void;
}

/** Tracks a promotion image that failed to load. The failure ends whenever the promotion query is refreshed. */
export function useImageFailure(): ImageFailure {
  const { dataUpdatedAt, refetch } = useApiQuery(getPromotionEndpoint, {}, { refetchOnMount: false });
  const [failedDataUpdatedAt, setFailedDataUpdatedAt] = useState<number>();
  return {
    hasFailed: failedDataUpdatedAt === dataUpdatedAt,
    recordFailure: () => setFailedDataUpdatedAt(dataUpdatedAt),
    retryLoading: () => void refetch(),
  };
}
