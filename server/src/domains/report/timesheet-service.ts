import { Readable } from 'node:stream';

import { type Actor, requireHrAdmin, requireUnitHeadOrHr } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { addDays, getInstant, getMonthRange } from '../../core/dates.ts';
import { requireFound } from '../../core/errors.ts';
import { buildPage, type Page } from '../../core/pagination.ts';
import type { Executor } from '../../database/client.ts';
import { getUniversity, listCalendarDays } from '../calendar/service.ts';
import { XLSX_MIME_TYPE } from '../file/file-types.ts';
import type { Download } from '../file/transfer.ts';
import { listLeaveUsages } from '../request/balance-repository.ts';
import { listLeaveTypes } from '../request/leave-type-repository.ts';
import { findUnitName } from '../staff/directory-service.ts';
import * as repository from './timesheet-repository.ts';
import {
  computeStaffMonth,
  isCountedInDays,
  type StaffMonth,
  type TimesheetMonth,
} from './timesheet-rules.ts';
import type {
  TimesheetEntry,
  TimesheetListQuery,
  TimesheetQuery,
  TimesheetSummary,
} from './timesheet-schemas.ts';
import { TimesheetWorkbook } from './timesheet-workbook/workbook.ts';

/** Between batches the event loop and the database connection are free for other requests. */
const STAFF_BATCH_SIZE = 100;

/** Admits HR administrators, and the head of `unitId`. */
async function requireScope(
  { database, clock }: AppContext,
  actor: Actor,
  { month, unitId }: TimesheetQuery,
): Promise<repository.TimesheetScope & { unitName: string | undefined }> {
  if (unitId) requireUnitHeadOrHr(actor, unitId);
  else requireHrAdmin(actor);
  const { timeZone } = actor;
  const range = getMonthRange(month);
  return {
    ...range,
    unitId,
    unitName: unitId && requireFound(await findUnitName(database, unitId), `Unit ${unitId}`),
    start: getInstant(range.from, '00:00', timeZone),
    end: getInstant(addDays(range.to, 1), '00:00', timeZone),
    now: clock.now(),
    timeZone,
  };
}

async function loadMonth(
  executor: Executor,
  { language }: Actor,
  { from, to }: repository.TimesheetScope,
): Promise<TimesheetMonth> {
  const range = { from, to };
  const calendarDays = await listCalendarDays(executor, range);
  const leaveTypes = (await listLeaveTypes(executor))
    .filter(isCountedInDays)
    .sort((first, second) => first.sortIndex - second.sortIndex);
  return { range, calendarDays, leaveTypes, language };
}

async function loadStaffMonths(
  executor: Executor,
  scope: repository.TimesheetScope,
  month: TimesheetMonth,
  staffIds: string[],
): Promise<StaffMonth[]> {
  const rows = await repository.listStaffMonthRows(executor, scope, staffIds);
  const usages = await listLeaveUsages(executor, staffIds, month.range);
  return rows.map((row) =>
    computeStaffMonth(row, requireFound(usages.get(row.id), `Staff ${row.id}`), month),
  );
}

export async function getTimesheetSummary(
  context: AppContext,
  actor: Actor,
  query: TimesheetQuery,
): Promise<TimesheetSummary> {
  return repository.getSummary(context.database, await requireScope(context, actor, query));
}

export async function listTimesheetEntries(
  context: AppContext,
  actor: Actor,
  query: TimesheetListQuery,
): Promise<Page<TimesheetEntry>> {
  const scope = await requireScope(context, actor, query);
  const { database } = context;
  const month = await loadMonth(database, actor, scope);
  const rows = await repository.listStaffPage(database, scope, query);
  const { items, nextCursor } = buildPage(rows, query.limit, ({ fullName, id }) => [fullName, id]);
  const staffIds = items.map(({ id }) => id);
  const staffMonths = await loadStaffMonths(database, scope, month, staffIds);
  return { items: staffMonths.map(({ entry }) => entry), nextCursor };
}

export async function buildTimesheetWorkbook(
  context: AppContext,
  actor: Actor,
  query: TimesheetQuery,
): Promise<Download> {
  const scope = await requireScope(context, actor, query);
  const { database } = context;
  const month = await loadMonth(database, actor, scope);
  const { name: universityName } = await getUniversity(database);
  const staffIds = await repository.listStaffIdsByCode(database, scope);

  const workbook = new TimesheetWorkbook(month, { ...scope, universityName });
  for (let index = 0; index < staffIds.length; index += STAFF_BATCH_SIZE) {
    const batchIds = staffIds.slice(index, index + STAFF_BATCH_SIZE);
    workbook.appendStaff(await loadStaffMonths(database, scope, month, batchIds));
  }
  const bytes = await workbook.finishFile();
  const name = `timesheet-${query.month}.xlsx`;
  return {
    file: { name, mimeType: XLSX_MIME_TYPE, sizeBytes: bytes.length },
    content: Readable.from(bytes),
  };
}
