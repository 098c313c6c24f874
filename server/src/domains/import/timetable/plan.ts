import { getLocalDate } from '../../../core/dates.ts';
import type {
  ImportedSession,
  SessionChanges,
  StoredSession,
} from '../../teaching/import-repository.ts';
import { getOrInsert } from '../collections.ts';
import { ClassNames, type ClassSet } from './class-set.ts';

export interface SessionPlan extends SessionChanges {
  unchangedCount: number;
  ignoredPastCount: number;
}

/** Moves the stored sessions that share a key with a file session from `candidates` to `pairs`. */
function pairSessions(
  fileSessions: ImportedSession[],
  candidates: StoredSession[],
  pairs: Map<ImportedSession, StoredSession>,
  getKey: (session: ImportedSession) => string,
): StoredSession[] {
  if (candidates.length === 0) return [];
  const candidatesByKey = new Map<string, StoredSession[]>();
  for (const session of candidates)
    getOrInsert(candidatesByKey, getKey(session), () => []).push(session);
  for (const session of fileSessions) {
    const storedSession = pairs.has(session)
      ? undefined
      : candidatesByKey.get(getKey(session))?.pop();
    if (storedSession) pairs.set(session, storedSession);
  }
  return [...candidatesByKey.values()].flat();
}

/** Maps each row's series to the stored one that it continues, so "all that follow" spans both. */
function mapSeriesIds(pairs: Map<ImportedSession, StoredSession>): Map<string | null, string> {
  const storedIdsByFileId = new Map<string | null, string>();
  const claimedIds = new Set<string>();
  for (const [{ seriesId: fileId }, { seriesId: storedId }] of pairs) {
    if (!fileId || !storedId || storedIdsByFileId.has(fileId) || claimedIds.has(storedId)) continue;
    storedIdsByFileId.set(fileId, storedId);
    claimedIds.add(storedId);
  }
  return storedIdsByFileId;
}

/** Compares the file's sessions with the stored ones, one lecturer at a time. */
export class SessionPlanner {
  private readonly names = new ClassNames();
  private readonly localDates = new Map<number, string>();
  private readonly releasedSlotsByDayKey = new Map<string, StoredSession[]>();

  constructor(
    private readonly namedClasses: ClassSet,
    private readonly importedClasses: ClassSet,
    private readonly timeZone: string,
    private readonly now: Date,
  ) {}

  /**
   * Offers one lecturer's overridden `slots` to the section's next lecturer, for the dates on which
   * `fileSessions` does not give them that section. Call it before `planSessions`.
   */
  releaseUnlistedSlots(fileSessions: ImportedSession[], slots: StoredSession[]): void {
    const listedDayKeys = new Set(fileSessions.map((session) => this.getDayKey(session)));
    for (const slot of slots) {
      const dayKey = this.getDayKey(slot);
      if (slot.sectionCode && !listedDayKeys.has(dayKey)) {
        getOrInsert(this.releasedSlotsByDayKey, dayKey, () => []).push(slot);
      }
    }
  }

  planSessions(fileSessions: ImportedSession[], storedSessions: StoredSession[]): SessionPlan {
    const pairs = new Map<ImportedSession, StoredSession>();
    // Pairing takes the last candidate first, so the lecturer's own sessions have priority.
    const candidates = [...this.listInheritedSlots(fileSessions), ...storedSessions];
    const unlistedSessions = pairSessions(fileSessions, candidates, pairs, (session) =>
      this.getStartKey(session),
    );
    // A session that moves within its day is the same session, also if it was held or overridden.
    const removed = pairSessions(
      fileSessions,
      unlistedSessions.filter(
        (session) => session.isReplaceable || session.isOverridden || !this.isFuture(session),
      ),
      pairs,
      (session) => this.getDayKey(session),
    ).filter((session) => session.isReplaceable && this.namedClasses.hasClass(session));

    const seriesIds = mapSeriesIds(pairs);
    const plan: SessionPlan = {
      created: [],
      updated: [],
      removed,
      unchangedCount: 0,
      ignoredPastCount: 0,
    };
    for (const fileSession of fileSessions) {
      const storedSession = pairs.get(fileSession);
      const session = {
        ...fileSession,
        seriesId: seriesIds.get(fileSession.seriesId) ?? fileSession.seriesId,
      };
      if (storedSession && this.isEquivalent(session, storedSession)) {
        plan.unchangedCount += 1;
      } else if (storedSession?.isReplaceable) {
        plan.updated.push({ ...session, id: storedSession.id });
      } else if (
        !this.isFuture(storedSession ?? session) &&
        this.importedClasses.hasClass(session)
      ) {
        // Only a class's first import writes its past.
        plan.ignoredPastCount += 1;
      } else if (storedSession) {
        plan.unchangedCount += 1;
      } else {
        plan.created.push(session);
      }
    }
    return plan;
  }

  private listInheritedSlots(fileSessions: ImportedSession[]): StoredSession[] {
    if (this.releasedSlotsByDayKey.size === 0) return [];
    const dayKeys = new Set(fileSessions.map((session) => this.getDayKey(session)));
    return [...dayKeys].flatMap((dayKey) => this.releasedSlotsByDayKey.get(dayKey) ?? []);
  }

  private isFuture({ startsAt }: ImportedSession): boolean {
    return startsAt.getTime() > this.now.getTime();
  }

  private isEquivalent(session: ImportedSession, storedSession: StoredSession): boolean {
    return (
      session.startsAt.getTime() === storedSession.startsAt.getTime() &&
      session.endsAt.getTime() === storedSession.endsAt.getTime() &&
      session.course.toLowerCase() === storedSession.course.toLowerCase() &&
      this.names.foldName(session.room) === this.names.foldName(storedSession.room)
    );
  }

  private getStartKey(session: ImportedSession): string {
    return `${session.startsAt.getTime()}\t${this.names.getClassKey(session)}`;
  }

  private getDayKey(session: ImportedSession): string {
    const date = getOrInsert(this.localDates, session.startsAt.getTime(), () =>
      getLocalDate(session.startsAt, this.timeZone),
    );
    return date + this.names.getClassKey(session);
  }
}
