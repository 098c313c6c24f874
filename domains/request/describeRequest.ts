import type { TFunction } from 'i18next';

import type {
  ClassChangeRequest,
  ExplanationRequest,
  LeaveCancellationRequest,
  LeaveRequest,
  OvertimeRequest,
  StaffRequest,
} from '@/core/api/generated';
import { formatDuration } from '@/core/i18n/duration';
import { joinMetadata } from '@/core/i18n/format';
import type { Formatters } from '@/core/i18n/useFormatters';

import { isTimedCategory } from './leaveTypes';

interface RequestDescription {
  title: string;
  /** One line for a row or a card. */
  summary: string;
  /** The requester's own words. */
  note: string;
  /** The rows of the detail screen. */
  fields: { label: string; value: string; isMonospace?: boolean }[];
}

function describeLeave(
  t: TFunction,
  formatters: Formatters,
  request: LeaveRequest | LeaveCancellationRequest,
): RequestDescription {
  const { leaveTypeName: title, leaveCategory, workingDayCount: count } = request;
  const { from, to, halfDayPeriod, time, reason: note } = request.payload;
  const submissionYear = formatters.getLocalDate(request.createdAt).slice(0, 4);
  const needsYear = [from, to].some((date) => !date.startsWith(submissionYear));
  const formatDate = (date: string): string =>
    formatters.formatDate(date, needsYear ? 'withYear' : 'long');
  const dateFields =
    from === to
      ? [{ label: t('request.fields.date'), value: formatDate(from) }]
      : [
          { label: t('request.leave.from'), value: formatDate(from) },
          { label: t('request.leave.to'), value: formatDate(to) },
        ];
  const dates = needsYear
    ? dateFields.map(({ value }) => value).join(' – ')
    : formatters.formatDateRange(from, to);

  if (time !== null && isTimedCategory(leaveCategory)) {
    const timeField = {
      label: t(`request.leave.times.${leaveCategory}`),
      value: time,
      isMonospace: true,
    };
    return { title, note, summary: joinMetadata(dates, time), fields: [...dateFields, timeField] };
  }
  const dayPart = halfDayPeriod && t(`attendance.halfDayPeriods.${halfDayPeriod}`);
  const duration = joinMetadata(dayPart, t('request.leave.workingDayCount', { count }));
  return {
    title,
    note,
    summary: joinMetadata(dates, dayPart ?? t('request.leave.workingDayCount', { count })),
    fields: [...dateFields, { label: t('request.fields.duration'), value: duration }],
  };
}

function describeOvertime(
  t: TFunction,
  { formatDate }: Formatters,
  { payload, durationMinutes }: OvertimeRequest,
): RequestDescription {
  const times = `${payload.start}–${payload.end}`;
  return {
    title: t('request.kinds.overtime'),
    summary: joinMetadata(formatDate(payload.date), times),
    note: payload.description,
    fields: [
      { label: t('request.fields.date'), value: formatDate(payload.date, 'long') },
      { label: t('request.overtime.time'), value: times, isMonospace: true },
      { label: t('request.fields.duration'), value: formatDuration(durationMinutes) },
    ],
  };
}

function describeExplanation(
  t: TFunction,
  { formatDate }: Formatters,
  { payload }: ExplanationRequest,
): RequestDescription {
  const issue = t(`request.explanation.issues.${payload.issue}`);
  return {
    title: t('request.kinds.explanation'),
    summary: joinMetadata(formatDate(payload.date), issue),
    note: payload.reason,
    fields: [
      { label: t('request.fields.date'), value: formatDate(payload.date, 'long') },
      { label: t('request.explanation.issue'), value: issue },
    ],
  };
}

function describeClassChange(
  t: TFunction,
  { formatDate, getLocalDate }: Formatters,
  { payload, course, sectionCode, oldSlot }: ClassChangeRequest,
): RequestDescription {
  return {
    title: t(`teaching.change.types.${payload.type}`),
    summary: joinMetadata(course, formatDate(getLocalDate(oldSlot.startsAt), 'short')),
    note: payload.reason,
    fields: [
      { label: t('teaching.fields.course'), value: course },
      ...(sectionCode ? [{ label: t('teaching.fields.sectionCode'), value: sectionCode }] : []),
    ],
  };
}

export function describeRequest(
  t: TFunction,
  formatters: Formatters,
  request: StaffRequest,
): RequestDescription {
  switch (request.kind) {
    case 'leave':
      return describeLeave(t, formatters, request);
    case 'leave_cancellation':
      return {
        ...describeLeave(t, formatters, request),
        title: t('request.kinds.leave_cancellation'),
      };
    case 'class_change':
      return describeClassChange(t, formatters, request);
    case 'overtime':
      return describeOvertime(t, formatters, request);
    case 'explanation':
      return describeExplanation(t, formatters, request);
  }
}

/** The state of a leave's latest cancellation, or undefined when it has none. */
export function describeCancellationState(
  t: TFunction,
  { formatDate }: Formatters,
  { payload, cancellations: [cancellation] }: LeaveRequest,
): string | undefined {
  if (!cancellation) return undefined;
  const { status, from } = cancellation;
  if (status === 'pending') return t('request.cancellation.notes.pending');
  return from === payload.from
    ? t('request.cancellation.notes.whole')
    : t('request.cancellation.notes.partial', { dateText: formatDate(from, 'short') });
}
