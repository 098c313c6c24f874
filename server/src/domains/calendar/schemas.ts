import { IANAZone } from 'luxon';
import { z } from 'zod';

import { clockTimeSchema, createTextSchema, dateSchema } from '../../core/schemas.ts';
import { quotaUnitEnum } from '../../database/schema/calendar.ts';

const MAX_PERIOD_NUMBER = 30;

export const timeZoneSchema = z
  .string()
  .max(64)
  // Newer versions of Intl accept an offset such as +07:00, whose sign PostgreSQL inverts.
  .regex(/^[A-Za-z]/, 'Expected an IANA time zone')
  .refine((timeZone) => IANAZone.isValidZone(timeZone), 'Expected an IANA time zone');

export const timeZoneOptionSchema = z
  .object({ name: z.string(), utcOffsetMinutes: z.int() })
  .meta({ id: 'TimeZoneOption' });

const periodSchema = z
  .object({
    number: z.int().min(1).max(MAX_PERIOD_NUMBER),
    start: clockTimeSchema,
    end: clockTimeSchema,
  })
  .meta({ id: 'TeachingPeriod' });

export const universitySchema = z
  .object({
    name: createTextSchema(200).min(1),
    timeZone: z.string(),
    workingWeekdays: z.array(z.int().min(1).max(7)).min(1).max(7).describe('1 is Monday'),
    periods: z.array(periodSchema).max(MAX_PERIOD_NUMBER),
    quotaUnit: z.enum(quotaUnitEnum.enumValues).describe('What teaching quotas count'),
  })
  .meta({ id: 'University' });

export const universityPatchSchema = universitySchema
  .extend({ timeZone: timeZoneSchema })
  .partial();

const holidayFieldsSchema = z.object({
  date: dateSchema,
  name: createTextSchema(200).min(1),
  isWorkingDay: z.boolean(),
});

export const holidaySchema = holidayFieldsSchema.extend({ id: z.uuid() }).meta({ id: 'Holiday' });
export const newHolidaySchema = holidayFieldsSchema.partial({ isWorkingDay: true }).extend({
  endDate: dateSchema
    .optional()
    .describe('Lists every date up to this one; the response is the first'),
});
export const holidayPatchSchema = holidayFieldsSchema.partial();

export const holidayQuerySchema = z.object({
  from: dateSchema.default('1900-01-01'),
  to: dateSchema.default('2099-12-31'),
});

export const calendarDaySchema = z
  .object({
    date: z.iso.date(),
    dayType: z.enum(['working', 'rest', 'holiday']).meta({ id: 'DayType' }),
    holidayName: z.string().nullable(),
  })
  .meta({ id: 'CalendarDay' });

export type University = z.infer<typeof universitySchema>;
export type TeachingPeriod = z.infer<typeof periodSchema>;
export type TimeZoneOption = z.infer<typeof timeZoneOptionSchema>;
export type Holiday = z.infer<typeof holidaySchema>;
export type NewHoliday = z.infer<typeof newHolidaySchema>;
export type CalendarDay = z.infer<typeof calendarDaySchema>;
export type DayType = CalendarDay['dayType'];
