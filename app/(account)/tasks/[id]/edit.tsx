import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskForm } from '@/components/task/TaskForm';
import { navigateBack } from '@/components/ui/navigateBack';
import { QueryState, UnavailableState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/components/ui/Toast';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useAccount } from '@/domains/auth/account';
import { buildEditValues, buildTaskPatch, type TaskFormValues } from '@/domains/task/forms';
import { useTaskQuery, useUpdateTask } from '@/domains/task/queries';

export default function EditTaskRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const toast = useToast();
  const account = useAccount();
  const formatters = useFormatters();
  const query = useTaskQuery(id);
  const { mutateAsync: updateTask } = useUpdateTask(id);

  async function saveTask(values: TaskFormValues, initialValues: TaskFormValues): Promise<void> {
    await updateTask(buildTaskPatch(initialValues, values, account));
    toast.showSuccess(t('task.form.saved'));
    navigateBack();
  }

  if (!query.data?.allowedActions.includes('edit')) {
    return (
      <Screen variant="form" title={t('task.form.editTitle')}>
        <QueryState query={query} skeleton={['form']} notFoundMessage={t('task.detail.notFound')}>
          {() => <UnavailableState message={t('errors.forbidden')} />}
        </QueryState>
      </Screen>
    );
  }
  const defaultValues = buildEditValues(query.data, account, formatters);
  return <TaskForm isNewTask={false} defaultValues={defaultValues} onSubmit={saveTask} />;
}
