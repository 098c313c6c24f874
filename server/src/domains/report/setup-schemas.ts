import { z } from 'zod';

import { instantSchema } from '../../core/schemas.ts';
import { accountCountsSchema } from '../staff/schemas.ts';

const setupStepSchema = z
  .enum([
    'campus_points',
    'staff',
    'unit_heads',
    'second_hr_admin',
    'invitations',
    'holidays',
    'semester',
    'timetable',
  ])
  .meta({ id: 'SetupStep' });

const adminFiguresSchema = z.object({
  accounts: accountCountsSchema,
  hrAdminCount: z.int(),
  unitCount: z.int(),
  unitWithoutHeadCount: z.int(),
  unitWithoutCampusCount: z.int(),
  holidayCount: z.int(),
  nextHoliday: z.object({ name: z.string(), date: z.iso.date() }).nullable(),
  semesterCount: z.int(),
  hasSessions: z.boolean(),
  upcomingSessionCount: z.int().describe('Sessions that start within 7 days'),
  leaveTypeCount: z.int(),
  templateCount: z.int(),
  pendingProfileChangeCount: z.int(),
  periodCount: z.int(),
  lastChangeAt: instantSchema.nullable(),
});

export const adminSummarySchema = adminFiguresSchema
  .extend({ checklist: z.array(z.object({ step: setupStepSchema, isDone: z.boolean() })) })
  .meta({ id: 'AdminSummary' });

export type AdminFigures = z.infer<typeof adminFiguresSchema>;
export type AdminSummary = z.infer<typeof adminSummarySchema>;
