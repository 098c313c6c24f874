import type { ImportIssue } from '@/core/api/generated';

import type { ImportReport } from './queries';

export type PreviewStatus = 'hasErrors' | 'needsAnswer' | 'empty' | 'upToDate' | 'ready';

/** The preview shows these errors as a question, since the file needs no correction. */
function isAnswerable({ code }: ImportIssue): boolean {
  return code === 'unknown_unit' || code.startsWith('ambiguous_');
}

export function listFileErrors({ errors }: ImportReport): ImportIssue[] {
  return errors.filter((issue) => !isAnswerable(issue));
}

/** Includes the errors that the report counts but does not list. */
export function countFileErrors({ errors, errorCount }: ImportReport): number {
  return errors.every(isAnswerable) ? 0 : errorCount - errors.filter(isAnswerable).length;
}

export function getPreviewStatus(report: ImportReport): PreviewStatus {
  if (countFileErrors(report) > 0) return 'hasErrors';
  if (report.errorCount > 0) return 'needsAnswer';
  if (report.createdCount + report.updatedCount + report.removedCount > 0) return 'ready';
  return report.unchangedCount > 0 ? 'upToDate' : 'empty';
}

const CHANGE_FIELDS = ['createdCount', 'updatedCount', 'removedCount'] as const;
type ChangeField = (typeof CHANGE_FIELDS)[number];

/** Leaves out the counts that are zero. */
export function listChangeCounts(
  counts: Record<ChangeField, number>,
): { field: ChangeField; count: number }[] {
  return CHANGE_FIELDS.map((field) => ({ field, count: counts[field] })).filter(
    ({ count }) => count > 0,
  );
}
