import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/core/i18n/useFormatters';
import {
  ALL_FILTERS_RESET,
  countActiveFilters,
  DUE_FILTERS,
  FILTER_RESETS,
  type FilterChange,
  TASK_STATUSES,
  type TaskFilters,
} from '@/domains/task/filters';

import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/ChoiceChips';
import { FilterSheet } from '../ui/FilterSheet';
import { Row } from '../ui/Flex';
import { Field } from '../ui/form/Field';
import { PickerButton } from '../ui/form/PickerButton';
import { AssigneeFilterSheet } from './AssigneeFilterSheet';

export interface FilterProps {
  filters: TaskFilters;
  onChange: (change: FilterChange) => void;
}

function AssigneeFilter({ filters, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={t('task.fields.assignee')}>
      <PickerButton
        hasChevron
        label={t('task.fields.assignee')}
        icon={User}
        valueText={filters.assigneeName}
        placeholder={t('filters.all')}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(FILTER_RESETS.assigneeId)}
      />
      {isOpen && (
        <AssigneeFilterSheet
          selectedId={filters.assigneeId}
          onSelect={(assigneeId, assigneeName) => {
            setIsOpen(false);
            onChange({ assigneeId, assigneeName });
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export function TaskFilterSheet({ filters, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const allChoice = { value: undefined, label: t('filters.all') };
  const statuses = TASK_STATUSES.map((value) => ({ value, label: t(`task.statuses.${value}`) }));
  const dueFilters = DUE_FILTERS.map((value) => ({ value, label: t(`task.urgencies.${value}`) }));
  return (
    <FilterSheet
      activeFilterCount={countActiveFilters(filters)}
      onClear={() => onChange(ALL_FILTERS_RESET)}
    >
      <Field label={t('task.fields.status')}>
        <ChoiceChips
          label={t('task.fields.status')}
          choices={[allChoice, ...statuses]}
          value={filters.status}
          onChange={(status) => onChange({ status })}
        />
      </Field>
      <Field label={t('task.fields.dueDate')}>
        <ChoiceChips
          label={t('task.fields.dueDate')}
          choices={[allChoice, ...dueFilters]}
          value={filters.due}
          onChange={(due) => onChange({ due })}
        />
      </Field>
      {filters.scope === 'unit' && <AssigneeFilter filters={filters} onChange={onChange} />}
    </FilterSheet>
  );
}

/** A button per active filter, which removes it. */
export function ActiveFilters({ filters, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { status, due, assigneeName, from, to } = filters;
  if (countActiveFilters(filters) === 0) return null;

  const renderFilter = (name: string, reset: FilterChange): ReactNode => (
    <Button
      variant="contrast"
      size="small"
      icon={X}
      label={name}
      accessibilityLabel={t('task.list.removeFilter', { name })}
      onPress={() => onChange(reset)}
    />
  );
  return (
    <Row wrap>
      {status && renderFilter(t(`task.statuses.${status}`), FILTER_RESETS.status)}
      {due && renderFilter(t(`task.urgencies.${due}`), FILTER_RESETS.due)}
      {assigneeName ? renderFilter(assigneeName, FILTER_RESETS.assigneeId) : null}
      {from && to ? renderFilter(formatDateRange(from, to), FILTER_RESETS.period) : null}
    </Row>
  );
}
