import { z } from 'zod';

import { defineJob } from '../../core/jobs.ts';
import { dateSchema } from '../../core/schemas.ts';

/** Enqueued when the holiday list changes for `date`. The attendance domain handles it. */
export const applyCalendarChangeJob = defineJob(
  'applyCalendarChange',
  z.object({ date: dateSchema }),
);
