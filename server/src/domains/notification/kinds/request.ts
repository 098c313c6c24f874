import { z } from 'zod';

import { type Language, languageSchema } from '../../../core/language.ts';
import { type RequestKind, requestKindEnum } from '../../../database/schema/request.ts';
import { actingHeadChangedKind } from './acting-head.ts';
import {
  classChangeNotificationKinds,
  classChangeSubjectSchema,
  formatClassChange,
} from './class-change.ts';
import {
  defineNotificationKind,
  formatDate,
  type NotificationKind,
  type Reader,
} from './definition.ts';
import { leaveBalanceAdjustedKind } from './leave-adjustment.ts';

const KIND_NAMES: Record<RequestKind, Record<Language, string>> = {
  leave: { en: 'Leave request', vi: 'Đơn xin nghỉ' },
  overtime: { en: 'Overtime request', vi: 'Đăng ký làm thêm giờ' },
  explanation: { en: 'Explanation', vi: 'Giải trình' },
  class_change: { en: 'Class change', vi: 'Đơn đổi lịch dạy' },
  leave_cancellation: { en: 'Leave cancellation', vi: 'Đơn hủy nghỉ' },
};
const DECISION_TEXTS = {
  approved: { en: 'approved', vi: 'đã được duyệt' },
  rejected: { en: 'rejected', vi: 'bị từ chối' },
};

const subjectSchema = z.object({
  kind: z.enum(requestKindEnum.enumValues),
  leaveTypeNames: z.record(languageSchema, z.string()).optional(),
  classChange: classChangeSubjectSchema.optional(),
  from: z.iso.date(),
  to: z.iso.date(),
});

/** What a notification says about a request. */
export type RequestSubject = z.infer<typeof subjectSchema>;

function formatSubject(
  { leaveTypeNames, classChange, from, to }: RequestSubject,
  reader: Reader,
): string {
  if (classChange) return formatClassChange(classChange, reader);
  const dates = [...new Set([from, to])].map((date) => formatDate(date, reader)).join(' – ');
  return leaveTypeNames ? `${leaveTypeNames[reader.language]} · ${dates}` : dates;
}

export const requestSubmittedKind = defineNotificationKind({
  name: 'request_submitted',
  refType: 'request',
  isMailed: true,
  parametersSchema: z.object({ subject: subjectSchema, requesterName: z.string() }),
  renderText: ({ subject, requesterName }, reader) => {
    const kindName = KIND_NAMES[subject.kind][reader.language];
    const summary = formatSubject(subject, reader);
    return {
      en: { title: `${kindName} from ${requesterName}`, body: `${summary} · Needs your decision` },
      vi: { title: `${kindName} của ${requesterName}`, body: `${summary} · Cần bạn duyệt` },
    }[reader.language];
  },
});

export const requestDecidedKind = defineNotificationKind({
  name: 'request_decided',
  refType: 'request',
  isMailed: true,
  parametersSchema: z.object({
    subject: subjectSchema,
    decision: z.enum(['approved', 'rejected']),
    approverName: z.string(),
    comment: z.string().nullable(),
  }),
  renderText: ({ subject, decision, approverName, comment }, reader) => {
    const { language } = reader;
    const attribution = comment ? `${approverName}: ${comment}` : approverName;
    return {
      title: `${KIND_NAMES[subject.kind][language]} ${DECISION_TEXTS[decision][language]}`,
      body: `${formatSubject(subject, reader)} · ${attribution}`,
    };
  },
});

export const requestNotificationKinds: NotificationKind[] = [
  requestSubmittedKind,
  requestDecidedKind,
  leaveBalanceAdjustedKind,
  actingHeadChangedKind,
  ...classChangeNotificationKinds,
];
