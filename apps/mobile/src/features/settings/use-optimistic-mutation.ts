import {
  hashKey,
  useMutation,
  useQueryClient,
  type Query,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

import { getErrorMessage } from '../../api/errors';
import { showToast } from '../../ui/toast';

/** The last data that the server confirmed, for each query that has a pending save. */
const confirmedDataByQuery = new WeakMap<Query, unknown>();

/**
 * Merges the changes into the query at `queryKey` immediately, and saves them in the order of the calls.
 * After the last save the query holds what the server confirmed. A failed save shows a toast.
 */
export function useOptimisticMutation<Data extends object, Changes extends Partial<Data>>(
  queryKey: QueryKey,
  saveChanges: (changes: Changes) => Promise<Data>,
): UseMutationResult<Data, Error, Changes> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: queryKey,
    scope: { id: hashKey(queryKey) },
    mutationFn: saveChanges,
    onMutate: async (changes) => {
      await queryClient.cancelQueries({ queryKey });
      const query = queryClient.getQueryCache().find({ queryKey });
      if (query && !confirmedDataByQuery.has(query)) confirmedDataByQuery.set(query, query.state.data);
      queryClient.setQueryData<Data>(queryKey, (data) => data && { ...data, ...changes });
      return query;
    },
    onError: (error) => showToast(`Your change wasn't saved. ${getErrorMessage(error)}`, 'error'),
    onSettled: (savedData, error, _changes, query) => {
      if (!query) return;
      if (savedData) confirmedDataByQuery.set(query, savedData);
      // The count includes this mutation.
      if (queryClient.isMutating({ mutationKey: queryKey }) !== 1) return;

      queryClient.setQueryData(queryKey, confirmedDataByQuery.get(query));
      confirmedDataByQuery.delete(query);
      // A save whose response was lost can have been applied.
      if (error) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
