import { z } from 'zod';

import { createPageQuerySchema } from '../../core/pagination.ts';
import {
  createTextSchema,
  idempotencyKeySchema,
  instantSchema,
  searchSchema,
} from '../../core/schemas.ts';
import { fileNameSchema, storedFileSchema } from '../file/schemas.ts';

const courseTextSchema = createTextSchema(200);

export const documentPatchSchema = z.object({
  name: fileNameSchema.optional(),
  course: courseTextSchema
    .nullable()
    .transform((course) => course || null)
    .optional(),
});

export const newDocumentSchema = documentPatchSchema.extend({
  fileId: z.uuid(),
  idempotencyKey: idempotencyKeySchema.optional(),
});

export const documentQuerySchema = createPageQuerySchema(
  z.tuple([z.boolean(), courseTextSchema, fileNameSchema, z.uuid()]),
).extend({
  course: courseTextSchema.optional().describe('Empty for the documents without a course'),
  search: searchSchema.optional(),
});

export const documentSchema = storedFileSchema
  .extend({
    staffId: z.uuid(),
    course: z.string().nullable(),
    path: z.string().describe('The API path that serves the content'),
    uploadedAt: instantSchema,
  })
  .meta({ id: 'Document' });

export const documentCourseSchema = z
  .object({ course: z.string().nullable(), documentCount: z.int(), sizeBytes: z.int() })
  .meta({ id: 'DocumentCourse' });

export type DocumentPatch = z.infer<typeof documentPatchSchema>;
export type NewDocument = z.infer<typeof newDocumentSchema>;
export type DocumentQuery = z.infer<typeof documentQuerySchema>;
export type Document = z.infer<typeof documentSchema>;
export type DocumentCourse = z.infer<typeof documentCourseSchema>;
