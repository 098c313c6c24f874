import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeachingPeriod } from '@/core/api/generated';
import { getDurationMinutes } from '@/domains/calendar/periods';
import { getDayPeriod } from '@/domains/home/dayPeriod';

import { RowCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { PeriodSheet } from './PeriodSheet';

const DAY_PERIOD_APPEARANCES = {
  morning: { icon: Sunrise, tone: 'work' },
  afternoon: { icon: Sun, tone: 'lecturers' },
  evening: { icon: Moon, tone: 'processes' },
} as const;

export function PeriodTable({ periods }: { periods: TeachingPeriod[] }): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ period?: TeachingPeriod } | null>(null);
  const addAction = { icon: Plus, label: t('calendar.periods.add'), onPress: () => setSheet({}) };
  const hasPeriods = periods.length > 0;
  return (
    <>
      {hasPeriods ? (
        <>
          <SectionHeader title={t('calendar.periods.title')} action={addAction} />
          <RowCard>
            {periods.map((period) => (
              <ListRow
                key={period.number}
                {...DAY_PERIOD_APPEARANCES[getDayPeriod(period.start)]}
                title={t('calendar.periods.name', { number: period.number })}
                subtitle={t('calendar.periods.duration', { minutes: getDurationMinutes(period) })}
                trailing={<Text variant="time">{`${period.start}–${period.end}`}</Text>}
                onPress={() => setSheet({ period })}
              />
            ))}
          </RowCard>
        </>
      ) : (
        <EmptyState
          icon={Timer}
          title={t('calendar.periods.emptyTitle')}
          message={t('calendar.periods.emptyMessage')}
          action={addAction}
        />
      )}
      {sheet && (
        <PeriodSheet periods={periods} period={sheet.period} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
