import { t } from 'i18next';
import { z } from 'zod';

import type { ProfileValues } from '@/core/api/generated';

const OPTIONAL_PHONE_PATTERN = /^(\+?[\d\s().-]{6,})?$/;

export const profileFormSchema = z.object({
  fullName: z.string().trim().min(1).max(200),
  dateOfBirth: z.string(),
  phone: z
    .string()
    .trim()
    .max(50)
    .regex(OPTIONAL_PHONE_PATTERN, { error: () => t('profile.form.invalidPhone') }),
  address: z.string().trim().max(500),
  degree: z.string().trim().max(200),
  title: z.string().trim().max(200),
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;
export type ProfileField = keyof ProfileValues;

/** In display order. */
export const PROFILE_FIELDS: ProfileField[] = profileFormSchema.keyof().options;

export function buildProfileFormValues(values: ProfileValues): ProfileFormValues {
  const { fullName, dateOfBirth, phone, address, degree, title } = values;
  return { fullName, dateOfBirth: dateOfBirth ?? '', phone, address: address ?? '', degree, title };
}

/** Omits untouched fields, so that a correction by HR in the meantime is not proposed back. */
export function getEditedFields(
  initialValues: ProfileValues,
  formValues: ProfileFormValues,
): Partial<ProfileValues> {
  const values: ProfileValues = {
    ...formValues,
    dateOfBirth: formValues.dateOfBirth || null,
    address: formValues.address || null,
  };
  const editedFields = PROFILE_FIELDS.filter((field) => values[field] !== initialValues[field]);
  return Object.fromEntries(editedFields.map((field) => [field, values[field]]));
}
