import { SECOND_MS } from '@reach/contracts/durations';

import { getErrorMessage, hasErrorCode } from '../../api/errors';

export const MAX_RETRY_COUNT = 3;

/**
 * recorded  -> uploading             Send
 * uploading -> retrying -> uploading a transient error, up to `MAX_RETRY_COUNT` times
 * uploading -> failed   -> uploading the last retry failed; Retry, a reconnection or a restart starts over
 * uploading -> rejected              the server refused the video, so only a new recording can succeed
 * uploading, retrying -> recorded    Cancel
 *
 * The draft is deleted, in any state, when its request is answered or closed or the Creator discards it.
 */
export type UploadState =
  | { status: 'recorded' }
  | { status: 'uploading'; percentage: number }
  | { status: 'retrying'; retryNumber: number }
  | { status: 'failed' }
  | { status: 'rejected'; message: string };

/** `retryCount` is the number of retries that were made before `error`. */
export function getStateAfterError(error: unknown, retryCount: number): UploadState {
  if (hasErrorCode(error, 'invalid_video', 'payload_too_large', 'not_found')) {
    return { status: 'rejected', message: getErrorMessage(error) };
  }
  return retryCount < MAX_RETRY_COUNT ? { status: 'retrying', retryNumber: retryCount + 1 } : { status: 'failed' };
}

/** Returns 1, 2 or 4 seconds. */
export function getRetryDelayMs(retryNumber: number): number {
  return 2 ** (retryNumber - 1) * SECOND_MS;
}

export function isInFlight(status: UploadState['status'] | undefined): boolean {
  return status === 'uploading' || status === 'retrying';
}
