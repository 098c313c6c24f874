import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openTaskList } from '@/components/task/navigation';
import { TaskForm } from '@/components/task/TaskForm';
import { useToast } from '@/components/ui/Toast';
import { useToday } from '@/core/hooks/useNow';
import { useAccount } from '@/domains/auth/account';
import { buildDefaultValues, buildNewTask, type TaskFormValues } from '@/domains/task/forms';
import { useCreateTask } from '@/domains/task/queries';

export default function NewTaskRoute(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const account = useAccount();
  const defaultValues = buildDefaultValues(account, useToday());
  const { mutateAsync: createTask } = useCreateTask();

  async function saveTask(values: TaskFormValues): Promise<void> {
    const newTask = buildNewTask(values, account);
    const { id } = await createTask(newTask);
    toast.showSuccess(t(newTask.copyPerMember ? 'task.form.copiesCreated' : 'task.form.created'));
    if (newTask.copyPerMember) openTaskList({ scope: 'unit' });
    else router.replace(`/tasks/${id}`);
  }

  return <TaskForm isNewTask defaultValues={defaultValues} onSubmit={saveTask} />;
}
