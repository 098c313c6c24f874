import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useServices } from '@/core/runtime';
import type { DatePickerProps } from '@/core/services';

import { type Choice, ChoiceChips } from '../ChoiceChips';
import { type BoundFieldProps, Field } from './Field';
import { PickerButton } from './PickerButton';

const DEFAULT_INITIAL_TIME = '08:00';

interface DateFieldProps<Values extends FieldValues, Output>
  extends
    BoundFieldProps<Values, Output>,
    Partial<Pick<DatePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>> {
  shortcuts?: Choice<string>[];
  /** The `HH:mm` at which the picker opens while the field is empty. */
  initialTime?: string;
  /** Runs after the form's value has changed, for fields that follow this one. */
  onSelect?: (value: string) => void;
}

/** Holds `YYYY-MM-DD`, or `HH:mm` with `mode="time"`. The empty string means no value. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  mode = 'date',
  minimumDate,
  maximumDate,
  shortcuts,
  initialTime = DEFAULT_INITIAL_TIME,
  onSelect,
  ...labelProps
}: DateFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value;
  const isDate = mode === 'date';
  const initialDate = minimumDate && minimumDate > today ? minimumDate : today;

  function selectValue(nextValue: string): void {
    setIsPickerOpen(false);
    field.onChange(nextValue);
    onSelect?.(nextValue);
  }

  function formatValue(): string {
    if (!isDate) return value;
    return formatDate(value, value.slice(0, 4) === today.slice(0, 4) ? 'default' : 'withYear');
  }

  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      {shortcuts && (
        <ChoiceChips
          label={labelProps.label}
          choices={shortcuts}
          value={value}
          onChange={selectValue}
        />
      )}
      <PickerButton
        label={labelProps.label}
        icon={isDate ? Calendar : Clock}
        valueText={value ? formatValue() : undefined}
        placeholder={t(isDate ? 'dates.pickDate' : 'dates.pickTime')}
        hasError={fieldState.invalid}
        onPress={() => setIsPickerOpen(true)}
        onClear={labelProps.isOptional ? () => selectValue('') : undefined}
      />
      {isPickerOpen && (
        <DatePicker
          mode={mode}
          title={labelProps.label}
          value={value || (isDate ? initialDate : initialTime)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectValue}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
