import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassChangeRequest } from '@/core/api/generated';

import { SessionSlotChange } from '../teaching/SlotChange';
import { useSessionFormatters } from '../teaching/useSessionFormatters';
import { Text } from '../ui/Text';

export function ClassChangeContext({ request }: { request: ClassChangeRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatSlot } = useSessionFormatters();
  const { payload, oldSlot, newSlot, waitingFor, allowedActions } = request;
  return (
    <>
      {payload.type === 'substitute' && <Text variant="label">{formatSlot(oldSlot)}</Text>}
      <SessionSlotChange oldSlot={oldSlot} newSlot={newSlot} />
      {waitingFor === 'substitute' && allowedActions.includes('decide') && (
        <Text variant="eyebrow" color="secondaryText">
          {t('teaching.change.question')}
        </Text>
      )}
    </>
  );
}
