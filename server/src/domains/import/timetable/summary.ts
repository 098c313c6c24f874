import { getOrInsert } from '../collections.ts';
import { MAX_LISTED_ITEM_COUNT } from '../limits.ts';
import type { Findings, TimetableChange, TimetableImportReport } from '../schemas.ts';
import type { SessionPlan } from './plan.ts';

export type TimetableSummary = Omit<TimetableImportReport, keyof Findings>;

const ACTIONS = ['created', 'updated', 'removed'] as const;
const ZERO_COUNTS = { createdCount: 0, updatedCount: 0, removedCount: 0 };

export function createEmptySummary(): TimetableSummary {
  return {
    ...ZERO_COUNTS,
    unchangedCount: 0,
    ignoredPastCount: 0,
    lecturerCount: 0,
    changeCount: 0,
    changes: [],
  };
}

export function hasChanges(plan: SessionPlan): boolean {
  return ACTIONS.some((action) => plan[action].length > 0);
}

function listTimetableChanges(plan: SessionPlan, lecturerName: string): TimetableChange[] {
  const changes = new Map<string, TimetableChange>();
  for (const action of ACTIONS) {
    const countField = `${action}Count` as const;
    for (const { course, sectionCode, startsAt, endsAt, room } of plan[action]) {
      const change = getOrInsert(changes, `${course}\t${sectionCode ?? ''}`, () => ({
        lecturerName,
        course,
        sectionCode,
        startsAt,
        endsAt,
        room,
        ...ZERO_COUNTS,
      }));
      change[countField] += 1;
      if (startsAt.getTime() < change.startsAt.getTime())
        Object.assign(change, { startsAt, endsAt, room });
    }
  }
  return [...changes.values()];
}

/** Removals, then changes, come first: they are what an administrator must check. */
function compareChanges(first: TimetableChange, second: TimetableChange): number {
  return second.removedCount - first.removedCount || second.updatedCount - first.updatedCount;
}

export function addToSummary(
  summary: TimetableSummary,
  plan: SessionPlan,
  lecturerName: string,
): void {
  summary.unchangedCount += plan.unchangedCount;
  summary.ignoredPastCount += plan.ignoredPastCount;
  if (!hasChanges(plan)) return;
  for (const action of ACTIONS) summary[`${action}Count`] += plan[action].length;
  summary.lecturerCount += 1;
  const changes = listTimetableChanges(plan, lecturerName);
  summary.changeCount += changes.length;
  summary.changes = [...summary.changes, ...changes]
    .sort(compareChanges)
    .slice(0, MAX_LISTED_ITEM_COUNT);
}
