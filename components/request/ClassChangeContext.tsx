import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassChangeRequest } from '@/core/api/generated';

import { SessionSlotChange } from '../teaching/SlotChange';
import { useSessionFormatters } from '../teaching/useSessionFormatters';
import { Subtitle } from '../ui/Subtitle';
import { Text } from '../ui/Text';

export function ClassChangeContext({ request }: { request: ClassChangeRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatSlot } = useSessionFormatters();
  const { payload, oldSlot, newSlot, waitingFor, allowedActions } = request;
  return (
    <>
      {payload.type === 'substitute' && (
        <Subtitle variant="label" color="text" text={formatSlot(oldSlot)} />
      )}
      <SessionSlotChange oldSlot={oldSlot} newSlot={newSlot} />
      {waitingFor === 'substitute' && allowedActions.includes('decide') && (
        <Text variant="eyebrow" color="secondaryText">
          {t('teaching.change.question')}
        </Text>
      )}
    </>
  );
}
