export const staffErrorStatuses = {
  staff_email_duplicate: 422,
  staff_code_duplicate: 422,
  staff_unit_unavailable: 422,
  staff_heads_unit: 422,
  staff_not_invitable: 422,
  last_hr_admin: 422,
} as const;
