import { z } from 'zod';

import { quotaUnitEnum } from '../../database/schema/calendar.ts';
import { colleagueSchema } from '../staff/directory-schemas.ts';

const MAX_QUOTA = 5000;

export const workloadSchema = z
  .object({
    unit: z.enum(quotaUnitEnum.enumValues).describe('The unit of the other fields'),
    quota: z.number().nullable(),
    done: z.number().describe('Of the sessions that were held'),
    upcoming: z.number().describe('Of the sessions that have not ended'),
    toMakeUp: z.number().describe('Of the sessions whose makeUpStatus is pending'),
  })
  .meta({ id: 'Workload' });

export const lecturerWorkloadSchema = colleagueSchema
  .extend({ workload: workloadSchema })
  .meta({ id: 'LecturerWorkload' });

export const quotaParamsSchema = z.object({ id: z.uuid(), staffId: z.uuid().toLowerCase() });

export const quotaInputSchema = z.object({
  quota: z.number().min(1).max(MAX_QUOTA).nullable().describe('Null removes the quota'),
  scope: z
    .enum(['single', 'unit'])
    .default('single')
    .describe('`unit` includes every active member of the same unit'),
});

export const workloadSessionQuerySchema = z.object({
  figure: z.enum(['done', 'upcoming', 'toMakeUp']),
  semesterId: z.uuid().optional().describe('Default: the semesters that have not ended'),
});

export type Workload = z.infer<typeof workloadSchema>;
export type LecturerWorkload = z.infer<typeof lecturerWorkloadSchema>;
export type QuotaInput = z.infer<typeof quotaInputSchema>;
export type WorkloadSessionQuery = z.infer<typeof workloadSessionQuerySchema>;
export type WorkloadFigure = WorkloadSessionQuery['figure'];
