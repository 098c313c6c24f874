import type { TFunction } from 'i18next';

import type { Workload } from '@/core/api/generated';

export const WORKLOAD_FIGURES = ['done', 'upcoming', 'toMakeUp'] as const;

export type WorkloadFigure = (typeof WORKLOAD_FIGURES)[number];

export function roundAmount(amount: number): number {
  return Math.round(amount * 10) / 10;
}

export function sumWorkload(workload: Workload): number {
  return WORKLOAD_FIGURES.reduce((sum, figure) => sum + workload[figure], 0);
}

export function describeAmount(t: TFunction, unit: Workload['unit'], amount: number): string {
  return t(`teaching.workload.amounts.${unit}`, { count: roundAmount(amount) });
}
