import { setImmediate } from 'node:timers/promises';

import type { Actor } from '../../../core/actor.ts';
import type { AppContext } from '../../../core/context.ts';
import { requireFound } from '../../../core/errors.ts';
import type { Executor } from '../../../database/client.ts';
import type { SemesterRow } from '../../../database/schema/teaching.ts';
import { recordAuditEntries } from '../../audit/service.ts';
import { getUniversity } from '../../calendar/service.ts';
import type { Upload } from '../../file/transfer.ts';
import { timetableImportedKind } from '../../notification/kinds/teaching.ts';
import { notifyStaff } from '../../notification/service.ts';
import { listStaffIdentities, type StaffIdentity } from '../../staff/import-repository.ts';
import * as repository from '../../teaching/import-repository.ts';
import { applyLeaveToImportedSessions } from '../../teaching/leave-cover-repository.ts';
import { findSemester, lockSemester } from '../../teaching/semester-service.ts';
import { forEachYielding, getOrInsert } from '../collections.ts';
import { IssueLog } from '../issue-log.ts';
import { listChoices, type TimetableImportQuery, type TimetableImportReport } from '../schemas.ts';
import { readTableRows } from '../spreadsheet/table.ts';
import { ClassSet } from './class-set.ts';
import { timetableFormat } from './format.ts';
import { parseTimetable } from './parser.ts';
import { type SessionPlan, SessionPlanner } from './plan.ts';
import { addToSummary, createEmptySummary, hasChanges, type TimetableSummary } from './summary.ts';
import type { Timetable } from './timetable.ts';

/** Sessions are read, compared and written for this many lecturers at a time, to bound memory. */
const LECTURER_BATCH_SIZE = 25;

interface ImportContext {
  transaction: Executor;
  actor: Actor;
  semester: SemesterRow;
  members: StaffIdentity[];
  now: Date;
  log: IssueLog;
  dryRun: boolean;
}

interface ImportOutcome {
  summary: TimetableSummary;
  affectedStaffIds: string[];
}

/**
 * A section without a lecturer may have lost them, or be another faculty's row in a shared
 * workbook. Its sessions stay unless the administrator answers otherwise.
 */
function resolveUnassignedSections(
  timetable: Timetable,
  importedClasses: ClassSet,
  log: IssueLog,
): Promise<void> {
  return forEachYielding(timetable.unassignedSections, (section) => {
    if (!importedClasses.hasClass(section) || timetable.namedClasses.hasClass(section)) return;
    log.addQuestion('unassignedSections', section.cell, listChoices('unassignedSections'), 'keep');
    if (log.answers.unassignedSections === 'remove') timetable.namedClasses.addClass(section);
  });
}

function groupByLecturer(
  sessions: repository.StoredSession[],
): Map<string, repository.StoredSession[]> {
  const sessionsByStaffId = new Map<string, repository.StoredSession[]>();
  for (const session of sessions) {
    getOrInsert(sessionsByStaffId, session.staffId, () => []).push(session);
  }
  return sessionsByStaffId;
}

async function loadStoredSessions(
  { transaction, semester, now }: ImportContext,
  staffIds: string[],
): Promise<Map<string, repository.StoredSession[]>> {
  if (staffIds.length === 0) return new Map();
  return groupByLecturer(
    await repository.listStoredSessions(transaction, semester.id, staffIds, now),
  );
}

async function reconcileSessions(
  context: ImportContext,
  timetable: Timetable,
): Promise<ImportOutcome> {
  const { transaction, actor, semester, members, now, log, dryRun } = context;
  const allClasses = await repository.listStoredClasses(transaction, semester.id);
  const scheduledStaffIds = new Set(allClasses.map(({ staffId }) => staffId));
  const storedClasses = allClasses.filter(({ isImported }) => isImported);
  const importedClasses = new ClassSet();
  await forEachYielding(storedClasses, (storedClass) => importedClasses.addClass(storedClass));
  await resolveUnassignedSections(timetable, importedClasses, log);

  // A section's former lecturer is affected although the file no longer names them.
  const staffIds = new Set(timetable.listStaffIds());
  await forEachYielding(storedClasses, (storedClass) => {
    if (timetable.namedClasses.hasClass(storedClass)) staffIds.add(storedClass.staffId);
  });
  const lecturers = members.filter(({ id }) => staffIds.has(id));

  const planner = new SessionPlanner(timetable.namedClasses, importedClasses, actor.timeZone, now);
  const overriddenSlots = await repository.listOverriddenSlots(transaction, semester.id);
  await forEachYielding([...groupByLecturer(overriddenSlots)], ([staffId, slots]) => {
    planner.releaseUnlistedSlots(timetable.listSessions(staffId), slots);
  });
  const outcome: ImportOutcome = { summary: createEmptySummary(), affectedStaffIds: [] };

  async function planBatch(
    batch: StaffIdentity[],
    sessionsByStaffId: Map<string, repository.StoredSession[]>,
  ): Promise<repository.SessionWrite[]> {
    const plans: SessionPlan[] = [];
    await forEachYielding(batch, ({ id, fullName }) => {
      const plan = planner.planSessions(
        timetable.listSessions(id),
        sessionsByStaffId.get(id) ?? [],
      );
      plans.push(plan);
      addToSummary(outcome.summary, plan, fullName);
      if (hasChanges(plan)) outcome.affectedStaffIds.push(id);
    });
    return dryRun ? [] : repository.buildWrites(semester.id, plans);
  }

  let pendingWrites: repository.SessionWrite[] = [];
  while (lecturers.length > 0) {
    const batch = lecturers.splice(0, LECTURER_BATCH_SIZE);
    const batchIds = batch.map(({ id }) => id).filter((id) => scheduledStaffIds.has(id));
    const sessionsByStaffId = await loadStoredSessions(context, batchIds);
    // PostgreSQL writes the previous batch while this one is planned.
    const writePromise = repository.executeWrites(transaction, pendingWrites);
    await Promise.race([writePromise, setImmediate()]);
    [pendingWrites] = await Promise.all([planBatch(batch, sessionsByStaffId), writePromise]);
  }
  await repository.executeWrites(transaction, pendingWrites);
  return outcome;
}

async function announceImport(
  { transaction, actor, semester, now }: ImportContext,
  fileName: string,
  { summary: { createdCount, updatedCount, removedCount }, affectedStaffIds }: ImportOutcome,
): Promise<void> {
  await notifyStaff(transaction, timetableImportedKind, [
    {
      senderId: actor.staffId,
      recipientIds: affectedStaffIds,
      refId: semester.id,
      parameters: { semesterName: semester.name },
      createdAt: now,
    },
  ]);
  await recordAuditEntries(transaction, actor, now, [
    {
      entityType: 'timetable_import',
      entityName: fileName,
      oldValues: null,
      newValues: { semester: semester.name, createdCount, updatedCount, removedCount },
    },
  ]);
}

export async function importTimetable(
  { database, clock }: AppContext,
  actor: Actor,
  upload: Upload,
  { dryRun, semesterId, ...answers }: TimetableImportQuery,
): Promise<TimetableImportReport> {
  const log = new IssueLog(answers);
  const rows = await readTableRows(upload, timetableFormat, actor.language, log);

  return database.transaction(async (transaction) => {
    const readSemester = dryRun ? findSemester : lockSemester;
    const semester = requireFound(
      await readSemester(transaction, semesterId),
      `Semester ${semesterId}`,
    );
    const university = await getUniversity(transaction);
    const members = await listStaffIdentities(transaction);
    const context = {
      transaction,
      actor,
      university,
      semester,
      members,
      now: clock.now(),
      log,
      dryRun,
    };
    const timetable = await parseTimetable(rows, context);
    if (!dryRun) log.requireNoErrors();

    const outcome = await reconcileSessions(context, timetable);
    if (!dryRun && outcome.affectedStaffIds.length > 0) {
      await applyLeaveToImportedSessions(transaction, semester.id, context.now);
      await announceImport(context, upload.name, outcome);
    }
    return { ...outcome.summary, ...log.getFindings() };
  });
}
