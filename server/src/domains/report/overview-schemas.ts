import { z } from 'zod';

import { taskCountsSchema } from '../task/statistics-schemas.ts';
import { workloadSchema } from '../teaching/quota-schemas.ts';
import { courseLoadSchema } from '../teaching/schedule-schemas.ts';

export const semesterOverviewSchema = z
  .object({
    plannedHours: z.number().describe('Of the sessions that are not cancelled'),
    doneHours: z.number().describe('Of the sessions that were held'),
    courses: z.array(courseLoadSchema),
    workload: workloadSchema,
    tasks: taskCountsSchema,
    leaveDaysUsed: z.number(),
  })
  .meta({ id: 'SemesterOverview' });

export type SemesterOverview = z.infer<typeof semesterOverviewSchema>;
