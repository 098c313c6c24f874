import type { ColumnHeaders, TableFormat } from '../spreadsheet/header.ts';
import type { TableRow } from '../spreadsheet/table.ts';

// prettier-ignore
const columns = {
  lecturerCode: {
    en: ['Lecturer code', 'Lecturer ID', 'Staff code', 'Staff ID', 'Teacher code', 'Instructor ID'],
    vi: ['Mã giảng viên', 'Mã GV', 'Mã cán bộ', 'Mã CB', 'Mã CBGD', 'MSCB'],
  },
  lecturerEmail: {
    en: ['Lecturer e-mail', 'Staff e-mail', 'Teacher e-mail', 'Instructor e-mail', 'E-mail'],
    vi: ['E-mail giảng viên', 'E-mail GV'],
  },
  lecturer: { en: ['Lecturer', 'Teacher', 'Instructor'], vi: ['Giảng viên', 'GV', 'CBGD'] },
  course: {
    en: ['Course name', 'Course title', 'Course', 'Subject', 'Module', 'Course code'],
    vi: ['Tên học phần', 'Tên HP', 'Tên môn học', 'Tên môn', 'Tên MH', 'Học phần', 'Môn học', 'Môn', 'Mã học phần', 'Mã HP', 'Mã môn học', 'Mã MH'],
  },
  section: {
    en: ['Section', 'Section code', 'Class code', 'Class', 'Group'],
    vi: ['Mã lớp học phần', 'Mã lớp HP', 'Mã LHP', 'Mã lớp', 'Lớp học phần', 'Lớp', 'Nhóm'],
  },
  room: { en: ['Room', 'Classroom', 'Location', 'Venue'], vi: ['Phòng', 'Phòng học', 'Giảng đường', 'Địa điểm'] },
  date: { en: ['Date', 'Session date', 'Class date'], vi: ['Ngày', 'Ngày học', 'Ngày dạy', 'Ngày giảng'] },
  weekday: { en: ['Weekday', 'Day of week', 'Day', 'Days'], vi: ['Thứ'] },
  weeks: { en: ['Weeks', 'Week', 'Teaching weeks'], vi: ['Tuần', 'Tuần học', 'Các tuần'] },
  firstDate: {
    en: ['Start date', 'From date', 'First date'],
    vi: ['Ngày bắt đầu', 'Ngày BĐ', 'NBĐ', 'Từ ngày'],
  },
  lastDate: {
    en: ['End date', 'To date', 'Last date'],
    vi: ['Ngày kết thúc', 'Ngày KT', 'NKT', 'Đến ngày'],
  },
  weekInterval: { en: ['Week interval', 'Interval weeks', 'Interval'], vi: ['Cách tuần'] },
  startTime: { en: ['Start time', 'Start', 'Starts at', 'From'], vi: ['Giờ bắt đầu', 'Giờ BĐ', 'Từ giờ', 'Bắt đầu'] },
  endTime: { en: ['End time', 'End', 'Ends at', 'To'], vi: ['Giờ kết thúc', 'Giờ KT', 'Đến giờ', 'Kết thúc'] },
  timeRange: { en: ['Time', 'Times'], vi: ['Thời gian', 'Giờ học', 'Giờ'] },
  periods: { en: ['Periods', 'Period'], vi: ['Tiết', 'Tiết học'] },
  firstPeriod: { en: ['First period', 'Start period'], vi: ['Tiết bắt đầu', 'Tiết BĐ', 'Từ tiết'] },
  lastPeriod: { en: ['Last period', 'End period'], vi: ['Tiết kết thúc', 'Tiết KT', 'Đến tiết'] },
  periodCount: { en: ['Period count', 'Number of periods'], vi: ['Số tiết'] },
} satisfies Record<string, ColumnHeaders>;

export type TimetableColumn = keyof typeof columns;
export type TimetableRow = TableRow<TimetableColumn>;

export const timetableFormat: TableFormat<TimetableColumn> = {
  columns,
  listMissingFields(hasColumn) {
    // Each requirement is a list of columns, any one of which meets it.
    const requirements: [TimetableColumn, ...TimetableColumn[]][] = [
      ['lecturerCode', 'lecturerEmail', 'lecturer'],
      ['course'],
      hasColumn('weeks') || hasColumn('firstDate') ? ['weekday', 'date'] : ['date', 'weekday'],
      ['weeks', 'firstDate', 'date'],
      ['lastDate', 'weeks', 'date'],
      ['startTime', 'timeRange', 'periods', 'firstPeriod'],
      hasColumn('firstPeriod')
        ? ['lastPeriod', 'periodCount', 'endTime', 'timeRange', 'periods']
        : ['endTime', 'timeRange', 'periods'],
    ];
    return requirements.filter((fields) => !fields.some(hasColumn)).map(([field]) => field);
  },
};
