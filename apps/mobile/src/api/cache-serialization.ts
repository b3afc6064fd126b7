import { CONTENT_LIFETIME_MS, DM_LIFETIME_MS } from '@reach/contracts/limits';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

// Android cannot read an AsyncStorage value over 2 MB, so the stored cache is bounded.
const MAX_QUERY_COUNT = 100;
const MAX_PAGE_COUNT = 5;

const SIGNED_URL_PATTERN = /[?&]signature=/;

function replaceUnstorableValue(key: string, value: unknown): unknown {
  if (Array.isArray(value) && (key === 'pages' || key === 'pageParams')) return value.slice(0, MAX_PAGE_COUNT);
  if (typeof value === 'string' && /url$/i.test(key) && SIGNED_URL_PATTERN.test(value)) return null;
  return value;
}

/** Serializes the most recently updated queries, with null in place of every signed URL. */
export function serializeCache(cache: PersistedClient): string {
  const queries = [...cache.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT)
    // The data of a query whose last refetch failed is kept, but an `Error` does not survive JSON.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } }, replaceUnstorableValue);
}

function isMessage(value: unknown): value is { body: unknown; createdAt: string } {
  return typeof value === 'object' && value !== null && 'body' in value && 'createdAt' in value;
}

function getBodyDeletionMs(message: { createdAt: string }): number {
  // A sent reply quotes a message that can be up to `DM_LIFETIME_MS` older than the reply.
  const isSentReply = 'deleteAt' in message;
  return Date.parse(message.createdAt) + CONTENT_LIFETIME_MS - (isSentReply ? DM_LIFETIME_MS : 0);
}

/** Parses a stored cache, with null in place of every message text that the server has deleted by `now`. */
export function deserializeCache(json: string, now: Date): PersistedClient {
  return JSON.parse(json, (_key, value: unknown) =>
    isMessage(value) && getBodyDeletionMs(value) <= now.getTime() ? { ...value, body: null } : value,
  );
}
