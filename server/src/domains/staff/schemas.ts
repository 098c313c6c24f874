import { z } from 'zod';

import {
  createTextSchema,
  dateSchema,
  emailSchema,
  idempotencyKeySchema,
  instantSchema,
} from '../../core/schemas.ts';
import { roleSchema } from '../auth/schemas.ts';
import { colleagueSchema, directoryQuerySchema, unitNameSchema } from './directory-schemas.ts';

const accountStatusSchema = z
  .enum(['password_set', 'invited', 'uninvited', 'deactivated'])
  .meta({ id: 'AccountStatus', description: '`uninvited` includes an expired invitation' });

export const staffFieldsSchema = z.object({
  staffCode: createTextSchema(50).min(1),
  fullName: createTextSchema(200).min(1),
  email: emailSchema,
  unitId: z.uuid(),
  role: roleSchema.optional(),
  title: createTextSchema(200).optional(),
  degree: createTextSchema(200).optional(),
  phone: createTextSchema(50).optional(),
  dateOfBirth: dateSchema.nullish(),
  address: createTextSchema(500).nullish(),
  startDate: dateSchema.optional(),
});

export const newStaffSchema = staffFieldsSchema.extend({
  sendInvitation: z.boolean().optional(),
  idempotencyKey: idempotencyKeySchema.optional(),
});

export const staffPatchSchema = staffFieldsSchema.extend({ active: z.boolean() }).partial();

export const staffMemberSchema = colleagueSchema
  .extend({
    authUid: z.uuid(),
    staffCode: z.string(),
    role: roleSchema,
    degree: z.string(),
    phone: z.string(),
    dateOfBirth: z.iso.date().nullable(),
    address: z.string().nullable(),
    startDate: z.iso.date(),
    active: z.boolean(),
    deactivationDate: z.iso.date().nullable(),
    accountStatus: accountStatusSchema,
    invitationExpiresAt: instantSchema.nullable(),
  })
  .meta({ id: 'StaffMember' });

export const staffQuerySchema = directoryQuerySchema.extend({
  role: roleSchema.optional(),
  accountStatus: accountStatusSchema.optional(),
});

export const accountCountsQuerySchema = staffQuerySchema.pick({ unitId: true });

export const accountCountsSchema = z
  .object({
    activeCount: z.int(),
    passwordSetCount: z.int(),
    invitedCount: z.int(),
    uninvitedCount: z.int(),
  })
  .meta({ id: 'AccountCounts' });

export const invitationSchema = z.discriminatedUnion('scope', [
  z.object({ scope: z.literal('staff'), staffId: z.uuid() }),
  z.object({ scope: z.literal('unit'), unitId: z.uuid() }),
  z.object({ scope: z.literal('university') }),
]);

export const invitationResultSchema = z.object({ invitedCount: z.int() });

export const handoverSchema = z
  .object({
    headedUnits: z.array(unitNameSchema),
    openTaskCount: z.int(),
    openTasks: z
      .array(z.object({ id: z.uuid(), title: z.string(), deadline: instantSchema }))
      .describe('Those that are due first'),
    futureCourses: z.array(
      z.object({ course: z.string(), sessionCount: z.int(), nextStartsAt: instantSchema }),
    ),
    pendingItemCount: z
      .int()
      .describe('Their own undecided requests, processes and profile change'),
  })
  .meta({ id: 'Handover' });

export type AccountStatus = z.infer<typeof accountStatusSchema>;
export type AccountCounts = z.infer<typeof accountCountsSchema>;
export type NewStaff = z.infer<typeof newStaffSchema>;
export type StaffPatch = z.infer<typeof staffPatchSchema>;
export type StaffMember = z.infer<typeof staffMemberSchema>;
export type StaffQuery = z.infer<typeof staffQuerySchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type InvitationResult = z.infer<typeof invitationResultSchema>;
export type Handover = z.infer<typeof handoverSchema>;
