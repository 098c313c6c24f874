import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Semester } from '@/core/api/generated';
import type { SessionFieldInput } from '@/domains/teaching/sessionForms';

import { StaffField } from '../staff/StaffPicker';
import { Column, Row } from '../ui/Flex';
import { DateField } from '../ui/form/DateField';
import { TextField } from '../ui/form/TextField';

/** The fields that the new and edit forms share. Both provide their form through `FormProvider`. */
export function SessionFields({ semester }: { semester: Semester | undefined }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<SessionFieldInput>();
  const startTime = useWatch({ control, name: 'startTime' });
  return (
    <>
      <StaffField control={control} name="lecturer" label={t('teaching.fields.lecturer')} />
      <TextField
        control={control}
        name="course"
        label={t('teaching.fields.course')}
        placeholder={t('admin.examples.course')}
      />
      <TextField
        control={control}
        name="sectionCode"
        label={t('teaching.fields.sectionCode')}
        placeholder={t('admin.examples.sectionCode')}
        hint={t('teaching.timetable.sectionHint')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="room"
        label={t('teaching.fields.room')}
        placeholder={t('admin.examples.room')}
        isOptional
        autoCorrect={false}
      />
      <DateField
        control={control}
        name="date"
        label={t('teaching.fields.date')}
        minimumDate={semester?.start}
        maximumDate={semester?.end}
      />
      <Row gap="md" align="flex-start">
        <Column fill>
          <DateField
            control={control}
            name="startTime"
            mode="time"
            label={t('teaching.fields.startTime')}
          />
        </Column>
        <Column fill>
          <DateField
            control={control}
            name="endTime"
            mode="time"
            label={t('teaching.fields.endTime')}
            initialTime={startTime || undefined}
          />
        </Column>
      </Row>
    </>
  );
}
