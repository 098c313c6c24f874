import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { University } from '@/core/api/generated';
import { pickChangedFields } from '@/core/changedFields';
import { useFormatters } from '@/core/i18n/useFormatters';
import {
  QUOTA_UNITS,
  universityFormSchema,
  type UniversityFormValues,
} from '@/domains/calendar/forms';
import { useUpdateUniversity } from '@/domains/calendar/queries';
import { formatWeekday, WEEKDAYS } from '@/domains/calendar/weekdays';

import { Chip } from '../ui/ChoiceChips';
import { Column, Row } from '../ui/Flex';
import { ChoiceField } from '../ui/form/ChoiceField';
import { Field } from '../ui/form/Field';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextField';
import { navigateBack } from '../ui/navigateBack';
import { useToast } from '../ui/Toast';
import { TimeZoneField } from './TimeZoneField';

function WeekdaysField({ control }: { control: Control<UniversityFormValues> }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { field, fieldState } = useController({ control, name: 'workingWeekdays' });
  const selectedWeekdays = field.value;

  function toggleWeekday(weekday: number): void {
    field.onChange(
      selectedWeekdays.includes(weekday)
        ? selectedWeekdays.filter((selectedWeekday) => selectedWeekday !== weekday)
        : [...selectedWeekdays, weekday].sort(),
    );
  }

  return (
    <Field
      label={t('calendar.university.workingWeekdays')}
      hint={t('calendar.university.workingWeekdaysHint')}
      error={fieldState.error?.message}
    >
      <Row wrap>
        {WEEKDAYS.map((weekday) => (
          <Column key={weekday} style={styles.weekday}>
            <Chip
              fill
              role="checkbox"
              label={formatWeekday(formatters, weekday)}
              isSelected={selectedWeekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
}

export function UniversityForm({ university }: { university: University }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [initialUniversity] = useState(university);
  const { mutateAsync: updateUniversity } = useUpdateUniversity();
  const form = useForm<UniversityFormValues>({
    resolver: zodResolver(universityFormSchema),
    defaultValues: initialUniversity,
  });

  async function saveUniversity(fields: UniversityFormValues): Promise<void> {
    await updateUniversity(pickChangedFields(initialUniversity, fields));
    toast.showSuccess(t('admin.saved'));
    navigateBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('calendar.university.edit')}
      submitLabel={t('actions.save')}
      onSubmit={saveUniversity}
    >
      <TextField control={form.control} name="name" label={t('calendar.university.name')} />
      <TimeZoneField control={form.control} />
      <WeekdaysField control={form.control} />
      <ChoiceField
        control={form.control}
        name="quotaUnit"
        label={t('calendar.university.quotaUnit')}
        choices={QUOTA_UNITS.map((value) => ({
          value,
          label: t(`calendar.university.quotaUnits.${value}`),
        }))}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ weekday: { minWidth: '22%' } });
