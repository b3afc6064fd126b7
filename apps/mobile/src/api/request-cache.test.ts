import { QueryClient } from '@tanstack/react-query';

import { storeRequest } from './request-cache';

const PENDING_LIST_KEY = ['/v1/requests', { query: { status: 'pending' } }, 'pages'];
const FULL_LIST_KEY = ['/v1/requests', { query: {} }, 'pages'];

function createRequest(id: string, statuses: string[]) {
  return { id, type: 'dm', status: statuses.at(-1), statusHistory: statuses.map((status) => ({ status })) };
}

function createClientWithList(queryKey: unknown[]) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const items = [createRequest('first', ['pending']), createRequest('second', ['pending'])];
  queryClient.setQueryData(queryKey, { pages: [{ items, nextCursor: null }], pageParams: [undefined] });
  return {
    queryClient,
    getItems: () => queryClient.getQueryData(queryKey).pages[0].items,
    isInvalidated: () => queryClient.getQueryState(queryKey).isInvalidated,
  };
}

describe('storeRequest', () => {
  test('patches a row', () => {
    const { queryClient, getItems } = createClientWithList(FULL_LIST_KEY);

    storeRequest(queryClient, createRequest('first', ['pending', 'answered']));

    expect(getItems()[0].status).toBe('answered');
  });

  test('does not refetch a list whose membership is unchanged', () => {
    const { queryClient, isInvalidated } = createClientWithList(FULL_LIST_KEY);

    storeRequest(queryClient, createRequest('first', ['pending', 'answered']));

    expect(isInvalidated()).toBe(false);
  });

  test('keeps the identity of the other rows', () => {
    const { queryClient, getItems } = createClientWithList(FULL_LIST_KEY);
    const otherItem = getItems()[1];

    storeRequest(queryClient, createRequest('first', ['pending', 'answered']));

    expect(getItems()[1]).toBe(otherItem);
  });

  test('removes a row that no longer matches the filter', () => {
    const { queryClient, getItems } = createClientWithList(PENDING_LIST_KEY);

    storeRequest(queryClient, createRequest('first', ['pending', 'declined']));

    expect(getItems()).toMatchObject([{ id: 'second' }]);
  });

  test('refetches a list that gains a row', () => {
    const { queryClient, isInvalidated } = createClientWithList(PENDING_LIST_KEY);

    storeRequest(queryClient, createRequest('third', ['pending']));

    expect(isInvalidated()).toBe(true);
  });

  test('ignores a response with an earlier status', () => {
    const { queryClient, getItems } = createClientWithList(FULL_LIST_KEY);
    storeRequest(queryClient, createRequest('first', ['pending', 'declined', 'refunded']));

    storeRequest(queryClient, createRequest('first', ['pending', 'declined']));

    expect(getItems()[0].status).toBe('refunded');
  });
});
