import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Colleague, Person } from '@/core/api/generated';
import { listPageItems } from '@/core/api/paging';
import { useColleaguesQuery } from '@/domains/staff/directoryQueries';
import { sizes } from '@/tokens';

import { Avatar } from '../ui/Avatar';
import { type BoundFieldProps, Field } from '../ui/form/Field';
import { PickerButton } from '../ui/form/PickerButton';
import { ListRow } from '../ui/ListRow';
import { SearchableOptions } from '../ui/SearchableOptions';
import { useSearch } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Subtitle } from '../ui/Subtitle';

interface StaffFilter {
  unitId?: string;
  excludedStaffId?: string;
}

interface StaffOptionsProps extends StaffFilter {
  selectedId?: string;
  onSelect: (colleague: Colleague) => void;
}

/** The searchable content of a sheet that picks a colleague. */
export function StaffOptions({
  unitId,
  excludedStaffId,
  selectedId,
  onSelect,
}: StaffOptionsProps): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useColleaguesQuery({ unitId, search: search.term });
  const colleagues = listPageItems(query.data).filter(({ id }) => id !== excludedStaffId);
  return (
    <SearchableOptions searchLabel={t('pickers.searchPeople')} search={search} query={query}>
      {colleagues.map((colleague) => (
        <ListRow
          key={colleague.id}
          leading={<Avatar person={colleague} />}
          title={colleague.fullName}
          subtitle={colleague.unitName}
          isSelected={colleague.id === selectedId}
          onPress={() => onSelect(colleague)}
        >
          <Subtitle text={colleague.email} />
        </ListRow>
      ))}
    </SearchableOptions>
  );
}

/** Holds a `Person`, or null. */
export function StaffField<Values extends FieldValues, Output>({
  control,
  name,
  unitId,
  excludedStaffId,
  ...labelProps
}: BoundFieldProps<Values, Output> & StaffFilter): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const person = field.value as Person | null;

  function selectPerson(nextPerson: Person | null): void {
    setIsOpen(false);
    field.onChange(nextPerson);
  }

  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <PickerButton
        hasChevron
        label={labelProps.label}
        icon={User}
        leading={person && <Avatar person={person} size={sizes.largeIcon} />}
        valueText={person?.fullName}
        placeholder={t('pickers.choosePerson')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={labelProps.isOptional ? () => selectPerson(null) : undefined}
      />
      {isOpen && (
        <Sheet isFullHeight title={labelProps.label} onClose={() => setIsOpen(false)}>
          <StaffOptions
            unitId={unitId}
            excludedStaffId={excludedStaffId}
            selectedId={person?.id}
            onSelect={selectPerson}
          />
        </Sheet>
      )}
    </Field>
  );
}
