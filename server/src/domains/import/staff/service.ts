import type { Actor } from '../../../core/actor.ts';
import type { AppContext } from '../../../core/context.ts';
import { getLocalDate } from '../../../core/dates.ts';
import type { Executor } from '../../../database/client.ts';
import { type AuditedChange, recordAuditEntries } from '../../audit/service.ts';
import { revokePasswordLinks } from '../../auth/session-service.ts';
import type { Upload } from '../../file/transfer.ts';
import { refreshStaffScreens } from '../../notification/service.ts';
import * as staffRepository from '../../staff/import-repository.ts';
import { lockOrganization } from '../../staff/service.ts';
import * as unitRepository from '../../unit/import-repository.ts';
import { IssueLog } from '../issue-log.ts';
import { MAX_LISTED_ITEM_COUNT } from '../limits.ts';
import type { StaffChange, StaffImportQuery, StaffImportReport } from '../schemas.ts';
import { readTableRows } from '../spreadsheet/table.ts';
import { staffFormat } from './format.ts';
import { type PlannedStaff, planStaffImport, type StaffPlan } from './plan.ts';
import { parseStaffRecords } from './records.ts';
import { type NamedUnit, UnitResolver } from './unit-resolver.ts';

function listChanges(plan: StaffPlan, action: StaffChange['action']): StaffChange[] {
  return plan[action]
    .slice(0, MAX_LISTED_ITEM_COUNT)
    .map(({ values: { staffCode, fullName, unit }, fields }) => ({
      action,
      staffCode,
      fullName,
      unit,
      fields,
    }));
}

function buildReport(plan: StaffPlan, newUnits: NamedUnit[], log: IssueLog): StaffImportReport {
  const staffCounts = new Map<string, number>();
  for (const { unitId } of [...plan.created, ...plan.updated]) {
    staffCounts.set(unitId, (staffCounts.get(unitId) ?? 0) + 1);
  }
  return {
    createdCount: plan.created.length,
    updatedCount: plan.updated.length,
    removedCount: 0,
    unchangedCount: plan.unchangedCount,
    changes: [...listChanges(plan, 'updated'), ...listChanges(plan, 'created')],
    newUnits: newUnits.map(({ id, name }) => ({ name, staffCount: staffCounts.get(id) ?? 0 })),
    ...log.getFindings(),
  };
}

function convertToRow({ id, unitId, values }: PlannedStaff): staffRepository.ImportedStaff {
  const { staffCode, fullName, email, title, degree, phone } = values;
  const nullableValues = {
    dateOfBirth: values.dateOfBirth || null,
    address: values.address || null,
  };
  return { id, unitId, staffCode, fullName, email, title, degree, phone, ...nullableValues };
}

function describeUpdate({ id, values, fields }: PlannedStaff): AuditedChange {
  return {
    entityType: 'staff',
    entityId: id,
    entityName: values.fullName,
    oldValues: Object.fromEntries(fields.map(({ field, oldValue }) => [field, oldValue || null])),
    newValues: Object.fromEntries(fields.map(({ field, newValue }) => [field, newValue])),
  };
}

function describeImport(fileName: string, report: StaffImportReport): AuditedChange {
  const { createdCount, updatedCount } = report;
  const newUnits = report.newUnits.length > 0 ? report.newUnits.map(({ name }) => name) : null;
  return {
    entityType: 'staff_import',
    entityName: fileName,
    oldValues: null,
    newValues: { createdCount, updatedCount, newUnits },
  };
}

async function writeStaff(transaction: Executor, plan: StaffPlan, today: string): Promise<void> {
  // A link that went to a mistyped address must stop working once the address is corrected.
  for (const { id, fields } of plan.updated) {
    if (fields.some(({ field }) => field === 'email')) await revokePasswordLinks(transaction, id);
  }
  await staffRepository.updateImportedStaff(transaction, plan.updated.map(convertToRow));
  await staffRepository.insertImportedStaff(
    transaction,
    plan.created.map((member) => ({
      ...convertToRow(member),
      startDate: member.startDate || today,
    })),
  );
  await refreshStaffScreens(
    transaction,
    plan.updated.map(({ id }) => id),
  );
}

export async function importStaff(
  { database, clock }: AppContext,
  actor: Actor,
  upload: Upload,
  { dryRun, campusLat, campusLng, ...answers }: StaffImportQuery,
): Promise<StaffImportReport> {
  const now = clock.now();
  const log = new IssueLog(answers);
  const rows = await readTableRows(upload, staffFormat, actor.language, log);
  const records = await parseStaffRecords(rows, actor.timeZone, now, log);

  return database.transaction(async (transaction) => {
    if (!dryRun) await lockOrganization(transaction);
    const units = await unitRepository.listUnitNames(transaction);
    const members = await staffRepository.listStoredStaff(transaction);
    const unitResolver = new UnitResolver(units, campusLat !== undefined, log);
    const plan = await planStaffImport(records, members, unitResolver, log);
    const report = buildReport(plan, unitResolver.newUnits, log);
    if (dryRun) return report;
    log.requireNoErrors();
    if (report.changes.length === 0) return report;

    await unitRepository.insertImportedUnits(
      transaction,
      unitResolver.newUnits.map((unit) => ({ ...unit, campusLat, campusLng })),
    );
    await writeStaff(transaction, plan, getLocalDate(now, actor.timeZone));
    await recordAuditEntries(transaction, actor, now, [
      ...plan.updated.map(describeUpdate),
      describeImport(upload.name, report),
    ]);
    return report;
  });
}
