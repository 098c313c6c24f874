import { z } from 'zod';

import { defineNotificationKind, type NotificationKind } from './definition.ts';

export const timetableImportedKind = defineNotificationKind({
  name: 'timetable_imported',
  refType: 'semester',
  isMailed: false,
  parametersSchema: z.object({ semesterName: z.string() }),
  renderText: ({ semesterName }, { language }) =>
    ({
      en: { title: 'Your timetable was updated', body: `See your classes for ${semesterName}.` },
      vi: { title: 'Lịch giảng đã được cập nhật', body: `Xem các buổi dạy của ${semesterName}.` },
    })[language],
});

export const teachingNotificationKinds: NotificationKind[] = [timetableImportedKind];
