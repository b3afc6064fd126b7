import { maskContactDetails } from '@reach/contact-masking';
import { ApiError, type ErrorCode } from '@reach/contracts/errors';
import {
  createRequestEndpoint,
  getRequestEndpoint,
  type NewRequest,
  type PaidRequest,
} from '@reach/contracts/requests';

import type { ApiClient } from '../../api/api-client';
import { hasErrorCode } from '../../api/errors';
import type { DraftStore } from './draft-store';

/** Each of these proves that the idempotency key has created no request. */
const DEFINITE_REFUSAL_CODES: ErrorCode[] = [
  'payment_declined',
  'payment_timeout',
  'fee_changed',
  'inbox_full',
  'mode_disabled',
  'slot_conflict',
  'slot_unavailable',
  'too_many_open_requests',
  'forbidden',
];

/** These can precede the server's lookup of the key, so they reveal nothing about an earlier submission. */
const EARLY_REFUSAL_CODES: ErrorCode[] = ['validation_failed', 'rate_limited', 'not_found'];

export interface SubmissionResult {
  request: PaidRequest;
  /** True when an earlier submission with different input had already created `request`. */
  isEarlierRequest: boolean;
}

/** Returns the request that an earlier submission created. Text edited since then stays as a new draft. */
async function recoverEarlierRequest(
  apiClient: ApiClient,
  draftStore: DraftStore,
  requestId: string,
): Promise<SubmissionResult> {
  const request = await apiClient.callEndpoint(getRequestEndpoint, { params: { id: requestId } }).catch((error) => {
    if (!hasErrorCode(error, 'not_found')) throw error;
    throw new ApiError('idempotency_conflict', 'Your earlier payment is still going through. Try again in a minute.');
  });
  const hasUnsentText = request.body !== maskContactDetails(draftStore.getState().body.trim());
  await (hasUnsentText ? draftStore.replaceIdempotencyKey() : draftStore.deleteStoredDraft());
  return { request, isEarlierRequest: true };
}

/** Pays for `body` at most once. The idempotency key is stored before the call and kept until a definite outcome. */
export async function submitRequest(
  apiClient: ApiClient,
  draftStore: DraftStore,
  body: NewRequest,
): Promise<SubmissionResult> {
  const { idempotencyKey, isUnconfirmed: wasUnconfirmed } = draftStore.getState();
  await draftStore.updateDraft({ isUnconfirmed: true });
  try {
    const headers = { 'idempotency-key': idempotencyKey };
    const request = await apiClient.callEndpoint(createRequestEndpoint, { headers, body });
    await draftStore.deleteStoredDraft();
    return { request, isEarlierRequest: false };
  } catch (error) {
    if (error instanceof ApiError && error.code === 'idempotency_conflict') {
      if (error.details.requestId) return recoverEarlierRequest(apiClient, draftStore, error.details.requestId);
      // Without `requestId`, the earlier submission was refused and that response was lost.
      await draftStore.replaceIdempotencyKey();
      return submitRequest(apiClient, draftStore, body);
    }
    if (hasErrorCode(error, ...DEFINITE_REFUSAL_CODES)) await draftStore.replaceIdempotencyKey();
    if (hasErrorCode(error, ...EARLY_REFUSAL_CODES)) await draftStore.updateDraft({ isUnconfirmed: wasUnconfirmed });
    throw error;
  }
}
