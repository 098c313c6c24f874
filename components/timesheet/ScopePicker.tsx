import Building from 'lucide-react-native/icons/building';
import University from 'lucide-react-native/icons/university';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/domains/auth/account';

import { RowCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { UnitOptions } from '../unit/UnitPicker';

/** Calls `onChange` with undefined for the whole university. A head of one unit has no choice. */
export function ScopePicker({
  onChange,
}: {
  onChange: (unitId: string | undefined) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { role, headedUnitIds } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const isHrAdmin = role === 'hr_admin';
  if (!isHrAdmin && headedUnitIds.length < 2) return null;

  function selectScope(unitId: string | undefined): void {
    setIsOpen(false);
    onChange(unitId);
  }

  return (
    <>
      <IconButton icon={Building} label={t('pickers.chooseUnit')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet isFullHeight title={t('pickers.chooseUnit')} onClose={() => setIsOpen(false)}>
          {isHrAdmin && (
            <RowCard>
              <ListRow
                icon={University}
                tone="primary"
                title={t('timesheet.wholeUniversity')}
                onPress={() => selectScope(undefined)}
              />
            </RowCard>
          )}
          <UnitOptions
            unitIds={isHrAdmin ? undefined : headedUnitIds}
            onSelect={({ id }) => selectScope(id)}
          />
        </Sheet>
      )}
    </>
  );
}
