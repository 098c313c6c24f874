import type { AppContext } from '../../src/core/context.ts';
import { addDays, getWeekRange } from '../../src/core/dates.ts';
import { createHoliday } from '../../src/domains/calendar/service.ts';
import { createStaff, updateStaff } from '../../src/domains/staff/service.ts';
import { updateUnit } from '../../src/domains/unit/service.ts';
import { createActor, createPastContext, type Demo } from './demo.ts';

/** Adds an invited, an uninvited and a deactivated account, and with them the audit log. */
export async function seedAdministration(context: AppContext, demo: Demo): Promise<void> {
  const manager = await createActor(context, demo.staff.hr);
  const officer = await createActor(context, demo.staff.hr2);
  const monday = getWeekRange(demo.today).from;
  const hireFields = {
    unitId: demo.units.physics.id,
    title: 'Lecturer',
    degree: 'MSc',
    startDate: addDays(monday, 14),
  };

  const withdrawnHire = await createStaff(createPastContext(context, demo, -6, '09:12'), manager, {
    ...hireFields,
    staffCode: 'CB2001',
    fullName: 'Đinh Công Thành',
    email: 'thanh.dinh@example.edu',
  });
  await updateUnit(
    createPastContext(context, demo, -3, '10:40'),
    officer,
    demo.units.facilities.id,
    {
      radiusM: 350,
      lateThreshold: '07:00',
    },
  );
  await createHoliday(createPastContext(context, demo, -3, '14:05'), manager, {
    name: 'Staff retreat',
    date: addDays(monday, 87),
    endDate: addDays(monday, 88),
  });
  await updateStaff(createPastContext(context, demo, -1, '08:47'), manager, withdrawnHire.id, {
    active: false,
  });
  await createStaff(createPastContext(context, demo, -1, '09:20'), officer, {
    ...hireFields,
    staffCode: 'CB2002',
    fullName: 'Cao Thùy Dương',
    email: 'duong.cao@example.edu',
  });
  await createStaff(createPastContext(context, demo, -1, '09:26'), officer, {
    ...hireFields,
    staffCode: 'CB2003',
    fullName: 'Chu Văn Khoa',
    email: 'khoa.chu@example.edu',
    sendInvitation: true,
  });
}
