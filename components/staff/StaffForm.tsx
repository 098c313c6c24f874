import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StaffMember } from '@/core/api/generated';
import { pickChangedFields } from '@/core/changedFields';
import { useToday } from '@/core/hooks/useNow';
import {
  getStaffFormValues,
  ROLES,
  type StaffFormOutput,
  staffFormSchema,
} from '@/domains/staff/forms';
import { useCreateStaff, useUpdateStaff } from '@/domains/staff/queries';

import { ChoiceField } from '../ui/form/ChoiceField';
import { DateField } from '../ui/form/DateField';
import { FormScreen } from '../ui/form/FormScreen';
import { SwitchField } from '../ui/form/SwitchField';
import { EmailField, TextField } from '../ui/form/TextField';
import { navigateBack } from '../ui/navigateBack';
import { SectionHeader } from '../ui/SectionHeader';
import { useToast } from '../ui/Toast';
import { UnitField } from '../unit/UnitPicker';

interface StaffFormProps {
  initialMember: Partial<StaffMember>;
  onSubmit: (fields: StaffFormOutput) => Promise<void>;
}

function StaffForm({ initialMember, onSubmit }: StaffFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(staffFormSchema),
    defaultValues: getStaffFormValues(initialMember),
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const isNew = initialMember.id === undefined;

  return (
    <FormScreen
      form={form}
      eyebrow={initialMember.fullName}
      title={t(isNew ? 'staff.form.newTitle' : 'staff.form.editTitle')}
      submitLabel={t(isNew ? 'staff.add' : 'actions.save')}
      onSubmit={onSubmit}
    >
      <TextField
        control={control}
        name="fullName"
        label={t('staff.fields.fullName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <EmailField
        control={control}
        name="email"
        label={t('staff.fields.email')}
        hint={t('staff.form.emailHint')}
      />
      <TextField
        control={control}
        name="staffCode"
        label={t('staff.fields.staffCode')}
        placeholder={t('admin.examples.staffCode')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <UnitField control={control} name="unitId" label={t('staff.fields.unit')} />
      <ChoiceField
        control={control}
        name="role"
        label={t('staff.fields.role')}
        hint={t(`staff.form.roleHints.${role}`)}
        choices={ROLES.map((value) => ({ value, label: t(`staff.roles.${value}`) }))}
      />
      <DateField
        control={control}
        name="startDate"
        label={t('staff.fields.startDate')}
        hint={t('staff.form.startDateHint')}
      />
      {isNew && (
        <SwitchField
          control={control}
          name="sendInvitation"
          label={t('staff.form.sendInvitation')}
          hint={t('staff.form.sendInvitationHint')}
        />
      )}
      <SectionHeader title={t('staff.personalDetails')} />
      <TextField
        control={control}
        name="title"
        label={t('staff.fields.title')}
        placeholder={t('admin.examples.title')}
        isOptional
      />
      <TextField
        control={control}
        name="degree"
        label={t('staff.fields.degree')}
        placeholder={t('admin.examples.degree')}
        isOptional
      />
      <TextField
        control={control}
        name="phone"
        label={t('staff.fields.phone')}
        inputMode="tel"
        isOptional
      />
      <DateField
        control={control}
        name="dateOfBirth"
        label={t('staff.fields.dateOfBirth')}
        maximumDate={today}
        isOptional
      />
      <TextField
        control={control}
        name="address"
        label={t('staff.fields.address')}
        multiline
        isOptional
      />
    </FormScreen>
  );
}

export function NewStaffForm({ unitId }: { unitId?: string }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const startDate = useToday();
  const { mutateAsync: createStaff } = useCreateStaff();

  async function addMember(fields: StaffFormOutput): Promise<void> {
    const { id, fullName } = await createStaff(fields);
    toast.showSuccess(
      t(fields.sendInvitation ? 'staff.form.addedAndInvited' : 'staff.form.added', { fullName }),
    );
    router.replace(`/admin/staff/${id}`);
  }

  return <StaffForm initialMember={{ unitId, startDate }} onSubmit={addMember} />;
}

export function EditStaffForm({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [initialMember] = useState(member);
  const { mutateAsync: updateStaff } = useUpdateStaff(member.id);

  async function saveMember({
    sendInvitation: _sendInvitation,
    ...fields
  }: StaffFormOutput): Promise<void> {
    await updateStaff(pickChangedFields(initialMember, fields));
    toast.showSuccess(t('admin.saved'));
    navigateBack();
  }

  return <StaffForm initialMember={initialMember} onSubmit={saveMember} />;
}
