import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DecidedStep } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';

import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { STATUS_TONES } from './processAppearance';

export function DecidedStepRow({ step }: { step: DecidedStep }): ReactNode {
  const { t } = useTranslation();
  const { starter, decision } = step;
  return (
    <ListRow
      leading={<Avatar person={starter} />}
      title={starter.fullName}
      subtitle={joinMetadata(step.processName, step.name)}
      status={{ label: t(`process.stepStates.${decision}`), tone: STATUS_TONES[decision] }}
      onPress={() => router.push(`/processes/${step.instanceId}`)}
    />
  );
}
