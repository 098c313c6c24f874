import { z } from 'zod';

/** A staff member as other records show them. */
export const personSchema = z
  .object({
    id: z.uuid(),
    fullName: z.string(),
    avatarPath: z.string().nullable().describe('The API path that serves the photo'),
  })
  .meta({ id: 'Person' });

export type Person = z.infer<typeof personSchema>;
