import { hashKey, useMutation, useQueryClient, type QueryKey, type UseMutationResult } from '@tanstack/react-query';

import { getErrorMessage } from '../../api/errors';
import { showToast } from '../../ui/toast';

/**
 * Merges the changes into the query at `queryKey` immediately, and saves them in the order of the calls.
 * A failed save restores the previous data and shows a toast.
 */
export function useOptimisticMutation<Data extends object, Changes extends Partial<Data>>(
  queryKey: QueryKey,
  saveChanges: (changes: Changes) => Promise<Data>,
): UseMutationResult<Data, Error, Changes> {
  const queryClient = useQueryClient();
  const isLastMutation = (): boolean => queryClient.isMutating({ mutationKey: queryKey }) === 1;

  return useMutation({
    mutationKey: queryKey,
    scope: { id: hashKey(queryKey) },
    mutationFn: saveChanges,
    onMutate: async (changes) => {
      await queryClient.cancelQueries({ queryKey });
      const previousData = queryClient.getQueryData<Data>(queryKey);
      if (previousData) queryClient.setQueryData(queryKey, { ...previousData, ...changes });
      return previousData;
    },
    onSuccess: (savedData) => {
      // An earlier response lacks the changes that are still queued.
      if (isLastMutation()) queryClient.setQueryData(queryKey, savedData);
    },
    onError: (error, _changes, previousData) => {
      showToast(`Your change wasn't saved. ${getErrorMessage(error)}`, 'error');
      queryClient.setQueryData(queryKey, previousData);
      if (isLastMutation()) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
