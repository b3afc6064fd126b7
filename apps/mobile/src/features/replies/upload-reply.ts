import { createReplyUploadUrlsEndpoint } from '@reach/contracts/replies';
import { getRequestEndpoint, type PaidRequest } from '@reach/contracts/requests';

import type { ApiClient } from '../../api/api-client';
import { hasErrorCode, parseErrorResponse } from '../../api/errors';
import type { DeviceServices } from '../../device/device-services';
import type { LocalFile } from '../../device/files';

export type UploadServices = Pick<DeviceServices, 'files' | 'recorder'> & { apiClient: ApiClient };

interface UploadAttempt {
  requestId: string;
  file: LocalFile;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

async function uploadPoster({ files, recorder }: UploadServices, url: string, attempt: UploadAttempt): Promise<void> {
  const poster = await recorder.createPoster(attempt.file.uri);
  try {
    await files.uploadFile({ url, file: poster, signal: attempt.signal });
  } finally {
    await files.deleteFile(poster.uri);
  }
}

async function uploadFiles(services: UploadServices, attempt: UploadAttempt): Promise<void> {
  const { requestId, file, signal, onProgress } = attempt;
  const { videoUploadUrl, posterUploadUrl } = await services.apiClient.callEndpoint(
    createReplyUploadUrlsEndpoint,
    { params: { id: requestId } },
    { signal },
  );
  const [response] = await Promise.all([
    services.files.uploadFile({ url: videoUploadUrl, file, signal, onProgress }),
    // The poster is optional, so its failure does not fail the reply.
    uploadPoster(services, posterUploadUrl, attempt).catch(() => undefined),
  ]);
  if (response.status >= 300) throw parseErrorResponse(response.body);
}

/**
 * Makes one attempt to answer the DM, and returns the request afterwards: answered, or closed without a reply.
 * The status is checked first, because an earlier attempt can succeed without its response reaching the app.
 */
export async function uploadReply(services: UploadServices, attempt: UploadAttempt): Promise<PaidRequest> {
  const { requestId, signal } = attempt;
  const fetchRequest = (): Promise<PaidRequest> =>
    services.apiClient.callEndpoint(getRequestEndpoint, { params: { id: requestId } }, { signal });

  const request = await fetchRequest();
  if (request.status !== 'pending') return request;
  try {
    await uploadFiles(services, attempt);
  } catch (error) {
    if (!hasErrorCode(error, 'request_closed')) throw error;
  }
  return fetchRequest();
}
