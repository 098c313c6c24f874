import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable } from '../database/connection.ts';
import { ApiError } from './errors.ts';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'PostgreSQL is unavailable');
  }
  if (error.validation) {
    const field = error.validation[0]?.instancePath.slice(1).replaceAll('/', '.');
    return new ApiError('invalid_input', error.message, field ? { field } : undefined);
  }
  const { statusCode = 500 } = error;
  if (statusCode === 401) return new ApiError('unauthenticated', error.message);
  if (statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (statusCode === 429) return new ApiError('too_many_attempts', error.message);
  if (statusCode < 500) return new ApiError('invalid_input', error.message);
  return new ApiError('internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, details } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  void reply.status(statusCode).type('application/json').send({ code, message, details });
}
