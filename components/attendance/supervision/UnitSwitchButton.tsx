import Building from 'lucide-react-native/icons/building';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/domains/auth/account';

import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { UnitOptions } from '../../unit/UnitPicker';

/** Shown to HR and to the head of several units. */
export function UnitSwitchButton({ onSelect }: { onSelect: (unitId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { role, headedUnitIds } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const unitIds = role === 'hr_admin' ? undefined : headedUnitIds;
  if (unitIds && unitIds.length < 2) return null;
  const label = t('attendance.unitToday.changeUnit');

  function selectUnit({ id }: { id: string }): void {
    setIsOpen(false);
    onSelect(id);
  }

  return (
    <>
      <IconButton icon={Building} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet isFullHeight title={label} onClose={() => setIsOpen(false)}>
          <UnitOptions unitIds={unitIds} onSelect={selectUnit} />
        </Sheet>
      )}
    </>
  );
}
