import type { InjectOptions } from 'fastify';
import { onTestFinished } from 'vitest';
import { signSessionToken } from '../src/features/auth/session-tokens';
import { openClientSocket } from './client-socket';
import type { TestContext } from './test-context';

/** A fixed token, or a session for which a token is signed on each call, so that it survives any clock change. */
export type Caller = { token: string } | { sessionId: string; subject: string } | null;

export function getToken(context: TestContext, caller: NonNullable<Caller>) {
  return 'token' in caller
    ? caller.token
    : signSessionToken(context.keys.sessionToken, { ...caller, issuedAt: context.clock.getNow() });
}

/** Calls `route`, such as "GET /v1/me". Without `idempotencyKey`, each call has a new one. */
export async function callApi(context: TestContext, caller: Caller, route: string, input?: Record<string, unknown>) {
  const [method, url] = route.split(' ');
  const { idempotencyKey = crypto.randomUUID(), ...payload } = input ?? {};
  const response = await context.app.inject({
    method: method as InjectOptions['method'],
    url,
    payload: input && payload,
    headers: {
      host: new URL(context.baseUrl).host,
      'idempotency-key': String(idempotencyKey),
      ...(caller && { authorization: `Bearer ${getToken(context, caller)}` }),
    },
  });
  const isJson = String(response.headers['content-type']).includes('json');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: isJson ? response.json() : response.body,
    bytes: response.rawPayload,
  };
}

/** Like `callApi`, but returns the body, and throws unless the status is 2xx. */
export async function fetchResult(...parameters: Parameters<typeof callApi>) {
  const { status, body } = await callApi(...parameters);
  if (status >= 300)
    throw new Error(`API call failed: route=${parameters[2]}, status=${status}, body=${JSON.stringify(body)}`);
  return body;
}

/** Like `openClientSocket`, and closes the socket when the test ends. */
export async function openSocket(url: string) {
  const client = await openClientSocket(url);
  onTestFinished(() => client.socket.terminate());
  return client;
}
