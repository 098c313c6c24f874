import { t } from 'i18next';

import type { ProcessGroup, ProcessTemplate } from '@/core/api/generated';
import { matchesSearch } from '@/core/search';

export const PROCESS_GROUPS: ProcessGroup[] = ['proposal', 'professional', 'administrative'];

function getSectionIndex({ archived, group }: ProcessTemplate): number {
  return archived ? PROCESS_GROUPS.length : PROCESS_GROUPS.indexOf(group);
}

/** Returns the matches ordered by group, with archived templates last. */
export function searchTemplates(
  templates: ProcessTemplate[],
  term: string | undefined,
): ProcessTemplate[] {
  return templates
    .filter(({ name, description, group }) =>
      matchesSearch(`${name} ${description} ${t(`process.groups.${group}`)}`, term),
    )
    .sort((first, second) => getSectionIndex(first) - getSectionIndex(second));
}
