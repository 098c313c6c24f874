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
