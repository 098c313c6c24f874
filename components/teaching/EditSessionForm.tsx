import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TeachingSessionDetail } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { previewSessionUpdate, useUpdateSessions } from '@/domains/teaching/queries';
import { useSemestersQuery } from '@/domains/teaching/semesterQueries';
import {
  buildSessionPatch,
  editSessionFormSchema,
  type EditSessionValues,
} from '@/domains/teaching/sessionForms';

import { ChoiceField } from '../ui/form/ChoiceField';
import { FormScreen } from '../ui/form/FormScreen';
import { SwitchField } from '../ui/form/SwitchField';
import { navigateBack } from '../ui/navigateBack';
import { useToast } from '../ui/Toast';
import { SessionFields } from './SessionFields';
import { useClashConfirmation } from './useClashConfirmation';

export function EditSessionForm({ session }: { session: TeachingSessionDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, getLocalDate } = useFormatters();
  const toast = useToast();
  const confirmClashes = useClashConfirmation();
  const { mutateAsync: updateSessions } = useUpdateSessions();
  const semester = useSemestersQuery().data?.items.find(({ id }) => id === session.semesterId);
  // Held in state, so that another administrator's change during editing is not sent back as an edit.
  const [initialValues] = useState<EditSessionValues>({
    lecturer: session.lecturer,
    course: session.course,
    sectionCode: session.sectionCode ?? '',
    room: session.room,
    date: getLocalDate(session.startsAt),
    startTime: formatTime(session.startsAt),
    endTime: formatTime(session.endsAt),
    cancelled: session.status === 'cancelled',
    scope: 'single',
  });
  const form = useForm({
    resolver: zodResolver(editSessionFormSchema),
    defaultValues: initialValues,
  });

  async function submitUpdate(values: EditSessionValues): Promise<boolean> {
    const update = {
      path: { id: session.id },
      query: { scope: values.scope },
      body: buildSessionPatch(initialValues, values),
    };
    if (!(await confirmClashes(await previewSessionUpdate(update)))) return false;
    await updateSessions(update);
    toast.showSuccess(t('teaching.timetable.saved'));
    navigateBack();
    return true;
  }

  return (
    <FormScreen
      form={form}
      eyebrow={session.semesterName}
      title={t('teaching.timetable.editTitle')}
      submitLabel={t('actions.save')}
      onSubmit={submitUpdate}
    >
      {session.followingCount > 0 && (
        <ChoiceField
          control={form.control}
          name="scope"
          label={t('teaching.timetable.scope')}
          hint={t('teaching.timetable.scopeHint')}
          choices={[
            { value: 'single', label: t('teaching.timetable.scopeSingle') },
            {
              value: 'following',
              label: t('teaching.timetable.scopeFollowing', { count: session.followingCount }),
            },
          ]}
        />
      )}
      <FormProvider {...form}>
        <SessionFields semester={semester} />
      </FormProvider>
      <SwitchField
        control={form.control}
        name="cancelled"
        label={t('teaching.timetable.cancelled')}
        hint={t('teaching.timetable.cancelledHint')}
      />
    </FormScreen>
  );
}
