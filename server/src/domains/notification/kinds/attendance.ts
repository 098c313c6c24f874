import { z } from 'zod';

import { correctionStatuses } from '../../../database/schema/attendance.ts';
import { defineNotificationKind, formatDate, type NotificationKind } from './definition.ts';

const STATUS_NAMES = {
  present: { en: 'present', vi: 'có mặt' },
  late: { en: 'late', vi: 'đi muộn' },
  missing: { en: 'missing', vi: 'thiếu công' },
};

export const attendanceCorrectedKind = defineNotificationKind({
  name: 'attendance_corrected',
  refType: 'attendance',
  isMailed: true,
  parametersSchema: z.object({
    date: z.string(),
    status: z.enum(correctionStatuses).nullable(),
    authorName: z.string(),
    reason: z.string(),
  }),
  renderText: ({ date, status, authorName, reason }, reader) => {
    const dateText = formatDate(date, reader);
    const titles = status
      ? {
          en: `HR marked ${dateText} as ${STATUS_NAMES[status].en}`,
          vi: `Nhân sự ghi nhận ngày ${dateText} là ${STATUS_NAMES[status].vi}`,
        }
      : {
          en: `HR removed its correction of ${dateText}`,
          vi: `Nhân sự đã bỏ điều chỉnh ngày ${dateText}`,
        };
    return { title: titles[reader.language], body: `${authorName}: ${reason}` };
  },
});

export const attendanceNotificationKinds: NotificationKind[] = [attendanceCorrectedKind];
