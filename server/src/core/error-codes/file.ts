export const fileErrorStatuses = {
  file_too_large: 413,
  file_type_not_allowed: 422,
  file_not_image: 422,
  file_unavailable: 422,
} as const;
