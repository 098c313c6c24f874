import { z } from 'zod';

import { defineJob } from '../../core/jobs.ts';
import { languageSchema } from '../../core/language.ts';

const passwordMailRequestSchema = z.object({
  staffId: z.uuid(),
  purpose: z.enum(['reset', 'invitation']),
  language: languageSchema,
});

export type PasswordMailRequest = z.infer<typeof passwordMailRequestSchema>;
export type PasswordLinkPurpose = PasswordMailRequest['purpose'];

/** The handler generates the token, so the job table never holds one. */
export const sendPasswordMailJob = defineJob('sendPasswordMail', passwordMailRequestSchema);
