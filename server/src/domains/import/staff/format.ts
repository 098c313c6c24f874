import type { ColumnHeaders, TableFormat } from '../spreadsheet/header.ts';

// prettier-ignore
const columns = {
  staffCode: {
    en: ['Staff code', 'Staff ID', 'Staff number', 'Employee code', 'Employee ID', 'Employee number', 'Lecturer code', 'Code'],
    vi: ['Mã cán bộ', 'Mã CB', 'Mã số cán bộ', 'MSCB', 'Mã giảng viên', 'Mã GV', 'Mã nhân viên', 'Mã NV', 'Mã viên chức', 'Mã số'],
  },
  fullName: {
    en: ['Full name', 'Staff name', 'Employee name', 'Lecturer name', 'Name'],
    vi: ['Họ và tên', 'Họ tên', 'Họ tên cán bộ', 'Tên cán bộ', 'Tên giảng viên', 'Tên nhân viên'],
  },
  // A name in two columns, in the order in which each language writes it.
  leadingName: { en: ['First name', 'Given name'], vi: ['Họ và tên đệm', 'Họ đệm', 'Họ lót', 'Họ'] },
  trailingName: { en: ['Last name', 'Family name', 'Surname'], vi: ['Tên'] },
  email: {
    en: ['E-mail', 'E-mail address', 'University e-mail', 'Work e-mail'],
    vi: ['E-mail', 'Địa chỉ e-mail', 'Thư điện tử'],
  },
  unit: {
    en: ['Unit', 'Unit name', 'Department', 'Faculty'],
    vi: ['Đơn vị', 'Tên đơn vị', 'Đơn vị công tác', 'Khoa/Phòng', 'Phòng ban', 'Khoa', 'Bộ môn'],
  },
  title: { en: ['Title', 'Job title', 'Position'], vi: ['Chức danh', 'Chức danh nghề nghiệp', 'Chức vụ'] },
  degree: { en: ['Degree', 'Qualification'], vi: ['Học vị', 'Trình độ'] },
  phone: {
    en: ['Phone', 'Phone number', 'Mobile', 'Telephone'],
    vi: ['Điện thoại', 'Số điện thoại', 'SĐT', 'Di động', 'ĐT'],
  },
  dateOfBirth: { en: ['Date of birth', 'Birth date', 'Birthday', 'DOB'], vi: ['Ngày sinh', 'Ngày tháng năm sinh'] },
  address: { en: ['Address', 'Home address'], vi: ['Địa chỉ', 'Địa chỉ liên hệ', 'Nơi ở'] },
  startDate: { en: ['Start date'], vi: ['Ngày bắt đầu'] },
} satisfies Record<string, ColumnHeaders>;

export type StaffColumn = keyof typeof columns;

export const staffFormat: TableFormat<StaffColumn> = {
  columns,
  listMissingFields(hasColumn) {
    const nameField =
      hasColumn('leadingName') && !hasColumn('fullName') ? 'trailingName' : 'fullName';
    const requiredFields: StaffColumn[] = ['staffCode', nameField, 'email', 'unit'];
    return requiredFields.filter((field) => !hasColumn(field));
  },
};
