import Building from 'lucide-react-native/icons/building';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { UnitName } from '@/core/api/generated';
import { matchesSearch } from '@/core/search';
import { useUnitNamesQuery } from '@/domains/staff/directoryQueries';
import { getCategoryTone } from '@/tokens';

import { type BoundFieldProps, Field } from '../ui/form/Field';
import { PickerButton } from '../ui/form/PickerButton';
import { ListRow } from '../ui/ListRow';
import { SearchableOptions } from '../ui/SearchableOptions';
import { useSearch } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

interface UnitOptionsProps {
  /** Limits the list to these units. */
  unitIds?: string[];
  selectedId: string | undefined;
  onSelect: (unit: UnitName) => void;
}

/** The searchable content of a sheet that picks a unit. */
export function UnitOptions({ unitIds, selectedId, onSelect }: UnitOptionsProps): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useUnitNamesQuery();
  const units = (query.data?.items ?? []).filter(
    ({ id, name }) => (!unitIds || unitIds.includes(id)) && matchesSearch(name, search.term),
  );
  return (
    <SearchableOptions searchLabel={t('pickers.searchUnits')} search={search} query={query}>
      {units.map((unit) => (
        <ListRow
          key={unit.id}
          icon={Building}
          tone={getCategoryTone(unit.name)}
          title={unit.name}
          isSelected={unit.id === selectedId}
          onPress={() => onSelect(unit)}
        />
      ))}
    </SearchableOptions>
  );
}

/** Holds a unit's id. The empty string means no unit. */
export function UnitField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: BoundFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const unit = useUnitNamesQuery().data?.items.find(({ id }) => id === field.value);

  function selectUnitId(unitId: string): void {
    setIsOpen(false);
    field.onChange(unitId);
  }

  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <PickerButton
        hasChevron
        label={labelProps.label}
        icon={Building}
        valueText={unit?.name}
        placeholder={t('pickers.chooseUnit')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={labelProps.isOptional ? () => selectUnitId('') : undefined}
      />
      {isOpen && (
        <Sheet isFullHeight title={labelProps.label} onClose={() => setIsOpen(false)}>
          <UnitOptions selectedId={unit?.id} onSelect={({ id }) => selectUnitId(id)} />
        </Sheet>
      )}
    </Field>
  );
}
