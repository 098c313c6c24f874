import { ApiError } from '../../core/errors.ts';

export const MAX_UNPACKED_SIZE_MB = 64;
export const MAX_ROW_COUNT = 150_000;
export const MAX_CELL_COUNT = 3_000_000;
export const MAX_SESSION_COUNT = 250_000;

/** A report lists this many items of each kind. Its counts are complete. */
export const MAX_LISTED_ITEM_COUNT = 100;

const LIMITS = {
  import_unpacked_too_large: { limit: MAX_UNPACKED_SIZE_MB, unit: 'MB when unpacked' },
  import_too_many_rows: { limit: MAX_ROW_COUNT, unit: 'rows' },
  import_too_many_cells: { limit: MAX_CELL_COUNT, unit: 'cells' },
  import_too_many_sessions: { limit: MAX_SESSION_COUNT, unit: 'sessions' },
};

export function createLimitError(code: keyof typeof LIMITS): ApiError {
  const { limit, unit } = LIMITS[code];
  return new ApiError(code, `file exceeds ${limit} ${unit}`, { limit });
}
