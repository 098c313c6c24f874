import { t } from 'i18next';
import { z } from 'zod';

const emailSchema = z.string().trim().pipe(z.email());
const passwordSchema = z.string().min(1).max(128);

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const resetSchema = z.object({ email: emailSchema });

export const passwordChangeSchema = z
  .object({
    currentPassword: passwordSchema,
    newPassword: passwordSchema.min(8),
    confirmation: passwordSchema,
  })
  .refine(({ newPassword, confirmation }) => newPassword === confirmation, {
    path: ['confirmation'],
    error: () => t('auth.change.mismatch'),
  });

export type SignInValues = z.infer<typeof signInSchema>;
export type ResetValues = z.infer<typeof resetSchema>;
export type PasswordChangeValues = z.infer<typeof passwordChangeSchema>;
