import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/core/api/generated';
import { pickChangedFields } from '@/core/changedFields';
import {
  ATTENDANCE_MODES,
  getUnitFormValues,
  listCampusIds,
  type UnitFormOutput,
  unitFormSchema,
} from '@/domains/unit/forms';
import { useCreateUnit, useUpdateUnit } from '@/domains/unit/queries';

import { StaffField } from '../staff/StaffPicker';
import { ChoiceField } from '../ui/form/ChoiceField';
import { DateField } from '../ui/form/DateField';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextField';
import { navigateBack } from '../ui/navigateBack';
import { SectionHeader } from '../ui/SectionHeader';
import { useToast } from '../ui/Toast';
import { CampusesField } from './CampusesField';
import { CampusPointField } from './CampusPointField';
import { TIME_FIELDS } from './timeFields';

interface UnitFormProps {
  initialUnit: Partial<Unit>;
  onSubmit: (fields: UnitFormOutput) => Promise<void>;
}

function UnitForm({ initialUnit, onSubmit }: UnitFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(unitFormSchema),
    defaultValues: getUnitFormValues(initialUnit),
  });
  const { control } = form;
  const [attendanceMode, afternoonStartTime] = useWatch({
    control,
    name: ['attendanceMode', 'afternoonStartTime'],
  });
  const isNew = initialUnit.id === undefined;
  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'unit.form.newTitle' : 'unit.form.editTitle')}
      submitLabel={t(isNew ? 'unit.add' : 'actions.save')}
      onSubmit={onSubmit}
    >
      <TextField
        control={control}
        name="name"
        label={t('unit.fields.name')}
        placeholder={t('admin.examples.unit')}
      />
      <StaffField
        control={control}
        name="head"
        label={t('unit.fields.head')}
        hint={t('unit.form.headHint')}
        isOptional
      />
      <SectionHeader title={t('unit.checkInArea')} />
      <CampusPointField control={control} name="campusPoint" label={t('unit.fields.campusPoint')} />
      <TextField
        control={control}
        name="radiusM"
        label={t('unit.fields.radiusM')}
        hint={t('unit.form.radiusHint')}
        inputMode="numeric"
      />
      <CampusesField control={control} />
      <SectionHeader title={t('unit.workingHours')} />
      <ChoiceField
        control={control}
        name="attendanceMode"
        label={t('unit.fields.attendanceMode')}
        hint={t(`unit.attendanceModeHints.${attendanceMode}`)}
        choices={ATTENDANCE_MODES.map((value) => ({
          value,
          label: t(`unit.attendanceModes.${value}`),
        }))}
      />
      {TIME_FIELDS[attendanceMode].map((name) => (
        <DateField
          key={name}
          control={control}
          name={name}
          mode="time"
          label={t(`unit.fields.${name}`)}
          hint={t(`unit.form.timeHints.${name}`)}
          initialTime={afternoonStartTime}
          isOptional={name === 'workdayEndTime'}
        />
      ))}
    </FormScreen>
  );
}

/** Units mostly share a campus and hours, so a new one starts with those of an existing one. */
export function NewUnitForm({ existingUnits }: { existingUnits: Unit[] }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: createUnit } = useCreateUnit();
  const templateUnit = existingUnits.find(({ campusLat }) => campusLat !== null);

  async function addUnit(fields: UnitFormOutput): Promise<void> {
    const { id, name } = await createUnit(fields);
    toast.showSuccess(t('unit.form.added', { name }));
    router.replace(`/admin/units/${id}`);
  }

  return (
    <UnitForm
      initialUnit={{ ...templateUnit, id: undefined, name: '', head: null }}
      onSubmit={addUnit}
    />
  );
}

export function EditUnitForm({ unit }: { unit: Unit }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [initialUnit] = useState(unit);
  const { mutateAsync: updateUnit } = useUpdateUnit(unit.id);

  async function saveUnit(fields: UnitFormOutput): Promise<void> {
    const campusIds = listCampusIds(initialUnit.campuses);
    await updateUnit(pickChangedFields({ ...initialUnit, campusIds }, fields));
    toast.showSuccess(t('admin.saved'));
    navigateBack();
  }

  return <UnitForm initialUnit={initialUnit} onSubmit={saveUnit} />;
}
