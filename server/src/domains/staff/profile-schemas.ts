import { z } from 'zod';

import { createPageQuerySchema, createPageSchema } from '../../core/pagination.ts';
import { personSchema } from '../../core/person.ts';
import { idempotencyKeySchema, instantSchema } from '../../core/schemas.ts';
import { profileChangeStatusEnum } from '../../database/schema/profile.ts';
import { staffFieldsSchema } from './schemas.ts';

const profileValuesSchema = z
  .object({
    fullName: z.string(),
    phone: z.string(),
    title: z.string(),
    degree: z.string(),
    dateOfBirth: z.iso.date().nullable(),
    address: z.string().nullable(),
  })
  .meta({ id: 'ProfileValues' });

export const newProfileChangeSchema = z.object({
  fields: staffFieldsSchema
    .pick({
      fullName: true,
      phone: true,
      title: true,
      degree: true,
      dateOfBirth: true,
      address: true,
    })
    .partial()
    .strict(),
  idempotencyKey: idempotencyKeySchema.optional(),
});

export const profileChangeSchema = z
  .object({
    id: z.uuid(),
    staffId: z.uuid(),
    fields: profileValuesSchema.partial().describe('The proposed values of the changed fields'),
    status: z.enum(profileChangeStatusEnum.enumValues),
    comment: z.string().nullable(),
    createdAt: instantSchema,
    decidedAt: instantSchema.nullable(),
  })
  .meta({ id: 'ProfileChange' });

export const profileSchema = profileValuesSchema
  .extend({
    ...personSchema.shape,
    staffCode: z.string(),
    email: z.string(),
    unitName: z.string(),
    startDate: z.iso.date(),
    pendingChange: profileChangeSchema.nullable(),
    rejectedChange: profileChangeSchema
      .nullable()
      .describe('The latest change, for 30 days after its rejection'),
    hasEligibleVerifier: z.boolean().describe('Whether another active HR administrator exists'),
  })
  .meta({ id: 'Profile' });

const queuedProfileChangeSchema = profileChangeSchema
  .extend({ owner: personSchema, unitName: z.string(), currentValues: profileValuesSchema })
  .meta({ id: 'QueuedProfileChange' });

export const profileChangeQueueSchema = createPageSchema(queuedProfileChangeSchema)
  .extend({ pendingCount: z.int() })
  .meta({ id: 'ProfileChangeQueue' });

export const profileChangeQuerySchema = createPageQuerySchema(z.tuple([z.int()]));

export type NewProfileChange = z.infer<typeof newProfileChangeSchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type QueuedProfileChange = z.infer<typeof queuedProfileChangeSchema>;
export type ProfileChangeQueue = z.infer<typeof profileChangeQueueSchema>;
export type ProfileChangeQuery = z.infer<typeof profileChangeQuerySchema>;
