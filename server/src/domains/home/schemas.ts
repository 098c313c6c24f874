import { z } from 'zod';

import { attendancePeriodSchema, attendanceTodaySchema } from '../attendance/schemas.ts';

export const homeSchema = z
  .object({
    attendance: attendanceTodaySchema,
    recentAttendance: attendancePeriodSchema,
    unreadNotificationCount: z.int(),
  })
  .meta({ id: 'Home' });

export type Home = z.infer<typeof homeSchema>;
