import { z } from 'zod';

import { clockTimeSchema, instantSchema } from '../../core/schemas.ts';

const upcomingClassSchema = z
  .object({
    id: z.uuid(),
    course: z.string(),
    sectionCode: z.string().nullable(),
    room: z.string(),
    startsAt: instantSchema,
    startTime: clockTimeSchema,
  })
  .meta({ id: 'UpcomingClass' });

const checkOutReminderSchema = z
  .object({ date: z.iso.date(), remindAt: instantSchema })
  .meta({ id: 'CheckOutReminder' });

export const reminderPlanSchema = z
  .object({
    classes: z.array(upcomingClassSchema).describe('The next uncancelled classes, earliest first'),
    checkOuts: z
      .array(checkOutReminderSchema)
      .describe('One per required day; it applies from the check-in until the check-out'),
  })
  .meta({ id: 'ReminderPlan' });

export type CheckOutReminder = z.infer<typeof checkOutReminderSchema>;
export type ReminderPlan = z.infer<typeof reminderPlanSchema>;
