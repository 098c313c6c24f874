import { t } from 'i18next';
import { z } from 'zod';

import { requiredPersonSchema, requiredValueSchema } from '@/core/formSchemas';

import type { NewSession, SessionUpdate } from './queries';

const sessionFieldsSchema = z
  .object({
    lecturer: requiredPersonSchema,
    course: z.string().trim().min(1).max(200),
    sectionCode: z.string().trim().max(50),
    room: z.string().trim().max(100),
    date: requiredValueSchema,
    startTime: requiredValueSchema,
    endTime: requiredValueSchema,
  })
  .refine(({ startTime, endTime }) => endTime > startTime, {
    path: ['endTime'],
    error: () => t('errors.session_times_invalid'),
  });

export const newSessionFormSchema = sessionFieldsSchema.safeExtend({
  semesterId: requiredValueSchema,
  isWeekly: z.boolean(),
  repeatUntil: requiredValueSchema,
  skipHolidays: z.boolean(),
});

export const editSessionFormSchema = sessionFieldsSchema.safeExtend({
  cancelled: z.boolean(),
  scope: z.enum(['single', 'following']),
});

export type SessionFieldInput = z.input<typeof sessionFieldsSchema>;
type SessionFieldValues = z.output<typeof sessionFieldsSchema>;
export type NewSessionValues = z.output<typeof newSessionFormSchema>;
export type EditSessionValues = z.output<typeof editSessionFormSchema>;

/** The server reads a time without an offset in the university's time zone. */
function buildInterval({
  date,
  startTime,
  endTime,
}: SessionFieldValues): Pick<NewSession, 'startsAt' | 'endsAt'> {
  return { startsAt: `${date}T${startTime}:00`, endsAt: `${date}T${endTime}:00` };
}

export function buildNewSession(values: NewSessionValues): NewSession {
  const { semesterId, lecturer, course, sectionCode, room, isWeekly, repeatUntil, skipHolidays } =
    values;
  return {
    semesterId,
    staffId: lecturer.id,
    course,
    sectionCode: sectionCode || null,
    room,
    ...buildInterval(values),
    ...(isWeekly && { repeatUntil, skipHolidays }),
  };
}

/** Holds only the changed fields, so later sessions of the series keep their other differences. */
export function buildSessionPatch(
  initial: EditSessionValues,
  values: EditSessionValues,
): SessionUpdate['body'] {
  const isChanged = (name: keyof EditSessionValues): boolean => values[name] !== initial[name];
  return {
    ...(values.lecturer.id !== initial.lecturer.id && { staffId: values.lecturer.id }),
    ...(isChanged('course') && { course: values.course }),
    ...(isChanged('sectionCode') && { sectionCode: values.sectionCode || null }),
    ...(isChanged('room') && { room: values.room }),
    ...(isChanged('cancelled') && { cancelled: values.cancelled }),
    ...((isChanged('date') || isChanged('startTime') || isChanged('endTime')) &&
      buildInterval(values)),
  };
}
