import { AxiosError, isAxiosError, isCancel } from 'axios';
import { t } from 'i18next';

import type { ErrorCode, ErrorResponse } from './generated';

/** An API error that did not pass through axios: a refused upload, or a check made on the phone. */
export class ApiError extends Error {
  constructor(readonly response: ErrorResponse) {
    super(response.message);
  }
}

const TRANSIENT_CODES: ErrorCode[] = [
  'unauthenticated',
  'too_many_attempts',
  'internal_error',
  'service_unavailable',
];

export function isErrorResponse(body: unknown): body is ErrorResponse {
  return (
    typeof body === 'object' && body !== null && 'code' in body && typeof body.code === 'string'
  );
}

/** Returns undefined when the API did not answer: no network, a timeout, or a proxy's error page. */
export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  if (error instanceof ApiError) return error.response;
  const body: unknown = isAxiosError(error) ? error.response?.data : undefined;
  return isErrorResponse(body) ? body : undefined;
}

/** Returns the API's answer only when repeating the call would get the same one. */
export function getRefusal(error: unknown): ErrorResponse | undefined {
  if (isAxiosError(error) && (error.response?.status ?? 0) >= 500) return undefined;
  const response = getErrorResponse(error);
  return response && !TRANSIENT_CODES.includes(response.code) ? response : undefined;
}

/** A link with a malformed id names no record either. */
export function isRecordMissing({ code, details }: ErrorResponse): boolean {
  return code === 'not_found' || (code === 'invalid_input' && details?.field === 'id');
}

export function isCancellation(error: unknown): boolean {
  return isCancel(error);
}

export function describeErrorResponse({ code, details }: ErrorResponse): string {
  // `defaultValue` covers a code from a server that is newer than the app.
  return t(`errors.${code}`, { replace: details, defaultValue: t('failure.unexpected') });
}

/** Returns a sentence in the user's language. */
export function describeError(error: unknown): string {
  const response = getErrorResponse(error);
  if (response) return describeErrorResponse(response);
  if (!isAxiosError(error)) return t('failure.unexpected');
  if (error.response) return t('errors.service_unavailable');
  return error.code === AxiosError.ECONNABORTED ? t('failure.timeout') : t('failure.network');
}
