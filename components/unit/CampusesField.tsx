import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCampusesQuery } from '@/domains/unit/campusQueries';
import type { UnitFormOutput, UnitFormValues } from '@/domains/unit/forms';

import { Button } from '../ui/Button';
import { Chip } from '../ui/ChoiceChips';
import { Row } from '../ui/Flex';
import { Field } from '../ui/form/Field';
import { CampusSheet } from './CampusSheet';

type CampusChoice = UnitFormValues['campuses'][number];

export function CampusesField({
  control,
}: {
  control: Control<UnitFormValues, unknown, UnitFormOutput>;
}): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field } = useController({ control, name: 'campuses' });
  const listedCampuses = useCampusesQuery().data?.items ?? [];
  // A selected campus can be cleared even when the list has not loaded or no longer has it.
  const choices = [...listedCampuses, ...field.value].filter(
    (campus, index, campuses) => campuses.findIndex(({ id }) => id === campus.id) === index,
  );
  const isSelected = (campus: CampusChoice): boolean =>
    field.value.some(({ id }) => id === campus.id);

  function toggleCampus(campus: CampusChoice): void {
    field.onChange(
      isSelected(campus)
        ? field.value.filter(({ id }) => id !== campus.id)
        : [...field.value, campus],
    );
  }

  return (
    <Field
      isOptional
      label={t('unit.fields.campuses')}
      hint={t(choices.length > 0 ? 'unit.campuses.fieldHint' : 'unit.campuses.fieldEmptyHint')}
    >
      {choices.length > 0 && (
        <Row wrap>
          {choices.map((campus) => (
            <Chip
              key={campus.id}
              role="checkbox"
              icon={isSelected(campus) ? SquareCheck : Square}
              label={campus.name}
              isSelected={isSelected(campus)}
              onPress={() => toggleCampus(campus)}
            />
          ))}
        </Row>
      )}
      <Button
        variant="outlined"
        size="small"
        icon={Plus}
        label={t('unit.campuses.add')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CampusSheet onSave={toggleCampus} onClose={() => setIsSheetOpen(false)} />}
    </Field>
  );
}
