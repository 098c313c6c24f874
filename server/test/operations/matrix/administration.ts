import { buildTemplateInput } from '../../factories/process.ts';
import { CAMPUS } from '../../factories/staff.ts';
import { buildCsv } from '../../import/files.ts';
import { ACTIVE_STAFF, allowRoles, HR, MARCH } from './entry.ts';

const OFFICES = ['academicAffairs', 'research', 'facilities', 'rectorate', 'finance'];

export function buildAdministrationEntries(ids) {
  const campus = { campusLat: CAMPUS.lat, campusLng: CAMPUS.lng };
  const member = { staffCode: 'N1', fullName: 'Đỗ Thị Mai', email: 'mai@example.edu' };
  const officeUnitIds = Object.fromEntries(OFFICES.map((office) => [office, ids.unit]));
  const staffList = buildCsv([
    ['Staff code', 'Full name', 'E-mail', 'Unit'],
    [...Object.values(member), 'Physics'],
  ]);
  return {
    getAdminSummary: allowRoles(HR),
    listAuditEntries: allowRoles(HR),
    getUniversity: allowRoles(ACTIVE_STAFF),
    updateUniversity: allowRoles(
      HR,
      {},
      { periods: [{ number: 1, start: '07:00', end: '07:50' }] },
    ),
    listTimeZones: allowRoles(HR),
    listHolidays: allowRoles(ACTIVE_STAFF, MARCH),
    createHoliday: allowRoles(HR, {}, { name: 'Tết', date: '2028-01-25', endDate: '2028-01-28' }),
    updateHoliday: allowRoles(HR, { id: ids.holiday }, { name: 'Reunification Day' }),
    deleteHoliday: allowRoles(HR, { id: ids.holiday }),

    listStaff: allowRoles(HR),
    getAccountCounts: allowRoles(HR),
    createStaff: allowRoles(HR, {}, { ...member, unitId: ids.unit }),
    getStaff: allowRoles(HR, { id: ids.owner }),
    updateStaff: allowRoles(HR, { id: ids.owner }, { role: 'hr_admin' }),
    getHandover: allowRoles(HR, { id: ids.owner }),
    sendInvitations: allowRoles(HR, {}, { scope: 'unit', unitId: ids.unit }),
    importStaff: { ...allowRoles(HR, campus), file: staffList },
    downloadImportTemplate: allowRoles(HR, { kind: 'staff' }),

    listUnits: allowRoles(HR),
    createUnit: allowRoles(HR, {}, { name: 'Physics', ...campus }),
    getUnit: allowRoles(HR, { id: ids.unit }),
    updateUnit: allowRoles(HR, { id: ids.unit }, { radiusM: 300 }),
    listCampuses: allowRoles(HR),
    createCampus: allowRoles(HR, {}, { name: 'South', ...CAMPUS, radiusM: 200 }),
    updateCampus: allowRoles(HR, { id: ids.campus }, { radiusM: 300 }),
    deleteCampus: allowRoles(HR, { id: ids.campus }),

    listLeaveTypes: allowRoles(ACTIVE_STAFF),
    createLeaveType: allowRoles(HR, {}, { code: 'sabbatical', name: 'Sabbatical' }),
    updateLeaveType: allowRoles(HR, { id: ids.leaveType }, { requiresAttachment: true }),

    listProcessTemplates: [allowRoles(ACTIVE_STAFF), allowRoles(HR, { includeArchived: true })],
    getProcessTemplate: allowRoles(ACTIVE_STAFF, { id: ids.template }),
    createProcessTemplate: allowRoles(HR, {}, buildTemplateInput({ name: 'Conference' })),
    updateProcessTemplate: allowRoles(HR, { id: ids.template }, buildTemplateInput()),
    listStarterTemplates: allowRoles(HR),
    addStarterTemplates: allowRoles(HR, {}, { language: 'en', officeUnitIds }),
  };
}
