import { getButton } from './support/fixtures.ts';

export const STAFF_HEADER = 'Mã cán bộ,Họ và tên,Ngày sinh,Đơn vị,E-mail';
export const TIMETABLE_HEADER = 'Mã lớp,Tên học phần,Thứ,Thời gian,Tuần,Phòng,Mã GV';

/** Presses the button named `buttonName`, and picks a CSV file of `lines`. */
export async function chooseCsvFile(page, buttonName: string, name: string, lines: string[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}
