import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { matchesSearch } from '@/core/search';
import type { UniversityFormValues } from '@/domains/calendar/forms';
import { useTimeZonesQuery } from '@/domains/calendar/queries';
import { formatTimeZoneName, formatUtcOffset } from '@/domains/calendar/timeZones';

import { Field } from '../ui/form/Field';
import { PickerButton } from '../ui/form/PickerButton';
import { ListRow } from '../ui/ListRow';
import { SearchableOptions } from '../ui/SearchableOptions';
import { useSearch } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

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
  const options = query.data?.items ?? [];
  const currentOffset = options.find(({ name }) => name === currentTimeZone)?.utcOffsetMinutes ?? 0;
  const matches = options.filter(({ name, utcOffsetMinutes }) =>
    search.term
      ? matchesSearch(`${name} ${formatUtcOffset(utcOffsetMinutes)}`, search.term)
      : utcOffsetMinutes === currentOffset,
  );
  return (
    <SearchableOptions
      searchLabel={t('calendar.university.searchTimeZones')}
      search={search}
      query={query}
    >
      {matches.slice(0, MAX_OPTION_COUNT).map(({ name, utcOffsetMinutes }) => (
        <ListRow
          key={name}
          title={formatTimeZoneName(name)}
          trailing={
            <Text variant="time" color="secondaryText">
              {formatUtcOffset(utcOffsetMinutes)}
            </Text>
          }
          isSelected={name === currentTimeZone}
          onPress={() => onSelect(name)}
        />
      ))}
    </SearchableOptions>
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
        hasChevron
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
