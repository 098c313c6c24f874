import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { shiftDate } from '@/core/dates';
import { useNow, useToday } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useAccount } from '@/domains/auth/account';
import { TASK_PRIORITIES, taskFormSchema, type TaskFormValues } from '@/domains/task/forms';

import { ChoiceField } from '../ui/form/ChoiceField';
import { DateField } from '../ui/form/DateField';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextField';
import { Notice } from '../ui/Notice';
import { AssigneeFields } from './AssigneeFields';
import { PRIORITY_APPEARANCES } from './taskAppearance';

interface TaskFormProps {
  isNewTask: boolean;
  /** Read once, so a refetch does not change what counts as edited. */
  defaultValues: TaskFormValues;
  onSubmit: (values: TaskFormValues, initialValues: TaskFormValues) => Promise<void>;
}

export function TaskForm({ isNewTask, defaultValues, onSubmit }: TaskFormProps): ReactNode {
  const { t } = useTranslation();
  const isHead = useAccount().headedUnitIds.length > 0;
  const today = useToday();
  const clockTime = useFormatters().formatTime(useNow());
  const [initialValues] = useState(defaultValues);
  const form = useForm({ resolver: zodResolver(taskFormSchema), defaultValues: initialValues });
  const { control } = form;
  const { date, time } = useWatch({ control, name: 'deadline' });
  const isDeadlinePast = date < today || (date === today && time <= clockTime);

  return (
    <FormScreen
      form={form}
      title={t(isNewTask ? 'task.newTask' : 'task.form.editTitle')}
      eyebrow={isNewTask && !isHead ? t('task.form.assignedToSelf') : undefined}
      submitLabel={t(isNewTask ? 'task.form.submit' : 'actions.save')}
      onSubmit={(values) => onSubmit(values, initialValues)}
    >
      <TextField
        control={control}
        name="title"
        label={t('task.fields.title')}
        placeholder={t('task.form.titlePlaceholder')}
      />
      <TextField
        control={control}
        name="description"
        label={t('task.fields.description')}
        isOptional
        multiline
      />
      {isHead && <AssigneeFields control={control} isNewTask={isNewTask} />}
      <DateField
        control={control}
        name="deadline.date"
        label={t('task.fields.deadline')}
        shortcuts={[
          { value: today, label: t('dates.today') },
          { value: shiftDate(today, 1), label: t('dates.tomorrow') },
          { value: shiftDate(today, 7), label: t('task.form.inOneWeek') },
        ]}
      />
      <DateField control={control} name="deadline.time" mode="time" label={t('task.fields.time')} />
      {isDeadlinePast && <Notice tone="warning" message={t('task.form.pastDeadline')} />}
      <ChoiceField
        control={control}
        name="priority"
        label={t('task.fields.priority')}
        choices={TASK_PRIORITIES.map((value) => ({
          value,
          label: t(`task.priorities.${value}`),
          icon: PRIORITY_APPEARANCES[value].icon,
        }))}
      />
    </FormScreen>
  );
}
