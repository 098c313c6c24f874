import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Semester } from '@/core/api/generated';

import { RowCard } from '../ui/Card';
import { PickerButton } from '../ui/form/PickerButton';
import { Sheet } from '../ui/Sheet';
import { SemesterRow } from './SemesterRow';

interface SemesterPickerProps {
  semesters: Semester[];
  value: Semester;
  onChange: (semester: Semester) => void;
}

export function SemesterPicker({ semesters, value, onChange }: SemesterPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('teaching.fields.semester');

  function selectSemester(semester: Semester): void {
    setIsOpen(false);
    onChange(semester);
  }

  return (
    <>
      <PickerButton
        hasChevron
        label={label}
        placeholder={label}
        icon={CalendarRange}
        valueText={value.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RowCard>
            {semesters.map((semester) => (
              <SemesterRow
                key={semester.id}
                semester={semester}
                isSelected={semester.id === value.id}
                onPress={() => selectSemester(semester)}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
