import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

const RATE_LIMIT_RESPONSE = {
  status: 429,
  body: { errors: [{ code: 'TOO_MANY_REQUESTS', message: 'Rate limit exceeded' }] },
};

const handleSend = vi.fn();
const mockApi = createServer(async (request, response) => {
  const messages = await json(request.headers['content-encoding'] ? request.pipe(createGunzip()) : request);
  const { status, body } = handleSend({ url: request.url, authorization: request.headers.authorization, messages });
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
});
await once(mockApi.listen(0, '127.0.0.1'), 'listening');

// The SDK reads its base URL when it is imported.
vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${(mockApi.address() as AddressInfo).port}`);
const { createExpoPushSender } = await import('./expo-push-sender');
const pushSender = createExpoPushSender({ accessToken: 'access-token', retryMinTimeout: 1 });

beforeEach(() => {
  handleSend.mockReset();
  handleSend.mockImplementation(({ messages }) => buildTicketResponse(messages.map(() => 'ok')));
});

afterAll(() => {
  mockApi.closeAllConnections();
  mockApi.close();
});

function buildTicketResponse(ticketCodes: string[]) {
  const tickets = ticketCodes.map((code) =>
    code === 'ok' ? { status: 'ok', id: 'ticket-id' } : { status: 'error', message: code, details: { error: code } },
  );
  return { status: 200, body: { data: tickets } };
}

function buildMessages(messageCount: number) {
  return Array.from({ length: messageCount }, (_, index) => ({
    pushToken: `ExponentPushToken[${index}]`,
    title: 'Mia Runs replied',
    body: 'Your video reply is ready to watch.',
    data: { path: 'inbox' },
    badgeCount: 3,
  }));
}

test("posts a message in Expo's format, with the access token", async () => {
  await pushSender.sendPushMessages(buildMessages(1));

  expect(handleSend).toHaveBeenCalledExactlyOnceWith({
    url: '/--/api/v2/push/send',
    authorization: 'Bearer access-token',
    messages: [
      {
        to: 'ExponentPushToken[0]',
        title: 'Mia Runs replied',
        body: 'Your video reply is ready to watch.',
        data: { path: 'inbox' },
        badge: 3,
        sound: 'default',
        priority: 'high',
        channelId: 'default',
      },
    ],
  });
});

test('sends at most 100 messages per call', async () => {
  await pushSender.sendPushMessages(buildMessages(101));

  expect(handleSend.mock.calls.map(([call]) => call.messages.length)).toEqual([100, 1]);
});

test('returns the token that Expo no longer recognizes', async () => {
  handleSend.mockReturnValue(buildTicketResponse(['ok', 'DeviceNotRegistered']));

  const result = await pushSender.sendPushMessages(buildMessages(2));

  expect(result).toEqual({ rejectedTokens: ['ExponentPushToken[1]'] });
});

test('retries after a 429', async () => {
  handleSend.mockReturnValueOnce(RATE_LIMIT_RESPONSE);

  await pushSender.sendPushMessages(buildMessages(1));

  expect(handleSend).toHaveBeenCalledTimes(2);
});

test('rejects when every attempt gets a 429', async () => {
  handleSend.mockReturnValue(RATE_LIMIT_RESPONSE);

  await expect(pushSender.sendPushMessages(buildMessages(1))).rejects.toThrow('Rate limit exceeded');
});

test('rejects when no ticket succeeded', async () => {
  handleSend.mockReturnValue(buildTicketResponse(['MessageRateExceeded']));

  await expect(pushSender.sendPushMessages(buildMessages(1))).rejects.toThrow('ticketCodes=MessageRateExceeded');
});
