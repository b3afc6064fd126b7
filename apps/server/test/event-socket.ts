import { expect } from 'vitest';
import { getToken, openSocket, type Caller } from './api-client';
import type { TestContext } from './test-context';

/** Opens an event socket and waits until it is ready. `messages` then collects the events that follow. */
export async function openEventSocket(context: TestContext, caller: NonNullable<Caller>) {
  const connection = await openSocket(`${context.baseUrl}/v1/events`);
  connection.sendMessage({ type: 'authenticate', token: getToken(context, caller) });
  await expect.poll(() => connection.messages.shift()).toEqual({ type: 'ready' });
  return connection;
}
