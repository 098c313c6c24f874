import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RequestFilters } from '@/domains/request/queries';

import { ChoiceChips } from '../ui/ChoiceChips';
import { FilterSheet } from '../ui/FilterSheet';
import { Field } from '../ui/form/Field';
import { REQUEST_KINDS } from './requestAppearance';

const KINDS = [...REQUEST_KINDS, 'leave_cancellation'] as const;
const STATUSES = ['pending', 'approved', 'rejected', 'withdrawn'] as const;

interface RequestFilterSheetProps {
  filters: RequestFilters;
  onChange: (filters: RequestFilters) => void;
}

export function RequestFilterSheet({ filters, onChange }: RequestFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const allChoice = { value: undefined, label: t('filters.all') };
  return (
    <FilterSheet
      activeFilterCount={Object.values(filters).filter(Boolean).length}
      onClear={() => onChange({})}
    >
      <Field label={t('request.filters.kind')}>
        <ChoiceChips<RequestFilters['kind']>
          label={t('request.filters.kind')}
          choices={[
            allChoice,
            ...KINDS.map((value) => ({ value, label: t(`request.kinds.${value}`) })),
          ]}
          value={filters.kind}
          onChange={(kind) => onChange({ ...filters, kind })}
        />
      </Field>
      <Field label={t('request.filters.status')}>
        <ChoiceChips<RequestFilters['status']>
          label={t('request.filters.status')}
          choices={[
            allChoice,
            ...STATUSES.map((value) => ({ value, label: t(`request.statuses.${value}`) })),
          ]}
          value={filters.status}
          onChange={(status) => onChange({ ...filters, status })}
        />
      </Field>
    </FilterSheet>
  );
}
