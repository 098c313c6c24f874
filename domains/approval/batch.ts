import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';

import * as api from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import type { Formatters } from '@/core/i18n/useFormatters';

import { describePosition, getSubject } from '../process/descriptions';
import { describeProjection, describeRequest } from '../request/describeRequest';

/** The API's limit for one call. */
export const MAX_BATCH_SIZE = 50;

export interface BatchResult extends api.ApprovalResult {
  item: api.PendingApproval;
}

interface ItemDescription {
  person: api.Person;
  title: string;
  summary: string;
  /** What the full card would warn of; empty when there is nothing. */
  warning: string;
}

function describeLeaveWarning(t: TFunction, request: api.LeaveRequest): string {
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
  item: api.PendingApproval,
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

/** Each result keeps its item, because a decided item leaves the queue. */
export function useApproveItems(): UseMutationResult<BatchResult[], Error, api.PendingApproval[]> {
  return useMutation({
    mutationFn: async (items) => {
      const { data } = await api.approveItems({
        body: { items: items.map(({ type, id }) => ({ type, id })) },
      });
      return data.items.flatMap((result) =>
        items.filter(({ id }) => id === result.id).map((item) => ({ ...result, item })),
      );
    },
  });
}
