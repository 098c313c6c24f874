export const teachingErrorStatuses = {
  semester_name_duplicate: 422,
  semester_dates_invalid: 422,
  semester_too_long: 422,
  semester_excludes_sessions: 422,
  semester_in_use: 422,
  session_times_invalid: 422,
  session_outside_semester: 422,
  session_series_empty: 422,
  session_lecturer_inactive: 422,
  session_held_not_applicable: 422,
} as const;
