export const importErrorStatuses = {
  import_unpacked_too_large: 413,
  import_too_many_rows: 413,
  import_too_many_cells: 413,
  import_too_many_sessions: 413,
  import_file_unreadable: 422,
  import_not_utf8: 422,
  import_has_errors: 422,
} as const;
