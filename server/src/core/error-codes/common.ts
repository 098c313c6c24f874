export const commonErrorStatuses = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  comment_required: 422,
  too_many_attempts: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
