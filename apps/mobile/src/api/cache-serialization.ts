import { CONTENT_LIFETIME_MS } from '@reach/contracts/limits';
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
    .slice(0, MAX_QUERY_COUNT);
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } }, replaceUnstorableValue);
}

function isMessage(value: unknown): value is { body: unknown; createdAt: string } {
  return typeof value === 'object' && value !== null && 'body' in value && 'createdAt' in value;
}

/** Parses a stored cache, with null in place of every message text that the server has deleted by `now`. */
export function deserializeCache(json: string, now: Date): PersistedClient {
  const cutoffMs = now.getTime() - CONTENT_LIFETIME_MS;
  return JSON.parse(json, (_key, value: unknown) =>
    isMessage(value) && Date.parse(value.createdAt) <= cutoffMs ? { ...value, body: null } : value,
  );
}
