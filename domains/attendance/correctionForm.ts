import { z } from 'zod';

import type { AttendanceRecord } from '@/core/api/generated';

export const CORRECTION_STATUSES = ['present', 'late', 'missing'] as const;
export const MISSING_REASONS = ['no_check_in', 'no_check_out', 'early_leave'] as const;

export const correctionFormSchema = z.object({
  /** Null removes the correction. */
  status: z.enum(CORRECTION_STATUSES).nullable(),
  missingReason: z.enum(MISSING_REASONS),
  reason: z.string().trim().min(1).max(500),
});

export type CorrectionFormValues = z.infer<typeof correctionFormSchema>;

export function getCorrectionFormValues(
  record: AttendanceRecord | undefined,
): CorrectionFormValues {
  const correctedStatus =
    record?.correction && CORRECTION_STATUSES.find((status) => status === record.status);
  return {
    status: correctedStatus ?? 'present',
    missingReason: record?.missingReason ?? 'no_check_in',
    reason: '',
  };
}
