import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnitName } from '@/core/api/generated';
import { useUnitNamesQuery } from '@/domains/staff/directoryQueries';

import { ChoiceChips } from '../ui/ChoiceChips';
import { Field } from '../ui/form/Field';

interface UnitChoiceState {
  units: UnitName[];
  unitId: string | undefined;
  setUnitId: (unitId: string) => void;
}

export function useUnitChoice(unitIds: string[]): UnitChoiceState {
  const [unitId, setUnitId] = useState(unitIds[0]);
  const units = useUnitNamesQuery().data?.items.filter(({ id }) => unitIds.includes(id)) ?? [];
  return { units, unitId, setUnitId };
}

/** Lets the head of several units choose whose members a picker lists. */
export function UnitChoice({ units, unitId, setUnitId }: UnitChoiceState): ReactNode {
  const { t } = useTranslation();
  if (units.length < 2) return null;
  return (
    <Field label={t('task.form.memberOf')}>
      <ChoiceChips
        label={t('task.form.memberOf')}
        choices={units.map(({ id, name }) => ({ value: id, label: name }))}
        value={unitId}
        onChange={setUnitId}
      />
    </Field>
  );
}
