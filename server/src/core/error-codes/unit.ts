export const unitErrorStatuses = {
  unit_name_duplicate: 422,
  unit_head_unavailable: 422,
  unit_has_active_staff: 422,
  unit_times_out_of_order: 422,
  campus_point_incomplete: 422,
  campus_name_duplicate: 422,
  campus_unavailable: 422,
} as const;
