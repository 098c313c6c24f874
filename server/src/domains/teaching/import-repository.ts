import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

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
function buildRecordSet(sessions: ImportedSession[]): SQL {
  // Serializing a Date costs more than the rest of its row, so instants go as epoch seconds.
  const records = sessions.map((session) => ({
    ...session,
    startsAt: session.startsAt.getTime() / 1000,
    endsAt: session.endsAt.getTime() / 1000,
  }));
  return sql`json_to_recordset(${JSON.stringify(records)}) as imported (
    id uuid, "staffId" uuid, course text, "sectionCode" text, room text,
    "startsAt" float8, "endsAt" float8, "seriesId" uuid)`;
}

export async function insertImportedSessions(
  executor: Executor,
  semesterId: string,
  sessions: ImportedSession[],
): Promise<void> {
  for (const batch of splitIntoBatches(sessions)) {
    await executor.execute(sql`
      insert into ${teachingSessions} (semester_id, is_imported, staff_id, course, section_code,
        room, starts_at, ends_at, series_id)
      select ${semesterId}, true, "staffId", course, "sectionCode", room,
        to_timestamp("startsAt"), to_timestamp("endsAt"), "seriesId"
      from ${buildRecordSet(batch)}`);
  }
}

export async function updateImportedSessions(
  executor: Executor,
  sessions: UpdatedSession[],
): Promise<void> {
  for (const batch of splitIntoBatches(sessions)) {
    await executor.execute(sql`
      update ${teachingSessions} set course = imported.course,
        section_code = imported."sectionCode", room = imported.room,
        starts_at = to_timestamp(imported."startsAt"), ends_at = to_timestamp(imported."endsAt"),
        series_id = imported."seriesId"
      from ${buildRecordSet(batch)}
      where ${teachingSessions.id} = imported.id`);
  }
}

export async function deleteImportedSessions(executor: Executor, ids: string[]): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    await executor.delete(teachingSessions).where(inArray(teachingSessions.id, batch));
  }
}
