import { z } from 'zod';

import { chronologicalPageQuerySchema } from '../../core/pagination.ts';
import {
  createTextSchema,
  dateSchema,
  idempotencyKeySchema,
  searchSchema,
} from '../../core/schemas.ts';
import { timetableEntrySchema } from './schedule-schemas.ts';

const dateTimeSchema = z.iso
  .datetime({ offset: true, local: true })
  .max(40)
  .refine((dateTime) => dateSchema.safeParse(dateTime.slice(0, 10)).success, 'Date is out of range')
  .describe("ISO 8601. Without an offset, it is read in the university's time zone");

const sessionFieldsSchema = z.object({
  staffId: z.uuid().toLowerCase(),
  course: createTextSchema(200).min(1),
  sectionCode: createTextSchema(50).min(1).nullable().optional(),
  room: createTextSchema(100).optional(),
  startsAt: dateTimeSchema,
  endsAt: dateTimeSchema,
});

export const newSessionSchema = sessionFieldsSchema.extend({
  semesterId: z.uuid(),
  repeatUntil: dateSchema.optional().describe('Repeats the session weekly up to this date'),
  skipHolidays: z.boolean().optional().describe('Creates no session on a holiday'),
  idempotencyKey: idempotencyKeySchema.optional(),
});

export const sessionPatchSchema = sessionFieldsSchema
  .extend({
    cancelled: z.boolean(),
    held: z.boolean().nullable().describe('Overrides the derived value; null removes the override'),
  })
  .partial()
  .refine((patch) => patch.held === undefined || Object.keys(patch).length === 1, {
    path: ['held'],
    error: 'held cannot be combined with other fields',
  });

export const scopeQuerySchema = z.object({
  scope: z
    .enum(['single', 'following'])
    .default('single')
    .describe('`following` includes the later sessions of the series'),
});

export const timetableQuerySchema = chronologicalPageQuerySchema.extend({
  semesterId: z.uuid().optional(),
  staffId: z.uuid().optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  search: searchSchema.optional().describe('Matches the course, section, room and lecturer'),
});

export const timetablePreviewSchema = z
  .object({
    sessionCount: z.int().describe('The number of sessions that the call would write'),
    clashCount: z.int(),
    clashes: z
      .array(z.object({ resource: z.enum(['lecturer', 'room']), session: timetableEntrySchema }))
      .describe('The earliest clashes'),
  })
  .meta({ id: 'TimetablePreview' });

export type NewSession = z.infer<typeof newSessionSchema>;
export type SessionPatch = Omit<z.infer<typeof sessionPatchSchema>, 'held'>;
/** A session, or a session and the later ones of its series. */
export type SessionSelection = z.infer<typeof scopeQuerySchema> & { id: string };
export type TimetableQuery = z.infer<typeof timetableQuerySchema>;
export type TimetablePreview = z.infer<typeof timetablePreviewSchema>;
