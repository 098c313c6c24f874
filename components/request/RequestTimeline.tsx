import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffRequest } from '@/core/api/generated';

import { Timeline, type TimelineEntry } from '../ui/Timeline';
import { REQUEST_STATUS_APPEARANCES } from './requestAppearance';

const OUTCOME_KEYS = {
  pending: 'waiting',
  approved: 'decided',
  rejected: 'decided',
  withdrawn: 'withdrew',
} as const;

export function RequestTimeline({ request }: { request: StaffRequest }): ReactNode {
  const { t } = useTranslation();
  const { requester, status, onBehalfOf } = request;
  const person = status === 'withdrawn' ? requester : request.approver;
  const submission: TimelineEntry = {
    icon: Users,
    person: requester,
    title: requester.fullName,
    subtitle: t('request.timeline.submitted'),
    occurredAt: request.createdAt,
  };
  const outcome: TimelineEntry =
    request.waitingFor === 'nobody'
      ? {
          icon: UserX,
          title: t('request.timeline.nobody'),
          subtitle: t('request.timeline.nobodyHint'),
        }
      : {
          icon: Users,
          person,
          title: person?.fullName ?? t('request.timeline.hr'),
          subtitle: onBehalfOf
            ? t('approval.actingHead.onBehalfOf', { name: onBehalfOf.fullName })
            : t(`request.timeline.${OUTCOME_KEYS[status]}`),
          chip: {
            label: t(
              status === 'rejected' ? 'request.timeline.rejected' : `request.statuses.${status}`,
            ),
            tone: REQUEST_STATUS_APPEARANCES[status].tone,
          },
          occurredAt: request.decidedAt,
          comment: request.comment,
        };
  const awaitsSubstitute = request.waitingFor === 'substitute';
  if (request.kind !== 'class_change' || !(awaitsSubstitute || request.acceptedAt)) {
    return <Timeline entries={[submission, outcome]} />;
  }
  const acceptance: TimelineEntry = {
    icon: Users,
    person: request.newSlot.lecturer,
    title: request.newSlot.lecturer.fullName,
    subtitle: t('teaching.change.substituteRole'),
    chip: awaitsSubstitute
      ? outcome.chip
      : { label: t('teaching.change.accepted'), tone: 'success' },
    occurredAt: request.acceptedAt,
  };
  return <Timeline entries={[submission, acceptance, ...(awaitsSubstitute ? [] : [outcome])]} />;
}
