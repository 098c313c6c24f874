import Building from 'lucide-react-native/icons/building';
import University from 'lucide-react-native/icons/university';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/domains/auth/account';

import { RowCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { UnitOptions } from './UnitPicker';

interface UnitSwitchButtonProps {
  label: string;
  selectedId: string | undefined;
  onSelect: (unitId: string) => void;
  /** Offers HR the whole university above the units. */
  onSelectUniversity?: () => void;
}

/** Shown to HR and to the head of several units. */
export function UnitSwitchButton({
  label,
  selectedId,
  onSelect,
  onSelectUniversity,
}: UnitSwitchButtonProps): ReactNode {
  const { t } = useTranslation();
  const { role, headedUnitIds } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const isHrAdmin = role === 'hr_admin';
  if (!isHrAdmin && headedUnitIds.length < 2) return null;

  function selectUnit({ id }: { id: string }): void {
    setIsOpen(false);
    onSelect(id);
  }

  function selectUniversity(): void {
    setIsOpen(false);
    onSelectUniversity?.();
  }

  return (
    <>
      <IconButton icon={Building} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet isFullHeight title={label} onClose={() => setIsOpen(false)}>
          {isHrAdmin && onSelectUniversity && (
            <RowCard>
              <ListRow
                icon={University}
                tone="primary"
                title={t('timesheet.wholeUniversity')}
                isSelected={selectedId === undefined}
                onPress={selectUniversity}
              />
            </RowCard>
          )}
          <UnitOptions
            unitIds={isHrAdmin ? undefined : headedUnitIds}
            selectedId={selectedId}
            onSelect={selectUnit}
          />
        </Sheet>
      )}
    </>
  );
}
