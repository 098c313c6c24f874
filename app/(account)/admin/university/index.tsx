import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodTable } from '@/components/calendar/PeriodTable';
import { RowCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ValueRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useUniversityQuery } from '@/domains/calendar/queries';
import { formatTimeZoneName } from '@/domains/calendar/timeZones';
import { formatWeekdays } from '@/domains/calendar/weekdays';

export default function UniversityRoute(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const query = useUniversityQuery();
  return (
    <Screen
      title={t('calendar.university.title')}
      actions={
        query.data && (
          <IconButton
            icon={Pencil}
            label={t('actions.edit')}
            onPress={() => router.push('/admin/university/edit')}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={['card', 'rows']}>
        {({ name, timeZone, workingWeekdays, periods, quotaUnit }) => (
          <>
            <RowCard>
              <ValueRow label={t('calendar.university.name')} value={name} />
              <ValueRow
                label={t('calendar.university.timeZone')}
                value={formatTimeZoneName(timeZone)}
              />
              <ValueRow
                label={t('calendar.university.workingWeekdays')}
                value={formatWeekdays(formatters, workingWeekdays)}
              />
              <ValueRow
                label={t('calendar.university.quotaUnit')}
                value={t(`calendar.university.quotaUnits.${quotaUnit}`)}
              />
            </RowCard>
            <PeriodTable periods={periods} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
