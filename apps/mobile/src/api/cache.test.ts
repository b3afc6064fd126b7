import { QueryClient } from '@tanstack/react-query';

import { deserializeCache, serializeCache } from './cache-serialization';
import { storeRequest } from './request-cache';
import { getServerTime, recordServerTime } from './server-time';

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

function storeAndRestore(data: unknown, now = '2027-03-02T00:00:00Z') {
  const json = serializeCache({ clientState: { queries: [{ state: { data, dataUpdatedAt: 1 } }] } });
  return deserializeCache(json, new Date(now)).clientState.queries[0].state.data;
}

describe('storeRequest', () => {
  test('patches a row without refetching its list', () => {
    const { queryClient, getItems, isInvalidated } = createClientWithList(FULL_LIST_KEY);

    storeRequest(queryClient, createRequest('first', ['pending', 'answered']));

    expect(getItems()[0].status).toBe('answered');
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

describe('stored cache', () => {
  test('omits a signed URL and keeps a public one', () => {
    const data = { posterUrl: 'https://example.com/p?expires=1&signature=abc', avatarUrl: 'https://example.com/a' };

    expect(storeAndRestore(data)).toEqual({ posterUrl: null, avatarUrl: 'https://example.com/a' });
  });

  test.each([
    ['2027-03-01T23:59:59Z', 'Hello'],
    ['2027-03-02T00:00:00Z', null],
  ])('at %s restores a message of 1 January as %s', (now, expectedBody) => {
    const data = { items: [{ body: 'Hello', createdAt: '2027-01-01T00:00:00Z' }] };

    expect(storeAndRestore(data, now).items[0].body).toBe(expectedBody);
  });
});

test('server time is independent of a wrong phone clock', () => {
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2020-06-01T00:00:00Z'));
  recordServerTime(Date.parse('2027-01-10T09:00:00Z'));

  nowSpy.mockReturnValue(Date.parse('2020-06-01T00:05:00Z'));

  expect(getServerTime().toISOString()).toBe('2027-01-10T09:05:00.000Z');
});
