import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TimeZoneOption } from '@/core/api/generated';
import { matchesSearch } from '@/core/search';
import type { UniversityFormValues } from '@/domains/calendar/forms';
import { useTimeZonesQuery } from '@/domains/calendar/queries';
import { formatTimeZoneName, formatUtcOffset } from '@/domains/calendar/timeZones';

import { RowCard } from '../ui/Card';
import { Field } from '../ui/form/Field';
import { PickerButton } from '../ui/form/PickerButton';
import { ListRow } from '../ui/ListRow';
import { NoMatches } from '../ui/NoMatches';
import { QueryState } from '../ui/QueryState';
import { SearchField, useSearch } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

const MAX_OPTION_COUNT = 40;

interface TimeZoneOptionsProps {
  currentTimeZone: string;
  onSelect: (timeZone: string) => void;
}

/** Lists the zones that share the current offset until a search is typed. */
function TimeZoneOptions({ currentTimeZone, onSelect }: TimeZoneOptionsProps): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useTimeZonesQuery();

  function renderOptions(options: TimeZoneOption[]): ReactNode {
    const currentOffset =
      options.find(({ name }) => name === currentTimeZone)?.utcOffsetMinutes ?? 0;
    const matches = options.filter(({ name, utcOffsetMinutes }) =>
      search.term
        ? matchesSearch(`${name} ${formatUtcOffset(utcOffsetMinutes)}`, search.term)
        : utcOffsetMinutes === currentOffset,
    );
    if (matches.length === 0) return <NoMatches onClear={() => search.setText('')} />;
    return (
      <RowCard>
        {matches.slice(0, MAX_OPTION_COUNT).map(({ name, utcOffsetMinutes }) => (
          <ListRow
            key={name}
            title={formatTimeZoneName(name)}
            subtitle={formatUtcOffset(utcOffsetMinutes)}
            onPress={() => onSelect(name)}
          />
        ))}
      </RowCard>
    );
  }

  return (
    <>
      <SearchField label={t('calendar.university.searchTimeZones')} search={search} />
      <QueryState query={query}>{({ items }) => renderOptions(items)}</QueryState>
    </>
  );
}

export function TimeZoneField({ control }: { control: Control<UniversityFormValues> }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  const label = t('calendar.university.timeZone');

  function selectTimeZone(timeZone: string): void {
    setIsOpen(false);
    field.onChange(timeZone);
  }

  return (
    <Field
      label={label}
      hint={t('calendar.university.timeZoneHint')}
      error={fieldState.error?.message}
    >
      <PickerButton
        label={label}
        icon={Globe}
        valueText={formatTimeZoneName(field.value)}
        placeholder={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet isFullHeight title={label} onClose={() => setIsOpen(false)}>
          <TimeZoneOptions currentTimeZone={field.value} onSelect={selectTimeZone} />
        </Sheet>
      )}
    </Field>
  );
}
