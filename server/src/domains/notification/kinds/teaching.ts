import { z } from 'zod';

import type { Language } from '../../../core/language.ts';
import { defineNotificationKind, formatDateTime, type NotificationKind } from './definition.ts';

/** Describes the first of `sessionCount` affected sessions. */
const sessionParametersSchema = z.object({
  course: z.string(),
  room: z.string(),
  startsAt: z.string(),
  sessionCount: z.int(),
});

export type SessionNotificationKind = NotificationKind<z.infer<typeof sessionParametersSchema>>;

function defineSessionKind(
  name: string,
  refType: NotificationKind['refType'],
  titles: Record<Language, string>,
): SessionNotificationKind {
  return defineNotificationKind({
    name,
    refType,
    isMailed: false,
    parametersSchema: sessionParametersSchema,
    renderText: ({ course, room, startsAt, sessionCount }, reader) => {
      const start = formatDateTime(startsAt, reader);
      const series = {
        en: `${sessionCount} classes from ${start}`,
        vi: `${sessionCount} buổi từ ${start}`,
      };
      const timing = sessionCount > 1 ? series[reader.language] : start;
      return {
        title: titles[reader.language],
        body: [course, timing, room].filter(Boolean).join(' · '),
      };
    },
  });
}

export const sessionAddedKind = defineSessionKind('session_added', 'teaching_session', {
  en: 'Added to your timetable',
  vi: 'Bạn có lịch dạy mới',
});

export const sessionChangedKind = defineSessionKind('session_changed', 'teaching_session', {
  en: 'Class changed',
  vi: 'Buổi dạy có thay đổi',
});

export const sessionCancelledKind = defineSessionKind('session_cancelled', 'teaching_session', {
  en: 'Class cancelled',
  vi: 'Buổi dạy đã bị hủy',
});

export const sessionRemovedKind = defineSessionKind('session_removed', 'semester', {
  en: 'Removed from your timetable',
  vi: 'Đã gỡ khỏi lịch dạy của bạn',
});

export const timetableImportedKind = defineNotificationKind({
  name: 'timetable_imported',
  refType: 'semester',
  isMailed: false,
  parametersSchema: z.object({ semesterName: z.string() }),
  renderText: ({ semesterName }, { language }) =>
    ({
      en: { title: 'Your timetable was updated', body: `See your classes for ${semesterName}.` },
      vi: { title: 'Lịch dạy đã được cập nhật', body: `Xem các buổi dạy của ${semesterName}.` },
    })[language],
});

export const teachingNotificationKinds: NotificationKind[] = [
  sessionAddedKind,
  sessionChangedKind,
  sessionCancelledKind,
  sessionRemovedKind,
  timetableImportedKind,
];
