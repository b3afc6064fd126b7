import type { PaidRequest } from '@reach/contracts/requests';
import { useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../../api/error-toast';
import { refetchRequestQueries, storeRequest } from '../../api/request-cache';
import { showToast } from '../../ui/toast';

interface RequestMutationOptions {
  onSuccess: (request: PaidRequest) => void;
  onError: (error: Error) => void;
}

/** Returns the options of a mutation that answers with the changed request. */
export function useRequestMutationOptions(successMessage: string): RequestMutationOptions {
  const queryClient = useQueryClient();
  return {
    onSuccess(request) {
      storeRequest(queryClient, request);
      showToast(successMessage);
    },
    onError(error) {
      // A refusal can mean that the cached request is out of date.
      refetchRequestQueries(queryClient);
      showErrorToast(error);
    },
  };
}
