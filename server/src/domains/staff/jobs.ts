import { z } from 'zod';

import { defineJob } from '../../core/jobs.ts';
import { dateSchema } from '../../core/schemas.ts';

/** Enqueued with the past days that a later `startDate` affects. The attendance domain handles it. */
export const applyStartDateChangeJob = defineJob(
  'applyStartDateChange',
  z.object({ staffId: z.uuid(), from: dateSchema, to: dateSchema }),
);
