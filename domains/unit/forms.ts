import { t } from 'i18next';
import { z } from 'zod';

import type { AdditionalCampus, Person, Unit } from '@/core/api/generated';
import { numberTextSchema, requiredValueSchema } from '@/core/formSchemas';

import { formatCampusPoint, parseCampusPoint } from './campusPoint';

export const ATTENDANCE_MODES = ['fixed', 'timetable'] as const;
const DEFAULT_RADIUS_M = 200;

const radiusTextSchema = numberTextSchema.pipe(z.int().min(10).max(50_000));

/** Parses the text of a `CampusPointField`. */
export const campusPointTextSchema = z
  .string()
  .trim()
  .min(1)
  .transform((text, context) => {
    const point = parseCampusPoint(text);
    if (!point) context.addIssue({ code: 'custom', message: t('unit.form.campusPointInvalid') });
    return point ?? z.NEVER;
  });

export const unitFormSchema = z
  .object({
    name: z.string().trim().min(1).max(200),
    head: z.custom<Person | null>(),
    campusPoint: campusPointTextSchema,
    radiusM: radiusTextSchema,
    campuses: z.custom<Unit['campuses']>(),
    attendanceMode: z.enum(ATTENDANCE_MODES),
    lateThreshold: requiredValueSchema,
    morningEndTime: requiredValueSchema,
    afternoonStartTime: requiredValueSchema,
    workdayEndTime: z.string().transform((time) => time || null),
  })
  .transform(({ head, campusPoint, campuses, ...fields }) => ({
    ...fields,
    headStaffId: head?.id ?? null,
    campusLat: campusPoint.lat,
    campusLng: campusPoint.lng,
    campusIds: listCampusIds(campuses),
  }));

export const campusFormSchema = z
  .object({
    name: z.string().trim().min(1).max(100),
    campusPoint: campusPointTextSchema,
    radiusM: radiusTextSchema,
  })
  .transform(({ campusPoint, ...fields }) => ({ ...fields, ...campusPoint }));

export type CampusFormOutput = z.output<typeof campusFormSchema>;
export type UnitFormValues = z.input<typeof unitFormSchema>;
export type UnitFormOutput = z.output<typeof unitFormSchema>;

/** Returns the empty string for a unit without a campus point. */
export function getCampusPointText({ campusLat: lat, campusLng: lng }: Partial<Unit>): string {
  return typeof lat === 'number' && typeof lng === 'number' ? formatCampusPoint({ lat, lng }) : '';
}

export function getUnitFormValues(unit: Partial<Unit>): UnitFormValues {
  return {
    name: unit.name ?? '',
    head: unit.head ?? null,
    campusPoint: getCampusPointText(unit),
    radiusM: String(unit.radiusM ?? DEFAULT_RADIUS_M),
    campuses: unit.campuses ?? [],
    attendanceMode: unit.attendanceMode ?? 'fixed',
    lateThreshold: unit.lateThreshold ?? '07:30',
    morningEndTime: unit.morningEndTime ?? '11:30',
    afternoonStartTime: unit.afternoonStartTime ?? '13:00',
    workdayEndTime: unit.workdayEndTime ?? '',
  };
}

export function listCampusIds(campuses: Unit['campuses']): string[] {
  return campuses.map(({ id }) => id).sort();
}

export function getCampusFormValues(
  campus: AdditionalCampus | undefined,
): z.input<typeof campusFormSchema> {
  return {
    name: campus?.name ?? '',
    campusPoint: campus ? formatCampusPoint(campus) : '',
    radiusM: String(campus?.radiusM ?? DEFAULT_RADIUS_M),
  };
}
