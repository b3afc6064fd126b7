import { ApiError, errorResponseSchema, type ErrorCode } from '@reach/contracts/errors';

/** No answer arrived from the server, so a write may or may not have been applied. */
export class NetworkError extends Error {
  readonly code = 'network_error';

  constructor(cause: unknown) {
    super('Try again later', { cause });
    this.name = 'NetworkError';
  }
}

/** Converts the body of a non-2xx response. A body in another format comes from a proxy, not from the server. */
export function parseErrorResponse(responseBody: string): ApiError | NetworkError {
  try {
    const { code, message, ...details } = errorResponseSchema.parse(JSON.parse(responseBody)).error;
    return new ApiError(code as ErrorCode, message, details);
  } catch (cause) {
    return new NetworkError(cause);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns the text to show to the user for `error`. */
export function getErrorMessage(error: unknown): string {
  const hasUserMessage = error instanceof ApiError || error instanceof NetworkError;
  return hasUserMessage ? error.message : 'Something went wrong. Try again.';
}
