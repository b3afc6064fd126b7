import { ApiError, HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse } from '@reach/contracts/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function createValidationError(error: FastifyError): ApiError {
  const fields: Record<string, string> = {};
  for (const issue of error.validation ?? []) {
    const fieldPath = issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body');
    fields[fieldPath] ??= issue.message ?? 'Invalid value';
  }
  const message = Object.entries(fields)
    .slice(0, 5)
    .map(([fieldPath, problem]) => `${fieldPath}: ${problem}`)
    .join('; ');
  return new ApiError('validation_failed', message, { fields });
}

/** Maps any error to one whose message is safe to show. */
export function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return createValidationError(error);
  if (error.statusCode === 413) return new ApiError('payload_too_large', 'This is too large to send');
  if (error.statusCode === 415) return new ApiError('unsupported_media_type', 'This content type is not supported');
  if (error.statusCode && error.statusCode < 500) return new ApiError('validation_failed', error.message);
  return new ApiError('internal_error', 'Something went wrong. Try again later.');
}

export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = toApiError(error);
  if (code === 'internal_error') request.log.error({ err: error }, 'Request failed');
  const body: ErrorResponse = { error: { code, message, ...details } };
  void reply.code(HTTP_STATUS_BY_ERROR_CODE[code]).type('application/json').send(body);
}
