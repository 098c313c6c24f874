import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/domains/auth/account';

import { StaffOptions } from '../staff/StaffPicker';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { UnitChoice, useUnitChoice } from './UnitChoice';

interface AssigneeFilterSheetProps {
  selectedId: string | undefined;
  onSelect: (assigneeId: string, assigneeName: string) => void;
  onClose: () => void;
}

export function AssigneeFilterSheet({
  selectedId,
  onSelect,
  onClose,
}: AssigneeFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const unitChoice = useUnitChoice([account.unitId, ...account.headedUnitIds]);
  const unit = unitChoice.units.find(({ id }) => id === unitChoice.unitId);
  return (
    <Sheet isFullHeight title={t('task.fields.assignee')} onClose={onClose}>
      <UnitChoice {...unitChoice} />
      {unit && (
        <RowCard>
          <ListRow
            icon={Building}
            tone="work"
            title={unit.name}
            subtitle={t('task.detail.sharedStatus')}
            isSelected={unit.id === selectedId}
            onPress={() => onSelect(unit.id, unit.name)}
          />
        </RowCard>
      )}
      <StaffOptions
        unitId={unitChoice.unitId}
        selectedId={selectedId}
        onSelect={({ id, fullName }) => onSelect(id, fullName)}
      />
    </Sheet>
  );
}
