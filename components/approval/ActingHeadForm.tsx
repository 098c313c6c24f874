import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { shiftDate } from '@/core/dates';
import { useToday } from '@/core/hooks/useNow';
import { actingHeadFormSchema, type ActingHeadValues } from '@/domains/approval/actingHeadForm';
import { useAppointActingHead } from '@/domains/approval/actingHeadQueries';
import { useAccount } from '@/domains/auth/account';
import { useUnitNamesQuery } from '@/domains/staff/directoryQueries';

import { StaffField } from '../staff/StaffPicker';
import { ChoiceField } from '../ui/form/ChoiceField';
import { DateField } from '../ui/form/DateField';
import { FormScreen } from '../ui/form/FormScreen';
import { SwitchInput } from '../ui/form/SwitchField';
import { Notice } from '../ui/Notice';
import { useToast } from '../ui/Toast';
import { UnitField } from '../unit/UnitPicker';

const DEFAULT_DURATION_DAYS = 7;

export function ActingHeadForm(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const { id: accountId, role, headedUnitIds } = useAccount();
  const units = useUnitNamesQuery().data?.items ?? [];
  const { mutateAsync: appointActingHead } = useAppointActingHead();
  const [includesOtherUnits, setIncludesOtherUnits] = useState(false);
  const form = useForm({
    resolver: zodResolver(actingHeadFormSchema),
    defaultValues: {
      unitId: headedUnitIds[0] ?? '',
      staffId: null,
      from: today,
      to: shiftDate(today, DEFAULT_DURATION_DAYS - 1),
    },
  });
  const { control } = form;
  const [unitId, from, to] = useWatch({ control, name: ['unitId', 'from', 'to'] });

  async function submitAppointment(values: ActingHeadValues): Promise<void> {
    const { data } = await appointActingHead(values);
    toast.showSuccess(t('approval.actingHead.saved', { name: data.person.fullName }));
    router.dismissTo('/acting-head');
  }

  return (
    <FormScreen
      form={form}
      title={t('approval.actingHead.create')}
      submitLabel={t('approval.actingHead.submit')}
      onSubmit={submitAppointment}
    >
      {role === 'hr_admin' && (
        <UnitField control={control} name="unitId" label={t('approval.actingHead.unit')} />
      )}
      {role !== 'hr_admin' && headedUnitIds.length > 1 && (
        <ChoiceField
          control={control}
          name="unitId"
          label={t('approval.actingHead.unit')}
          choices={units
            .filter(({ id }) => headedUnitIds.includes(id))
            .map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <StaffField
        control={control}
        name="staffId"
        label={t('approval.actingHead.colleague')}
        unitId={includesOtherUnits || unitId === '' ? undefined : unitId}
        excludedStaffId={headedUnitIds.includes(unitId) ? accountId : undefined}
      />
      <SwitchInput
        title={t('approval.actingHead.otherUnit')}
        value={includesOtherUnits}
        onChange={setIncludesOtherUnits}
      />
      <DateField
        control={control}
        name="from"
        label={t('approval.actingHead.from')}
        minimumDate={today}
        onSelect={(date) => {
          if (date > to) form.setValue('to', date);
        }}
      />
      <DateField
        control={control}
        name="to"
        label={t('approval.actingHead.to')}
        minimumDate={from}
        onSelect={() => form.clearErrors('from')}
      />
      <Notice message={t('approval.actingHead.rules')} />
    </FormScreen>
  );
}
