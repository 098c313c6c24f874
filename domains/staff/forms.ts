import { z } from 'zod';

import type { Role, StaffMember } from '@/core/api/generated';
import { requiredValueSchema } from '@/core/formSchemas';

export const ROLES = ['lecturer', 'approver', 'hr_admin'] as const satisfies Role[];

export const staffFormSchema = z.object({
  fullName: z.string().trim().min(1).max(200),
  email: z.string().trim().toLowerCase().pipe(z.email()),
  staffCode: z.string().trim().min(1).max(50),
  unitId: requiredValueSchema,
  role: z.enum(ROLES),
  startDate: requiredValueSchema,
  title: z.string().trim().max(200),
  degree: z.string().trim().max(200),
  phone: z.string().trim().max(50),
  dateOfBirth: z.string().transform((date) => date || null),
  address: z
    .string()
    .trim()
    .max(500)
    .transform((address) => address || null),
  sendInvitation: z.boolean(),
});

type StaffFormValues = z.input<typeof staffFormSchema>;
export type StaffFormOutput = z.output<typeof staffFormSchema>;

export function getStaffFormValues(member: Partial<StaffMember>): StaffFormValues {
  return {
    fullName: member.fullName ?? '',
    email: member.email ?? '',
    staffCode: member.staffCode ?? '',
    unitId: member.unitId ?? '',
    role: member.role ?? 'lecturer',
    startDate: member.startDate ?? '',
    title: member.title ?? '',
    degree: member.degree ?? '',
    phone: member.phone ?? '',
    dateOfBirth: member.dateOfBirth ?? '',
    address: member.address ?? '',
    sendInvitation: true,
  };
}
