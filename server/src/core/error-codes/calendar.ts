export const calendarErrorStatuses = {
  holiday_date_duplicate: 422,
  holiday_range_invalid: 422,
  period_number_duplicate: 422,
  period_end_not_after_start: 422,
  period_overlap: 422,
  quota_unit_needs_periods: 422,
} as const;
