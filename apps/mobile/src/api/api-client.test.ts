import { deleteAccountEndpoint, getCurrentUserEndpoint } from '@reach/contracts/users';
import { onlineManager } from '@tanstack/react-query';

import { createApiClient } from './api-client';
import { NetworkError } from './errors';

const TIMEOUTS = [
  { endpoint: getCurrentUserEndpoint, timeoutMs: 15_000 },
  { endpoint: deleteAccountEndpoint, timeoutMs: 45_000 },
];

/** Calls a server that never answers, and returns the mock that receives the call's error. */
function startUnansweredCall(endpoint, options?) {
  globalThis.fetch = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
  const apiClient = createApiClient({ apiUrl: 'http://127.0.0.1', getToken: () => 'token' });
  const onError = jest.fn();
  apiClient.callEndpoint(endpoint, {}, options).catch(onError);
  return onError;
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

test.each(TIMEOUTS)(
  'a $endpoint.method call is still pending just before $timeoutMs ms',
  async ({ endpoint, timeoutMs }) => {
    const onError = startUnansweredCall(endpoint);

    await jest.advanceTimersByTimeAsync(timeoutMs - 1);

    expect(onError).not.toHaveBeenCalled();
  },
);

test.each(TIMEOUTS)('a $endpoint.method call fails after $timeoutMs ms', async ({ endpoint, timeoutMs }) => {
  const onError = startUnansweredCall(endpoint);

  await jest.advanceTimersByTimeAsync(timeoutMs);

  expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
});

test('a timeout marks the app as offline', async () => {
  startUnansweredCall(getCurrentUserEndpoint);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onlineManager.isOnline()).toBe(false);
});

test('an abort by the caller leaves the app online', async () => {
  const controller = new AbortController();
  startUnansweredCall(getCurrentUserEndpoint, { signal: controller.signal });

  controller.abort();
  await jest.runAllTimersAsync();

  expect(onlineManager.isOnline()).toBe(true);
});
