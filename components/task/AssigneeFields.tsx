import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/domains/auth/account';
import { ASSIGNEE_KINDS, canCopyPerMember, type TaskFormValues } from '@/domains/task/forms';

import { StaffField } from '../staff/StaffPicker';
import { ChoiceField } from '../ui/form/ChoiceField';
import { SwitchField } from '../ui/form/SwitchField';
import { UnitField } from '../unit/UnitPicker';
import { UnitChoice, useUnitChoice } from './UnitChoice';

interface AssigneeFieldsProps {
  control: Control<TaskFormValues, unknown, TaskFormValues>;
  isNewTask: boolean;
}

/** Shown to unit heads, the only people who assign to others. */
export function AssigneeFields({ control, isNewTask }: AssigneeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const unitChoice = useUnitChoice(account.headedUnitIds);
  const [assigneeKind, assigneeUnitId] = useWatch({
    control,
    name: ['assigneeKind', 'assigneeUnitId'],
  });
  const kinds = ASSIGNEE_KINDS.map((value) => ({ value, label: t(`task.assigneeKinds.${value}`) }));
  return (
    <>
      <ChoiceField
        control={control}
        name="assigneeKind"
        label={t('task.form.assignTo')}
        choices={kinds}
      />
      {assigneeKind === 'staff' && (
        <>
          <UnitChoice {...unitChoice} />
          <StaffField
            control={control}
            name="assigneeStaff"
            label={t('task.form.person')}
            unitId={unitChoice.unitId}
          />
        </>
      )}
      {assigneeKind === 'unit' && (
        <UnitField control={control} name="assigneeUnitId" label={t('task.form.unit')} />
      )}
      {isNewTask && canCopyPerMember({ assigneeKind, assigneeUnitId }, account) && (
        <SwitchField
          control={control}
          name="copyPerMember"
          label={t('task.form.copyPerMember')}
          hint={t('task.form.copyPerMemberHint')}
        />
      )}
    </>
  );
}
