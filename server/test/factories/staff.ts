import { eq } from 'drizzle-orm';

import testLogins from '../../../dev/test-logins.json' with { type: 'json' };
import type { Executor } from '../../src/database/client.ts';
import { credentials } from '../../src/database/schema/auth.ts';
import {
  type NewStaffRow,
  type NewUnitRow,
  staff,
  units,
} from '../../src/database/schema/staff.ts';
import { hashPassword } from '../../src/domains/auth/secrets.ts';

export const PASSWORD = testLogins.password;
export const CAMPUS = testLogins.campus;

const METRES_PER_DEGREE_LATITUDE = 111_195.08;
const passwordHashPromise = hashPassword(PASSWORD);
let sequenceNumber = 0;

export function getPositionAtDistance(distanceM: number) {
  return { lat: CAMPUS.lat + distanceM / METRES_PER_DEGREE_LATITUDE, lng: CAMPUS.lng };
}

export async function createUnit(database: Executor, values: Partial<NewUnitRow> = {}) {
  sequenceNumber += 1;
  const [unit] = await database
    .insert(units)
    .values({
      name: `Unit ${sequenceNumber}`,
      campusLat: CAMPUS.lat,
      campusLng: CAMPUS.lng,
      ...values,
    })
    .returning();
  return unit!;
}

/** Creates a lecturer with the test password, in a new unit unless `unitId` is given. */
export async function createStaff(database: Executor, values: Partial<NewStaffRow> = {}) {
  const unitId = values.unitId ?? (await createUnit(database)).id;
  sequenceNumber += 1;
  const [member] = await database
    .insert(staff)
    .values({
      staffCode: `S${sequenceNumber}`,
      fullName: `Staff ${sequenceNumber}`,
      email: `staff${sequenceNumber}@example.edu`,
      startDate: '2027-03-01',
      ...values,
      unitId,
    })
    .returning();
  await database
    .insert(credentials)
    .values({ staffId: member!.id, passwordHash: await passwordHashPromise });
  return member!;
}

export async function createUninvitedStaff(database: Executor, values: Partial<NewStaffRow> = {}) {
  const member = await createStaff(database, values);
  await database.delete(credentials).where(eq(credentials.staffId, member.id));
  return member;
}

export async function createUnitHead(database: Executor, values: Partial<NewStaffRow> = {}) {
  const head = await createStaff(database, { role: 'approver', ...values });
  await database.update(units).set({ headStaffId: head.id }).where(eq(units.id, head.unitId));
  return head;
}

export function createHrAdmin(database: Executor, values: Partial<NewStaffRow> = {}) {
  return createStaff(database, { role: 'hr_admin', ...values });
}

export async function updateStaffRow(database: Executor, id: string, values: Partial<NewStaffRow>) {
  await database.update(staff).set(values).where(eq(staff.id, id));
}

export async function updateUnitRow(database: Executor, id: string, values: Partial<NewUnitRow>) {
  await database.update(units).set(values).where(eq(units.id, id));
}
