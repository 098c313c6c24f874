import { t } from 'i18next';
import { z } from 'zod';

import type { ProcessOffice, StarterTemplate, UnitName } from '@/core/api/generated';
import { getLanguage, type Language } from '@/core/i18n';
import { matchesSearch } from '@/core/search';

export const STARTER_LANGUAGES: Language[] = ['en', 'vi'];

export const starterFormSchema = z.object({
  language: z.enum(STARTER_LANGUAGES),
  officeUnitIds: z.record(z.string(), z.string().min(1)),
});

export type StarterValues = z.infer<typeof starterFormSchema>;

export function listOffices(starters: StarterTemplate[]): ProcessOffice[] {
  return [...new Set(starters.flatMap((starter) => starter.offices))];
}

/** Returns the unit that has the office's name in either language, if there is exactly one. */
function findOfficeUnit(office: ProcessOffice, units: UnitName[]): UnitName | undefined {
  const officeNames = STARTER_LANGUAGES.map((lng) =>
    t(`process.starters.offices.${office}`, { lng }),
  );
  const matches = units.filter((unit) =>
    officeNames.some((name) => matchesSearch(unit.name, name)),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

export function buildStarterValues(offices: ProcessOffice[], units: UnitName[]): StarterValues {
  const officeUnitIds: StarterValues['officeUnitIds'] = {};
  for (const office of offices) officeUnitIds[office] = findOfficeUnit(office, units)?.id ?? '';
  return { language: getLanguage(), officeUnitIds };
}
