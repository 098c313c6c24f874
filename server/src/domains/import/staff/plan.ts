import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { StoredStaff } from '../../staff/import-repository.ts';
import { forEachYielding } from '../collections.ts';
import { CellError, createIssue, type IssueLog } from '../issue-log.ts';
import { type StaffChange, staffFieldSchema } from '../schemas.ts';
import { foldCode } from '../spreadsheet/text.ts';
import { StaffIndex } from '../staff-index.ts';
import type { StaffRecord, StaffValues } from './records.ts';
import type { UnitResolver } from './unit-resolver.ts';

export interface PlannedStaff extends Pick<StaffRecord, 'values' | 'startDate'> {
  id: string;
  unitId: string;
  fields: StaffChange['fields'];
}

export interface StaffPlan {
  created: PlannedStaff[];
  updated: PlannedStaff[];
  unchangedCount: number;
}

function findMember(
  { row, values }: StaffRecord,
  index: StaffIndex<StoredStaff>,
): StoredStaff | undefined {
  const codeHolder = index.findByCode(values.staffCode);
  const emailHolder = index.findByEmail(values.email);
  if (codeHolder && emailHolder && codeHolder !== emailHolder) {
    throw new CellError('email_taken', row.getCell('email'));
  }
  return codeHolder ?? emailHolder ?? index.findByUnpaddedCode(values.staffCode);
}

/** Returns false for an exact repetition of an earlier record, and throws for a conflicting one. */
function registerRecord(
  record: StaffRecord,
  member: StoredStaff | undefined,
  recordsByKey: Map<string, StaffRecord>,
  log: IssueLog,
): boolean {
  const keys: [field: 'staffCode' | 'email', key: string][] = [
    ['staffCode', `code ${record.values.staffCode.toLowerCase()}`],
    ['email', `email ${record.values.email}`],
  ];
  if (member) keys.push(['staffCode', `id ${member.id}`]);
  for (const [field, key] of keys) {
    const earlierRecord = recordsByKey.get(key);
    if (!earlierRecord) continue;
    const cell = record.row.getCell(field);
    const details = { otherRow: earlierRecord.row.getCell(field).row };
    if (!isDeepStrictEqual(earlierRecord.values, record.values)) {
      throw new CellError('duplicate_staff', cell, details);
    }
    log.skippedRows.addIssue(createIssue('duplicate_row', cell, details));
    return false;
  }
  for (const [, key] of keys) recordsByKey.set(key, record);
  return true;
}

/** A blank cell keeps the stored value, and so does a code or phone that lost its leading zeros. */
function mergeValues(
  fileValues: StaffValues,
  member: StoredStaff | undefined,
): Pick<PlannedStaff, 'values' | 'fields'> {
  const values = { ...fileValues };
  const fields: PlannedStaff['fields'] = [];
  for (const field of staffFieldSchema.options) {
    const oldValue = member?.[field] ?? '';
    const newValue = fileValues[field];
    const isEquivalent =
      field === 'staffCode' || field === 'phone'
        ? foldCode(newValue) === foldCode(oldValue) && newValue.length <= oldValue.length
        : newValue === oldValue;
    if (newValue === '' || isEquivalent) values[field] = oldValue;
    else fields.push({ field, oldValue, newValue });
  }
  return { values, fields };
}

export async function planStaffImport(
  records: StaffRecord[],
  members: StoredStaff[],
  unitResolver: UnitResolver,
  log: IssueLog,
): Promise<StaffPlan> {
  const index = new StaffIndex(members);
  const recordsByKey = new Map<string, StaffRecord>();
  const plan: StaffPlan = { created: [], updated: [], unchangedCount: 0 };

  function planRecord(record: StaffRecord): void {
    const member = findMember(record, index);
    if (!registerRecord(record, member, recordsByKey, log)) return;
    const unit = unitResolver.resolveUnit(record.row.getCell('unit'), member?.unitId);
    const plannedStaff = {
      id: member?.id ?? randomUUID(),
      unitId: unit.id,
      startDate: record.startDate,
      ...mergeValues({ ...record.values, unit: unit.name }, member),
    };
    if (plannedStaff.fields.length === 0) plan.unchangedCount += 1;
    else plan[member ? 'updated' : 'created'].push(plannedStaff);
  }

  await forEachYielding(records, (record) => log.catchCellError(() => planRecord(record)));
  return plan;
}
