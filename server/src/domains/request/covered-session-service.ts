import type { Executor } from '../../database/client.ts';
import { listCoveredSessions, type StaffInterval } from '../teaching/leave-cover-repository.ts';
import type { CoveredSession } from '../teaching/schedule-schemas.ts';
import { listIntervals } from './interval-repository.ts';
import type { LeavePreview } from './leave-schemas.ts';

const LISTED_SESSION_COUNT = 20;

export type SessionCoverage = Pick<LeavePreview, 'coveredSessionCount' | 'coveredSessions'>;

function buildCoverage(sessions: CoveredSession[]): SessionCoverage {
  return {
    coveredSessionCount: sessions.length,
    coveredSessions: sessions.slice(0, LISTED_SESSION_COUNT),
  };
}

export async function previewCoverage(
  executor: Executor,
  interval: StaffInterval,
): Promise<SessionCoverage> {
  return buildCoverage(await listCoveredSessions(executor, [interval]));
}

/** Returns a lookup by request id. Leave that no longer holds its dates covers nothing. */
export async function loadCoverages(
  executor: Executor,
  requestIds: string[],
): Promise<(requestId: string) => SessionCoverage> {
  const intervals = await listIntervals(executor, requestIds);
  const sessions = await listCoveredSessions(executor, intervals);
  return (requestId) => {
    const interval = intervals.find((row) => row.requestId === requestId);
    return buildCoverage(
      sessions.filter(
        ({ staffId, startsAt, endsAt }) =>
          staffId === interval?.staffId && startsAt < interval.endsAt && interval.startsAt < endsAt,
      ),
    );
  };
}
