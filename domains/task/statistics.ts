import { z } from 'zod';

import { getWeekStart, shiftDate } from '@/core/dates';

import { scopeParameterSchema } from './filters';

export const PERIOD_KINDS = ['last_30_days', 'week', 'semester', 'custom'] as const;

/** Both dates are inclusive. */
interface Period {
  from: string;
  to: string;
}

export const statisticsParametersSchema = z.object({
  scope: scopeParameterSchema,
  period: z.enum(PERIOD_KINDS).catch('last_30_days'),
});

export type StatisticsParameters = z.infer<typeof statisticsParametersSchema>;

export function getLast30Days(today: string): Period {
  return { from: shiftDate(today, -29), to: today };
}

export function getWeek(today: string): Period {
  const monday = getWeekStart(today);
  return { from: monday, to: shiftDate(monday, 6) };
}

export function formatRate(rate: number | null): string {
  return rate === null ? '—' : `${Math.round(rate * 100)}%`;
}
