import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LeaveType } from '@/core/api/generated';
import { leaveTypeFormSchema, type LeaveTypeValues } from '@/domains/request/leaveTypeForm';
import { useSaveLeaveType } from '@/domains/request/leaveTypeQueries';
import { getLeaveGroup } from '@/domains/request/leaveTypes';

import { ChoiceField } from '../ui/form/ChoiceField';
import { FormScreen } from '../ui/form/FormScreen';
import { SwitchField } from '../ui/form/SwitchField';
import { TextField } from '../ui/form/TextField';
import { navigateBack } from '../ui/navigateBack';
import { Notice } from '../ui/Notice';
import { useToast } from '../ui/Toast';
import { LEAVE_APPEARANCES } from './requestAppearance';

const NEW_TYPE_CATEGORIES = ['leave', 'official_business'] as const;

/** Creates a leave type, or edits `leaveType`. */
export function LeaveTypeForm({ leaveType }: { leaveType?: LeaveType }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: saveLeaveType } = useSaveLeaveType(leaveType);
  const form = useForm({
    resolver: zodResolver(leaveTypeFormSchema),
    defaultValues: {
      name: '',
      code: '',
      category: 'leave' as const,
      requiresAttachment: false,
      archived: false,
      ...leaveType,
      annualAllowanceDays: String(leaveType?.annualAllowanceDays ?? ''),
    },
  });
  const { control, setValue } = form;
  const category = useWatch({ control, name: 'category' });
  // A permission hides the allowance, so a value left in it could not be corrected.
  useEffect(() => {
    if (category !== 'leave') setValue('annualAllowanceDays', '');
  }, [category, setValue]);

  async function submitValues(values: LeaveTypeValues): Promise<void> {
    await saveLeaveType(values);
    toast.showSuccess(t('request.leaveTypes.saved'));
    navigateBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(leaveType ? 'request.leaveTypes.edit' : 'request.leaveTypes.newTitle')}
      submitLabel={t(leaveType ? 'actions.save' : 'request.leaveTypes.create')}
      onSubmit={submitValues}
    >
      <TextField
        control={control}
        name="name"
        label={t('request.leaveTypes.name')}
        placeholder={t('admin.examples.leaveType')}
      />
      {!leaveType && (
        <>
          <TextField
            control={control}
            name="code"
            label={t('request.leaveTypes.code')}
            placeholder={t('admin.examples.leaveTypeCode')}
            hint={t('request.leaveTypes.codeHint')}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <ChoiceField
            control={control}
            name="category"
            label={t('request.leaveTypes.category')}
            choices={NEW_TYPE_CATEGORIES.map((value) => ({
              value,
              label: t(`request.leave.groups.${getLeaveGroup(value)}`),
              icon: LEAVE_APPEARANCES[value].icon,
            }))}
          />
        </>
      )}
      {category === 'leave' ? (
        <TextField
          control={control}
          name="annualAllowanceDays"
          label={t('request.leaveTypes.allowance')}
          hint={t('request.leaveTypes.allowanceHint')}
          inputMode="decimal"
          isOptional
        />
      ) : (
        <Notice message={t('request.leave.permissionHint')} />
      )}
      <SwitchField
        control={control}
        name="requiresAttachment"
        label={t('request.leaveTypes.requiresAttachment')}
        hint={t('request.leaveTypes.requiresAttachmentHint')}
      />
      {leaveType && (
        <SwitchField
          control={control}
          name="archived"
          label={t('request.leaveTypes.archived')}
          hint={t('request.leaveTypes.archivedHint')}
        />
      )}
    </FormScreen>
  );
}
