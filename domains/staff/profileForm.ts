import type { ProfileValues } from '@/core/api/generated';

import { staffFormSchema } from './forms';

export const profileFormSchema = staffFormSchema.pick({
  fullName: true,
  dateOfBirth: true,
  phone: true,
  address: true,
  degree: true,
  title: true,
});

export type ProfileField = keyof ProfileValues;

export const PROFILE_FIELDS: ProfileField[] = profileFormSchema.keyof().options;

/** Omits untouched fields, so that a correction by HR in the meantime is not proposed back. */
export function getEditedFields(
  initialValues: ProfileValues,
  values: ProfileValues,
): Partial<ProfileValues> {
  const editedFields = PROFILE_FIELDS.filter((field) => values[field] !== initialValues[field]);
  return Object.fromEntries(editedFields.map((field) => [field, values[field]]));
}
