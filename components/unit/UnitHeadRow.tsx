import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Person, Unit } from '@/core/api/generated';
import { useUpdateUnit } from '@/domains/unit/queries';

import { StaffOptions } from '../staff/StaffPicker';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { Sheet } from '../ui/Sheet';
import { useToast } from '../ui/Toast';

/** Shows the head, and appoints another from a sheet. */
export function UnitHeadRow({ unit }: { unit: Unit }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [scope, setScope] = useState(unit.activeStaffCount > 0 ? 'unit' : 'university');
  const { mutate: updateUnit, isPending } = useUpdateUnit(unit.id);
  const { head } = unit;

  function appointHead({ id, fullName }: Person): void {
    setIsSheetOpen(false);
    updateUnit(
      { headStaffId: id },
      {
        onSuccess: () => toast.showSuccess(t('unit.head.appointed', { fullName })),
        onError: toast.showError,
      },
    );
  }

  return (
    <>
      <ListRow
        icon={UserPlus}
        tone="warning"
        leading={head && <Avatar person={head} />}
        title={head?.fullName ?? t('unit.filters.noHead')}
        subtitle={t(head ? 'unit.fields.head' : 'unit.head.missingHint')}
        trailing={
          <IconButton
            variant={head ? 'outlined' : 'primary'}
            icon={head ? ArrowRightLeft : Plus}
            label={t(head ? 'unit.head.change' : 'unit.head.appoint')}
            isDisabled={isPending}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <Sheet isFullHeight title={t('unit.head.appoint')} onClose={() => setIsSheetOpen(false)}>
          <SegmentedTabs
            tabs={[
              { value: 'unit', label: t('unit.head.thisUnit') },
              { value: 'university', label: t('unit.head.everyone') },
            ]}
            value={scope}
            onChange={setScope}
          />
          <StaffOptions
            unitId={scope === 'unit' ? unit.id : undefined}
            selectedId={unit.head?.id}
            onSelect={appointHead}
          />
        </Sheet>
      )}
    </>
  );
}
