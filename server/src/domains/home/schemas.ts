import { z } from 'zod';

import { attendancePeriodSchema, attendanceTodaySchema } from '../attendance/schemas.ts';
import { requestSummarySchema } from '../request/schemas.ts';
import { taskSummarySchema } from '../task/statistics-schemas.ts';
import { teachingSummarySchema } from '../teaching/schedule-schemas.ts';

export const homeSchema = z
  .object({
    attendance: attendanceTodaySchema,
    recentAttendance: attendancePeriodSchema,
    requests: requestSummarySchema,
    tasks: taskSummarySchema,
    teaching: teachingSummarySchema,
    openProcessCount: z.int(),
    pendingApprovalCount: z.int(),
    pendingProfileChangeCount: z.int(),
    unreadNotificationCount: z.int(),
  })
  .meta({ id: 'Home' });

export type Home = z.infer<typeof homeSchema>;
