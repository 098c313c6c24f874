import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import type { ClassChangeSuggestions, Person } from '@/core/api/generated';
import { suggestClassChangesOptions } from '@/core/api/generated/@tanstack/react-query.gen';

import { reasonSchema, requiredValueSchema } from './forms';

export type LocalSlot = ClassChangeSuggestions['slots'][number];

export const rescheduleFormSchema = z.object({
  date: requiredValueSchema,
  startTime: requiredValueSchema,
  endTime: requiredValueSchema,
  room: z.string().trim().max(100),
  reason: reasonSchema,
});

export const substituteFormSchema = z.object({
  substituteId: z
    .custom<Person | null>()
    .pipe(z.custom<Person>(Boolean))
    .transform(({ id }) => id),
  reason: reasonSchema,
});

export function useSuggestionsQuery(sessionId: string): UseQueryResult<ClassChangeSuggestions> {
  return useQuery({
    ...suggestClassChangesOptions({ path: { id: sessionId } }),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
