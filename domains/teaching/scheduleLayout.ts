import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { TeachingSession, TeachingSessionBrief } from '@/core/api/generated';
import { MINUTES_PER_HOUR, parseMinutes } from '@/core/dates';

/** The hours that the miniature week always spans. Early and evening classes extend them. */
const DEFAULT_HOURS = { firstHour: 7, lastHour: 17 };

export type HourRange = typeof DEFAULT_HOURS;
export type Interval = Pick<TeachingSessionBrief, 'startsAt' | 'endsAt'>;

/** Sessions connected by overlaps. Those in one column follow each other. */
export interface SessionCluster extends Interval {
  columns: TeachingSession[][];
}

export function getDurationMinutes({ startsAt, endsAt }: Interval): number {
  return differenceInMinutes(endsAt, startsAt);
}

export function isInProgress({ startsAt, endsAt }: Interval, now: Date): boolean {
  return new Date(startsAt) <= now && now < new Date(endsAt);
}

export function getHourRange(
  sessions: Interval[],
  formatTime: (instant: string) => string,
): HourRange {
  const hours = sessions.flatMap((session) => {
    const startMinute = parseMinutes(formatTime(session.startsAt));
    return [startMinute, startMinute + getDurationMinutes(session)].map(
      (minute) => minute / MINUTES_PER_HOUR,
    );
  });
  return {
    firstHour: Math.floor(Math.min(DEFAULT_HOURS.firstHour, ...hours)),
    lastHour: Math.ceil(Math.max(DEFAULT_HOURS.lastHour, ...hours)),
  };
}

/** `sessions` are sorted by start. The API's instants are all UTC, so they compare as strings. */
export function buildClusters(sessions: TeachingSession[]): SessionCluster[] {
  const clusters: SessionCluster[] = [];
  for (const session of sessions) {
    const { startsAt, endsAt } = session;
    const cluster = clusters.at(-1);
    if (!cluster || cluster.endsAt <= startsAt) {
      clusters.push({ startsAt, endsAt, columns: [[session]] });
      continue;
    }
    const freeColumn = cluster.columns.find((column) =>
      column.every((other) => other.endsAt <= startsAt),
    );
    if (freeColumn) freeColumn.push(session);
    else cluster.columns.push([session]);
    if (endsAt > cluster.endsAt) cluster.endsAt = endsAt;
  }
  return clusters;
}
