import { z } from 'zod';

import { emailSchema } from '../../core/schemas.ts';
import { roleEnum } from '../../database/schema/staff.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

const tokenSchema = z.string().min(1).max(256);
const existingPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const loginSchema = z.object({ email: emailSchema, password: existingPasswordSchema });
export const refreshSchema = z.object({ refreshToken: tokenSchema });
export const resetSchema = z.object({ email: emailSchema });
export const resetConfirmationSchema = z.object({
  token: tokenSchema,
  password: newPasswordSchema,
});
export const passwordChangeSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});

export const sessionTokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), staffId: z.uuid() })
  .meta({ id: 'SessionTokens' });

export const roleSchema = z.enum(roleEnum.enumValues).meta({ id: 'Role' });

export const accountSchema = z
  .object({
    id: z.uuid().describe('The staff id'),
    fullName: z.string(),
    avatarPath: z.string().nullable(),
    email: z.string(),
    title: z.string(),
    role: roleSchema,
    unitId: z.uuid(),
    unitName: z.string(),
    headedUnitIds: z.array(z.uuid()),
    universityName: z.string(),
    timeZone: z.string(),
  })
  .meta({ id: 'Account' });

export type Login = z.infer<typeof loginSchema>;
export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type SessionTokens = z.infer<typeof sessionTokensSchema>;
export type Account = z.infer<typeof accountSchema>;
