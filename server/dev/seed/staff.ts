import { eq } from 'drizzle-orm';

import testLogins from '../../../dev/test-logins.json' with { type: 'json' };
import { addDays } from '../../src/core/dates.ts';
import type { Executor } from '../../src/database/client.ts';
import { getSingleRow } from '../../src/database/queries.ts';
import { credentials } from '../../src/database/schema/auth.ts';
import {
  type Role,
  staff,
  type StaffRow,
  type UnitRow,
  units,
} from '../../src/database/schema/staff.ts';
import { hashPassword } from '../../src/domains/auth/secrets.ts';

const { accounts, campus, password } = testLogins;

const UNIT_NAMES = {
  mathematics: 'Faculty of Mathematics',
  physics: 'Faculty of Physics',
  languages: 'Centre for Languages',
  hr: 'Human Resources',
  academicAffairs: 'Academic Affairs',
  finance: 'Finance',
  research: 'Research Office',
  facilities: 'Facilities',
  rectorate: 'Rectorate',
};

type UnitKey = keyof typeof UNIT_NAMES;
type StaffSeed = [
  fullName: string,
  email: string,
  unit: UnitKey,
  role: Role,
  title: string,
  degree: string,
];

// prettier-ignore
const STAFF_SEEDS = {
  lecturer: ['Trần Thị Ánh', accounts.lecturer.email, 'mathematics', 'lecturer', 'Lecturer', 'PhD'],
  head: ['Nguyễn Văn Đức', accounts.head.email, 'mathematics', 'approver', 'Dean', 'PhD'],
  hr: ['Phạm Thu Hà', accounts.hr.email, 'hr', 'hr_admin', 'HR manager', 'MBA'],
  hr2: ['Vũ Quang Huy', accounts.hr2.email, 'hr', 'hr_admin', 'HR officer', 'BA'],
  new: ['Đỗ Minh Châu', accounts.new.email, 'languages', 'lecturer', 'Lecturer', 'MA'],
  colleague1: ['Lê Hoàng Yến', 'yen.le@example.edu', 'mathematics', 'lecturer', 'Senior lecturer', 'PhD'],
  colleague2: ['Bùi Anh Tuấn', 'tuan.bui@example.edu', 'mathematics', 'lecturer', 'Lecturer', 'MSc'],
  colleague3: ['Tôn Nữ Hoàng Phương Thảo', 'thao.ton@example.edu', 'mathematics', 'lecturer', 'Teaching assistant', 'MSc'],
  colleague4: ['Hoàng Gia Bảo', 'bao.hoang@example.edu', 'mathematics', 'lecturer', 'Associate professor', 'PhD'],
  physicsHead: ['Đặng Quốc Việt', 'viet.dang@example.edu', 'physics', 'approver', 'Dean', 'PhD'],
  physicsLecturer: ['Ngô Thanh Mai', 'mai.ngo@example.edu', 'physics', 'lecturer', 'Lecturer', 'PhD'],
  languagesHead: ['Dương Khánh Linh', 'linh.duong@example.edu', 'languages', 'approver', 'Director', 'PhD'],
  academicAffairsHead: ['Lý Thành Nam', 'nam.ly@example.edu', 'academicAffairs', 'approver', 'Registrar', 'PhD'],
  financeHead: ['Trịnh Bích Ngọc', 'ngoc.trinh@example.edu', 'finance', 'approver', 'Chief accountant', 'MSc'],
  researchHead: ['Phan Hữu Phúc', 'phuc.phan@example.edu', 'research', 'approver', 'Director', 'PhD'],
  facilitiesHead: ['Mai Xuân Sơn', 'son.mai@example.edu', 'facilities', 'approver', 'Manager', 'BEng'],
  rector: ['Võ Thị Kim Oanh', 'oanh.vo@example.edu', 'rectorate', 'approver', 'Rector', 'PhD'],
  timetable: ['Hồ Minh Khôi', accounts.timetable.email, 'physics', 'lecturer', 'Lecturer', 'PhD'],
} satisfies Record<string, StaffSeed>;

export interface DemoOrganization {
  units: Record<UnitKey, UnitRow>;
  staff: Record<keyof typeof STAFF_SEEDS, StaffRow>;
}

async function insertKeyedRows<Key extends string, Seed, Row>(
  seeds: Record<Key, Seed>,
  insertRow: (seed: Seed, index: number) => Promise<Row[]>,
): Promise<Record<Key, Row>> {
  const rows: Record<string, Row> = {};
  for (const [index, [key, seed]] of Object.entries<Seed>(seeds).entries()) {
    rows[key] = getSingleRow(await insertRow(seed, index));
  }
  return rows;
}

/** Every demo account has the test password. Each approver heads their own unit. */
export async function seedStaff(executor: Executor, today: string): Promise<DemoOrganization> {
  const unitRows = await insertKeyedRows(UNIT_NAMES, (name) =>
    executor
      .insert(units)
      .values({ name, campusLat: campus.lat, campusLng: campus.lng, workdayEndTime: '16:30' })
      .returning(),
  );
  const staffRows = await insertKeyedRows(
    STAFF_SEEDS,
    ([fullName, email, unitKey, role, title, degree]: StaffSeed, index) =>
      executor
        .insert(staff)
        .values({
          fullName,
          email,
          role,
          title,
          degree,
          unitId: unitRows[unitKey].id,
          staffCode: `CB${1001 + index}`,
          phone: `09000001${10 + index}`,
          dateOfBirth: addDays('1988-04-12', -397 * index),
          startDate: email === accounts.new.email ? today : addDays(today, -900 - 131 * index),
        })
        .returning(),
  );

  const passwordHash = await hashPassword(password);
  for (const { id, role, unitId } of Object.values(staffRows)) {
    await executor.insert(credentials).values({ staffId: id, passwordHash });
    if (role === 'approver') {
      await executor.update(units).set({ headStaffId: id }).where(eq(units.id, unitId));
    }
  }
  return { units: unitRows, staff: staffRows };
}
