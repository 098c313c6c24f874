import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Semester } from '@/core/api/generated';
import { useToday } from '@/core/hooks/useNow';
import { previewNewSessions, useCreateSessions } from '@/domains/teaching/queries';
import { getSemesterPhase } from '@/domains/teaching/semesterPhase';
import {
  buildNewSession,
  newSessionFormSchema,
  type NewSessionValues,
} from '@/domains/teaching/sessionForms';

import { DateField } from '../ui/form/DateField';
import { Field } from '../ui/form/Field';
import { FormScreen } from '../ui/form/FormScreen';
import { SwitchField } from '../ui/form/SwitchField';
import { navigateBack } from '../ui/navigateBack';
import { useToast } from '../ui/Toast';
import type { SemesterOptions } from './SemesterLoader';
import { SemesterPicker } from './SemesterPicker';
import { SessionFields } from './SessionFields';
import { useClashConfirmation } from './useClashConfirmation';

function getInitialDate(semester: Semester, today: string): string {
  return getSemesterPhase(semester, today) === 'current' ? today : semester.start;
}

export function NewSessionForm({ semesters, defaultSemester }: SemesterOptions): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const confirmClashes = useClashConfirmation();
  const { mutateAsync: createSessions } = useCreateSessions();
  const form = useForm({
    resolver: zodResolver(newSessionFormSchema),
    defaultValues: {
      semesterId: defaultSemester.id,
      lecturer: null,
      course: '',
      sectionCode: '',
      room: '',
      date: getInitialDate(defaultSemester, today),
      startTime: '',
      endTime: '',
      isWeekly: false,
      repeatUntil: defaultSemester.end,
      skipHolidays: true,
    },
  });
  const { control } = form;
  const [semesterId, date, isWeekly] = useWatch({
    control,
    name: ['semesterId', 'date', 'isWeekly'],
  });
  const semester = semesters.find(({ id }) => id === semesterId) ?? defaultSemester;

  function selectSemester(nextSemester: Semester): void {
    if (nextSemester.id === semesterId) return;
    form.setValue('semesterId', nextSemester.id);
    form.setValue('date', getInitialDate(nextSemester, today));
    form.setValue('repeatUntil', nextSemester.end);
  }

  async function submitSessions(values: NewSessionValues): Promise<boolean> {
    const session = buildNewSession(values);
    const preview = await previewNewSessions(session);
    if (!(await confirmClashes(preview))) return false;
    await createSessions(session);
    toast.showSuccess(t('teaching.timetable.added', { count: preview.sessionCount }));
    navigateBack();
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={t('teaching.timetable.newTitle')}
      submitLabel={t('teaching.timetable.add')}
      onSubmit={submitSessions}
    >
      <Field label={t('teaching.fields.semester')}>
        <SemesterPicker semesters={semesters} value={semester} onChange={selectSemester} />
      </Field>
      <FormProvider {...form}>
        <SessionFields semester={semester} />
      </FormProvider>
      <SwitchField control={control} name="isWeekly" label={t('teaching.timetable.repeatWeekly')} />
      {isWeekly && (
        <>
          <DateField
            control={control}
            name="repeatUntil"
            label={t('teaching.timetable.repeatUntil')}
            shortcuts={[{ value: semester.end, label: t('teaching.timetable.semesterEnd') }]}
            minimumDate={date}
            maximumDate={semester.end}
          />
          <SwitchField
            control={control}
            name="skipHolidays"
            label={t('teaching.timetable.skipHolidays')}
          />
        </>
      )}
    </FormScreen>
  );
}
