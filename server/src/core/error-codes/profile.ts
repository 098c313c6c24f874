export const profileErrorStatuses = {
  profile_unchanged: 422,
  profile_birth_date_not_past: 422,
  profile_change_pending: 422,
  profile_change_locked: 409,
} as const;
