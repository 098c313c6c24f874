import { chooseFile } from './support/forms.ts';

export const STAFF_HEADER = 'Mã cán bộ,Họ và tên,Ngày sinh,Đơn vị,E-mail';
export const TIMETABLE_HEADER = 'Mã lớp,Tên học phần,Thứ,Thời gian,Tuần,Phòng,Mã GV';

export function chooseCsvFile(page, buttonName: string, name: string, lines: string[]) {
  const buffer = Buffer.from(lines.join('\n'));
  return chooseFile(page, buttonName, { name, mimeType: 'text/csv', buffer });
}
