import { deserializeCache, serializeCache } from './cache-serialization';

function restoreSerializedData(data: unknown, now = '2027-03-02T00:00:00Z') {
  const json = serializeCache({ clientState: { queries: [{ state: { data, dataUpdatedAt: 1 } }] } });
  return deserializeCache(json, new Date(now)).clientState.queries[0].state.data;
}

test('omits a signed URL', () => {
  expect(restoreSerializedData({ posterUrl: 'https://example.com/p?expires=1&signature=abc' })).toEqual({
    posterUrl: null,
  });
});

test('keeps a public URL', () => {
  expect(restoreSerializedData({ avatarUrl: 'https://example.com/a' })).toEqual({ avatarUrl: 'https://example.com/a' });
});

test.each([
  ['2027-03-01T23:59:59Z', 'Hello'],
  ['2027-03-02T00:00:00Z', null],
])('at %s restores a message of 1 January as %s', (now, expectedBody) => {
  const data = { items: [{ body: 'Hello', createdAt: '2027-01-01T00:00:00Z' }] };

  expect(restoreSerializedData(data, now).items[0].body).toBe(expectedBody);
});
