import { z } from 'zod';

import { createPageQuerySchema, createPageSchema } from '../../core/pagination.ts';
import { personSchema } from '../../core/person.ts';
import {
  createTextSchema,
  dateSchema,
  idempotencyKeySchema,
  instantSchema,
} from '../../core/schemas.ts';
import { profileChangeStatusEnum } from '../../database/schema/profile.ts';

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
  fields: z
    .strictObject({
      fullName: createTextSchema(200).min(1),
      phone: createTextSchema(50),
      title: createTextSchema(200),
      degree: createTextSchema(200),
      dateOfBirth: dateSchema.nullable(),
      address: createTextSchema(500).nullable(),
    })
    .partial(),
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
