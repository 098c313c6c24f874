import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { splitIntoBatches } from '../../database/queries.ts';
import { staff, type StaffRow, units } from '../../database/schema/staff.ts';

const identityColumns = {
  id: staff.id,
  staffCode: staff.staffCode,
  fullName: staff.fullName,
  email: staff.email,
};

const importedColumns = {
  ...identityColumns,
  unitId: staff.unitId,
  title: staff.title,
  degree: staff.degree,
  phone: staff.phone,
  dateOfBirth: staff.dateOfBirth,
  address: staff.address,
};

export type StaffIdentity = Pick<StaffRow, keyof typeof identityColumns | 'active'>;
export type ImportedStaff = Pick<StaffRow, keyof typeof importedColumns>;
/** `unit` is the unit's name. */
export type StoredStaff = ImportedStaff & { unit: string };

export function listStaffIdentities(executor: Executor): Promise<StaffIdentity[]> {
  return executor.select({ ...identityColumns, active: staff.active }).from(staff);
}

export function listStoredStaff(executor: Executor): Promise<StoredStaff[]> {
  return executor
    .select({ ...importedColumns, unit: units.name })
    .from(staff)
    .innerJoin(units, eq(units.id, staff.unitId));
}

// A batch is one JSON parameter: Drizzle would block the event loop to build a parameter per value.

export async function insertImportedStaff(
  executor: Executor,
  rows: (ImportedStaff & Pick<StaffRow, 'startDate'>)[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await executor.execute(sql`
      insert into ${staff} (id, staff_code, full_name, email, unit_id, title, degree, phone,
        date_of_birth, address, start_date)
      select * from json_to_recordset(${JSON.stringify(batch)}) as imported (
        id uuid, "staffCode" text, "fullName" text, email text, "unitId" uuid, title text,
        degree text, phone text, "dateOfBirth" date, address text, "startDate" date)`);
  }
}

export async function updateImportedStaff(
  executor: Executor,
  rows: ImportedStaff[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await executor.execute(sql`
      update ${staff} set staff_code = imported."staffCode", full_name = imported."fullName",
        email = imported.email, unit_id = imported."unitId", title = imported.title,
        degree = imported.degree, phone = imported.phone, date_of_birth = imported."dateOfBirth",
        address = imported.address,
        invitation_expires_at = case when ${staff.email} = imported.email then invitation_expires_at end
      from json_to_recordset(${JSON.stringify(batch)}) as imported (
        id uuid, "staffCode" text, "fullName" text, email text, "unitId" uuid, title text,
        degree text, phone text, "dateOfBirth" date, address text)
      where ${staff.id} = imported.id`);
  }
}
