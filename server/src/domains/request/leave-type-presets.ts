import type { NewLeaveTypeRow } from '../../database/schema/request.ts';

export const ANNUAL_LEAVE_CODE = 'annual';

export const LEAVE_TYPE_PRESETS: NewLeaveTypeRow[] = [
  {
    code: ANNUAL_LEAVE_CODE,
    names: { en: 'Annual leave', vi: 'Phép năm' },
    annualAllowanceDays: 12,
  },
  { code: 'sick', names: { en: 'Sick leave', vi: 'Nghỉ ốm' } },
  { code: 'personal', names: { en: 'Personal leave', vi: 'Nghỉ việc riêng' } },
  { code: 'parental', names: { en: 'Maternity or paternity', vi: 'Nghỉ thai sản' } },
  { code: 'study', names: { en: 'Study leave', vi: 'Nghỉ đi học' } },
  { code: 'unpaid', names: { en: 'Unpaid leave', vi: 'Nghỉ không lương' } },
  { code: 'arrive_late', category: 'arrive_late', names: { en: 'Arrive late', vi: 'Xin đi muộn' } },
  { code: 'leave_early', category: 'leave_early', names: { en: 'Leave early', vi: 'Xin về sớm' } },
  {
    code: 'official_business',
    category: 'official_business',
    names: { en: 'Official business', vi: 'Đi công tác' },
  },
];
