export const attendanceErrorStatuses = {
  campus_not_set: 422,
  outside_campus: 422,
  already_checked_in: 422,
  already_checked_out: 422,
  not_checked_in: 422,
  check_out_before_check_in: 422,
  check_in_too_old: 422,
  check_out_too_old: 422,
  captured_at_in_future: 422,
  photo_already_attached: 409,
} as const;
