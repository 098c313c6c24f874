import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeachingSessionDetail } from '@/core/api/generated';
import { useOverrideHeld } from '@/domains/teaching/queries';

import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { useToast } from '../ui/Toast';

export function HeldSwitch({
  session: { id, status, held, heldOverride },
}: {
  session: TeachingSessionDetail;
}): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutate, isPending } = useOverrideHeld(id);
  const overrideHeld = (value: boolean | null): void => mutate(value, { onError: toast.showError });
  const hasReason = status !== 'scheduled' && status !== 'cancelled';

  return (
    <RowCard>
      <SwitchRow
        title={t('teaching.session.held')}
        subtitle={hasReason ? t(`teaching.session.heldReasons.${status}`) : undefined}
        value={held}
        isDisabled={isPending}
        onChange={overrideHeld}
      />
      {heldOverride !== null && (
        <ListRow
          icon={RotateCcw}
          title={t('teaching.session.resetHeld')}
          subtitle={t('teaching.session.resetHeldHint')}
          trailing={false}
          onPress={() => overrideHeld(null)}
        />
      )}
    </RowCard>
  );
}
