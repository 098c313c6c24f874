import { z } from 'zod';

import { createTextSchema } from '../../core/schemas.ts';

export const fileNameSchema = createTextSchema(255).min(1);

export const storedFileSchema = z
  .object({ id: z.uuid(), name: z.string(), mimeType: z.string(), sizeBytes: z.int() })
  .meta({ id: 'StoredFile' });

export const fileReferenceSchema = z.object({ fileId: z.uuid() });

export type StoredFile = z.infer<typeof storedFileSchema>;
