import { SECOND_MS } from '@reach/contracts/durations';
import {
  RENEWED_TOKEN_HEADER,
  SERVER_TIME_HEADER,
  type Endpoint,
  type EndpointResponse,
} from '@reach/contracts/endpoint';
import { onlineManager } from '@tanstack/react-query';
import type { z } from 'zod';

import { hasErrorCode, NetworkError, parseErrorResponse } from './errors';
import { recordServerTime } from './server-time';

const READ_TIMEOUT_MS = 15 * SECOND_MS;
/** Covers a payment, for which the server waits for the processor twice. */
const WRITE_TIMEOUT_MS = 45 * SECOND_MS;

/** The `params`, `query`, `headers` and `body` that endpoint `E` declares. */
export type EndpointInput<E extends Endpoint> = {
  [Part in keyof E & ('params' | 'query' | 'headers' | 'body')]: z.input<E[Part]>;
};

interface UntypedInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  body?: unknown;
}

interface CallOptions {
  signal?: AbortSignal;
  /** Replaces the current session's token. */
  token?: string;
}

export interface ApiClient {
  apiUrl: string;
  /** Returns the validated response. Throws `ApiError` for a refusal and `NetworkError` when no answer arrives. */
  callEndpoint<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options?: CallOptions,
  ): Promise<EndpointResponse<E>>;
  /** Updates the online state. Never rejects. */
  checkHealth(): Promise<void>;
}

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  onTokenRenewed: (token: string) => void;
  onUnauthenticated: () => void;
  onSuspended: () => void;
}

function buildPath(endpoint: Endpoint, { params = {}, query = {} }: UntypedInput): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) searchParams.append(name, String(value));
  }
  const queryString = searchParams.toString();
  return queryString ? `${path}?${queryString}` : path;
}

/** Sends one HTTP request, and records whether the server answered and the time that it reported. */
async function fetchText(url: string, init: RequestInit): Promise<{ response: Response; text: string }> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), init.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS);
  init.signal?.addEventListener('abort', () => controller.abort());
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime) recordServerTime(Number(serverTime));
    // A 5xx response without the header comes from a proxy that cannot reach the server.
    onlineManager.setOnline(response.status < 500 || serverTime !== null);
    return { response, text: await response.text() };
  } catch (cause) {
    if (!init.signal?.aborted) onlineManager.setOnline(false);
    throw new NetworkError(cause);
  } finally {
    clearTimeout(timeout);
  }
}

export function createApiClient({ apiUrl, getToken, ...listeners }: ApiClientOptions): ApiClient {
  async function callEndpoint<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    { signal, token = getToken() }: CallOptions = {},
  ): Promise<EndpointResponse<E>> {
    const { headers, body, ...pathInput } = input as UntypedInput;
    const { response, text } = await fetchText(apiUrl + buildPath(endpoint, pathInput), {
      method: endpoint.method,
      headers: {
        ...headers,
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal,
    });

    // A late response to an earlier session must not change the current one.
    const isCurrentSession = token === getToken();
    const renewedToken = response.headers.get(RENEWED_TOKEN_HEADER);
    if (isCurrentSession && renewedToken) listeners.onTokenRenewed(renewedToken);
    if (response.ok) return endpoint.response?.parse(JSON.parse(text)) as EndpointResponse<E>;

    const error = parseErrorResponse(text);
    if (isCurrentSession && hasErrorCode(error, 'unauthenticated')) listeners.onUnauthenticated();
    if (isCurrentSession && hasErrorCode(error, 'account_suspended')) listeners.onSuspended();
    throw error;
  }

  async function checkHealth(): Promise<void> {
    await fetchText(`${apiUrl}/health`, { method: 'GET' }).catch(() => undefined);
  }

  return { apiUrl, callEndpoint, checkHealth };
}
