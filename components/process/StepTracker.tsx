import Ban from 'lucide-react-native/icons/ban';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProcessInstance } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { describeActor, describeAssignee } from '@/domains/process/descriptions';

import { Timeline, type TimelineEntry } from '../ui/Timeline';
import { ASSIGNEE_ICONS, STATUS_TONES } from './processAppearance';

export function StepTracker({ process }: { process: ProcessInstance }): ReactNode {
  const { t } = useTranslation();
  const entries: TimelineEntry[] = [
    {
      title: t('process.detail.started'),
      subtitle: joinMetadata(process.starter.fullName, process.starterUnitName),
      person: process.starter,
      icon: Send,
      occurredAt: process.createdAt,
    },
  ];
  if (process.status === 'cancelled') {
    const title = t('process.statuses.cancelled');
    entries.push({ title, icon: Ban, occurredAt: process.finishedAt });
  }
  for (const { name, state, actor, onBehalfOf, assignee, actedAt, comment } of process.steps) {
    entries.push({
      title: name,
      subtitle: actor ? describeActor(actor, onBehalfOf) : describeAssignee(assignee),
      person: state === 'active' ? assignee.person : actor,
      icon: ASSIGNEE_ICONS[assignee.kind],
      chip: { label: t(`process.stepStates.${state}`), tone: STATUS_TONES[state] },
      occurredAt: actedAt,
      comment,
    });
  }
  return <Timeline entries={entries} />;
}
