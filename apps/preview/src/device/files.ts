import { calculateProgress, type DraftFile, type FileService } from '@reach/mobile/src/device/files';
import { getMimeType } from '@reach/mobile/src/device/mime-types';

import { createLocalFile, readBlob } from './blobs';

const DRAFT_CACHE_NAME_KEY = 'preview.draftCacheName';

const draftsByName = new Map<string, DraftFile>();

/** Cache Storage survives a reload. The cache's name is in `sessionStorage`, so each window has its own drafts. */
function openDraftCache(): Promise<Cache> {
  const cacheName = sessionStorage.getItem(DRAFT_CACHE_NAME_KEY) ?? `drafts-${crypto.randomUUID()}`;
  sessionStorage.setItem(DRAFT_CACHE_NAME_KEY, cacheName);
  return caches.open(cacheName);
}

function getCacheKey(draftName: string): string {
  return `/${encodeURIComponent(draftName)}`;
}

async function listDrafts(): Promise<DraftFile[]> {
  const cache = await openDraftCache();
  for (const request of await cache.keys()) {
    const name = decodeURIComponent(new URL(request.url).pathname.slice(1));
    const blob = await (await cache.match(request))?.blob();
    if (blob && !draftsByName.has(name)) {
      draftsByName.set(name, { ...createLocalFile(blob), name });
    }
  }
  return [...draftsByName.values()];
}

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function sendRequest(request: XMLHttpRequest, body: Blob | null, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => request.abort());
    request.onload = () => resolve();
    request.onerror = () => reject(new Error('Network request failed'));
    request.onabort = () => reject(signal?.reason);
    request.send(body);
  });
}

export const files: FileService = {
  listDrafts,

  async saveDraft(file, name) {
    const cache = await openDraftCache();
    await cache.put(getCacheKey(name), new Response(await readBlob(file.uri)));
    const draft = { ...file, name };
    draftsByName.set(name, draft);
    return draft;
  },

  async deleteFile(uri) {
    const draft = [...draftsByName.values()].find((candidate) => candidate.uri === uri);
    if (draft) {
      const cache = await openDraftCache();
      await cache.delete(getCacheKey(draft.name));
      draftsByName.delete(draft.name);
    }
    URL.revokeObjectURL(uri);
  },

  async uploadFile({ url, file, onProgress, signal }) {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.setRequestHeader('Content-Type', file.mimeType);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(calculateProgress(loaded, total));
    await sendRequest(request, await readBlob(file.uri), signal);
    return { status: request.status, body: request.responseText };
  },

  async downloadFile({ url, fileName, headers = {}, onProgress, signal }) {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.onprogress = ({ loaded, total }) => onProgress?.(calculateProgress(loaded, total));
    await sendRequest(request, null, signal);
    if (request.status < 200 || request.status > 299) {
      throw new Error(`Download failed: fileName=${fileName}, status=${request.status}`);
    }
    return createLocalFile(new File([request.response], fileName, { type: getMimeType(fileName) }));
  },
};
