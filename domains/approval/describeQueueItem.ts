import type { TFunction } from 'i18next';

import type { LeaveRequest, PendingApproval, Person } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import type { Formatters } from '@/core/i18n/useFormatters';

import { describePosition, getSubject } from '../process/descriptions';
import { describeProjection } from '../request/describeBalance';
import { describeRequest } from '../request/describeRequest';

interface ItemDescription {
  person: Person;
  title: string;
  summary: string;
  /** What the full card would warn of; empty when there is nothing. */
  warning: string;
}

function describeLeaveWarning(t: TFunction, request: LeaveRequest): string {
  const exceededBalance = request.balances.find(({ exceededDays }) => exceededDays > 0);
  const count = new Set(request.colleagueAbsences?.map(({ person }) => person.id)).size;
  return joinMetadata(
    exceededBalance && describeProjection(t, exceededBalance),
    request.coveredSessionCount > 0 &&
      t('teaching.change.covered.count', { count: request.coveredSessionCount }),
    count > 0 && t('approval.batch.absenceCount', { count }),
  );
}

export function describeQueueItem(
  t: TFunction,
  formatters: Formatters,
  item: PendingApproval,
): ItemDescription {
  if (item.type === 'process_step') {
    const { process } = item.step;
    const summary = joinMetadata(getSubject(process), describePosition(process));
    return { person: process.starter, title: process.name, summary, warning: '' };
  }
  const { request } = item;
  const { title, summary } = describeRequest(t, formatters, request);
  const warning = request.kind === 'leave' ? describeLeaveWarning(t, request) : '';
  return { person: request.requester, title, summary, warning };
}
