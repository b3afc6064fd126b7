import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_code: 400,
  invalid_video: 400,
  invalid_image: 400,
  unauthenticated: 401,
  payment_declined: 402,
  payment_timeout: 402,
  forbidden: 403,
  account_suspended: 403,
  invalid_signature: 403,
  not_found: 404,
  conflict: 409,
  handle_taken: 409,
  inbox_full: 409,
  mode_disabled: 409,
  fee_changed: 409,
  slot_conflict: 409,
  slot_unavailable: 409,
  too_many_open_requests: 409,
  idempotency_conflict: 409,
  request_closed: 409,
  call_not_open: 409,
  reply_unavailable: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each invalid field, keyed by its dotted path, such as `payout.bsb`. */
    fields: z.record(z.string(), z.string()).optional(),
    /** With `idempotency_conflict`: the request that the key created. */
    requestId: z.string().optional(),
  }),
});
export type ErrorResponse = z.output<typeof errorResponseSchema>;

type ErrorDetails = Omit<ErrorResponse['error'], 'code' | 'message'>;

/** A refusal with a stable `code` to branch on and a `message` that can be shown to the user. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

export function createFieldError(fieldPath: string, message: string, code: ErrorCode = 'validation_failed'): ApiError {
  return new ApiError(code, message, { fields: { [fieldPath]: message } });
}
