import { and, type AnyColumn, gte, lt, or, type SQL, sql } from 'drizzle-orm';

import { tasks } from '../../database/schema/task.ts';
import type { DueBounds, InstantRange } from './deadlines.ts';
import type { DueFilter } from './schemas.ts';

// Lists and statistics share these, so a count always equals the length of its list.

export interface ScopeIds {
  /** Staff ids and unit ids. */
  assigneeIds: string[];
  /** The units whose sent tasks are included. */
  unitIds: string[];
}

/** Null for a task that is not done. */
export const onTimeCondition = sql<boolean | null>`${tasks.completedAt} <= ${tasks.deadline}`;

/** An `InstantRange` whose bounds may be query parameters. */
export type SqlRange = Partial<Record<keyof InstantRange, Date | SQL>>;

export function matchSenderUnits(unitIds: SQL): SQL {
  return sql`cardinality(${unitIds}) > 0 and ${tasks.senderUnitIds} && ${unitIds}`;
}

export function matchScope({ assigneeIds, unitIds }: Record<keyof ScopeIds, SQL>): SQL {
  return sql`(${tasks.assigneeId} = any(${assigneeIds}) or ${matchSenderUnits(unitIds)})`;
}

export function matchRange(column: AnyColumn, { start, end }: SqlRange): SQL | undefined {
  return and(start && gte(column, start), end && lt(column, end));
}

export function matchPeriod(period: SqlRange): SQL | undefined {
  return or(matchRange(tasks.deadline, period), matchRange(tasks.completedAt, period));
}

export function matchOverdue(now: Date | SQL): SQL | undefined {
  return and(tasks.isOpen, lt(tasks.deadline, now));
}

export function matchDueFilter(due: DueFilter, bounds: DueBounds): SQL | undefined {
  if (due === 'overdue') return matchOverdue(bounds.now);
  const ranges = {
    today: { start: bounds.todayStart, end: bounds.todayEnd },
    next_7_days: { start: bounds.todayStart, end: bounds.dueWindowEnd },
    later: { start: bounds.dueWindowEnd },
  };
  return matchRange(tasks.deadline, ranges[due]);
}
