import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { v7 as createOrderedUuid } from 'uuid';

import type { Executor } from '../../database/client.ts';
import { splitIntoBatches } from '../../database/queries.ts';
import {
  overriddenSlots,
  type TeachingSessionRow,
  teachingSessions,
} from '../../database/schema/teaching.ts';

const classColumns = {
  staffId: teachingSessions.staffId,
  course: teachingSessions.course,
  sectionCode: teachingSessions.sectionCode,
};

const overriddenClassColumns = {
  staffId: overriddenSlots.staffId,
  course: overriddenSlots.course,
  sectionCode: overriddenSlots.sectionCode,
};

const sessionColumns = {
  ...classColumns,
  room: teachingSessions.room,
  startsAt: teachingSessions.startsAt,
  endsAt: teachingSessions.endsAt,
  seriesId: teachingSessions.seriesId,
};

/** What one lecturer teaches to one section. */
export type TaughtClass = Pick<TeachingSessionRow, keyof typeof classColumns>;
export type ImportedSession = Pick<TeachingSessionRow, keyof typeof sessionColumns>;
export type UpdatedSession = ImportedSession & { id: string };
export type StoredSession = UpdatedSession & { isReplaceable: boolean; isOverridden: boolean };

/** A statement that `executeWrites` has yet to run. */
export type SessionWrite = SQL;

export interface SessionChanges {
  created: ImportedSession[];
  updated: UpdatedSession[];
  removed: StoredSession[];
}

/** The only sessions that a revised timetable may change or remove. */
function matchReplaceableSessions(now: Date): SQL<boolean> {
  return sql`(${teachingSessions.isImported} and ${teachingSessions.startsAt} > ${now})`;
}

export function listStoredClasses(
  executor: Executor,
  semesterId: string,
): Promise<(TaughtClass & { isImported: boolean })[]> {
  return executor
    .selectDistinct({ ...classColumns, isImported: teachingSessions.isImported })
    .from(teachingSessions)
    .where(eq(teachingSessions.semesterId, semesterId))
    .union(
      executor
        .select({ ...overriddenClassColumns, isImported: sql<boolean>`true` })
        .from(overriddenSlots)
        .where(eq(overriddenSlots.semesterId, semesterId)),
    );
}

/** Lists the slots of `staffIds`, or of every lecturer when it is omitted. */
export function listOverriddenSlots(
  executor: Executor,
  semesterId: string,
  staffIds?: string[],
): Promise<StoredSession[]> {
  const isSelectedStaff = staffIds && inArray(overriddenSlots.staffId, staffIds);
  return executor
    .select({
      ...sessionColumns,
      ...overriddenClassColumns,
      id: teachingSessions.id,
      startsAt: overriddenSlots.startsAt,
      isOverridden: sql<boolean>`true`,
      isReplaceable: sql<boolean>`false`,
    })
    .from(overriddenSlots)
    .innerJoin(teachingSessions, eq(teachingSessions.id, overriddenSlots.sessionId))
    .where(and(eq(overriddenSlots.semesterId, semesterId), isSelectedStaff));
}

/** An overridden session is listed twice: as it is, and then at the slot that its file gave it. */
export async function listStoredSessions(
  executor: Executor,
  semesterId: string,
  staffIds: string[],
  now: Date,
): Promise<StoredSession[]> {
  const sessions = await executor
    .select({
      ...sessionColumns,
      id: teachingSessions.id,
      isOverridden: sql<boolean>`false`,
      isReplaceable: matchReplaceableSessions(now),
    })
    .from(teachingSessions)
    .where(
      and(eq(teachingSessions.semesterId, semesterId), inArray(teachingSessions.staffId, staffIds)),
    );
  const slots = await listOverriddenSlots(executor, semesterId, staffIds);
  return [...sessions, ...slots];
}

/** From now on, an import neither changes `session` nor creates its current slot again. */
export async function detachImportedSession(
  transaction: Executor,
  session: TeachingSessionRow,
): Promise<void> {
  if (!session.isImported) return;
  await transaction.insert(overriddenSlots).values({ ...session, sessionId: session.id });
  await transaction
    .update(teachingSessions)
    .set({ isImported: false })
    .where(eq(teachingSessions.id, session.id));
}

/** A batch is one JSON parameter, which is many times faster to build than a parameter per value. */
function buildRecordSet(sessions: (ImportedSession & { id?: string })[]): SQL {
  const records = sessions.map((session) => ({
    // Ascending ids append to the primary key, which is faster than the column's random default.
    id: session.id ?? createOrderedUuid(),
    staffId: session.staffId,
    course: session.course,
    sectionCode: session.sectionCode,
    room: session.room,
    seriesId: session.seriesId,
    // Serializing a Date costs more than the rest of its row, so instants go as epoch seconds.
    startsAt: session.startsAt.getTime() / 1000,
    endsAt: session.endsAt.getTime() / 1000,
  }));
  return sql`json_to_recordset(${JSON.stringify(records)}) as imported (
    id uuid, "staffId" uuid, course text, "sectionCode" text, room text,
    "startsAt" float8, "endsAt" float8, "seriesId" uuid)`;
}

function buildInsert(semesterId: string, sessions: ImportedSession[]): SQL {
  return sql`
    insert into ${teachingSessions} (semester_id, is_imported, id, staff_id, course, section_code,
      room, starts_at, ends_at, series_id)
    select ${semesterId}, true, id, "staffId", course, "sectionCode", room,
      to_timestamp("startsAt"), to_timestamp("endsAt"), "seriesId"
    from ${buildRecordSet(sessions)}`;
}

function buildUpdate(sessions: UpdatedSession[]): SQL {
  return sql`
    update ${teachingSessions} set course = imported.course,
      section_code = imported."sectionCode", room = imported.room,
      starts_at = to_timestamp(imported."startsAt"), ends_at = to_timestamp(imported."endsAt"),
      series_id = imported."seriesId"
    from ${buildRecordSet(sessions)}
    where ${teachingSessions.id} = imported.id`;
}

function buildDelete(sessions: StoredSession[]): SQL {
  const ids = sessions.map(({ id }) => id);
  return sql`delete from ${teachingSessions} where ${teachingSessions.id} = any(${sql.param(ids)})`;
}

/** Separate from `executeWrites`, so that a batch is serialized while the previous one runs. */
export function buildWrites(semesterId: string, changes: SessionChanges[]): SessionWrite[] {
  const removedSessions = changes.flatMap(({ removed }) => removed);
  const updatedSessions = changes.flatMap(({ updated }) => updated);
  const createdSessions = changes.flatMap(({ created }) => created);
  return [
    ...splitIntoBatches(removedSessions).map(buildDelete),
    ...splitIntoBatches(updatedSessions).map(buildUpdate),
    ...splitIntoBatches(createdSessions).map((batch) => buildInsert(semesterId, batch)),
  ];
}

export async function executeWrites(executor: Executor, writes: SessionWrite[]): Promise<void> {
  for (const write of writes) await executor.execute(write);
}
