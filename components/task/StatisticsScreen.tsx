import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToday } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useTaskStatisticsQuery } from '@/domains/task/queries';
import {
  getLast30Days,
  getWeek,
  PERIOD_KINDS,
  type StatisticsParameters,
} from '@/domains/task/statistics';
import { useSemestersQuery } from '@/domains/teaching/semesterQueries';

import { ChoiceChips } from '../ui/ChoiceChips';
import { Column, Row } from '../ui/Flex';
import { DateField } from '../ui/form/DateField';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ScopeTabs } from './ScopeTabs';
import { StatisticsReport } from './StatisticsReport';

/** Fits a Vietnamese date on one line. */
const MIN_DATE_FIELD_WIDTH = 160;

export function StatisticsScreen({ defaults }: { defaults: StatisticsParameters }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const [scope, setScope] = useState(defaults.scope);
  const [requestedKind, setRequestedKind] = useState(defaults.period);
  const semester = useSemestersQuery().data?.items.find(({ isDefault }) => isDefault);
  const { control, setValue } = useForm({ defaultValues: getLast30Days(today) });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });

  const periods = {
    last_30_days: getLast30Days(today),
    week: getWeek(today),
    semester: semester && { from: semester.start, to: semester.end },
    custom: { from, to },
  };
  const availableKinds = PERIOD_KINDS.filter((value) => periods[value]);
  const kind = availableKinds.includes(requestedKind) ? requestedKind : 'last_30_days';
  const period = periods[kind] ?? periods.last_30_days;
  const query = useTaskStatisticsQuery({ scope, ...period });

  return (
    <Screen
      title={t('task.statistics.title')}
      eyebrow={formatDateRange(period.from, period.to)}
      onRefresh={query.refetch}
    >
      <ScopeTabs value={scope} onChange={setScope} />
      <ChoiceChips
        fill
        label={t('task.statistics.period')}
        choices={availableKinds.map((value) => ({
          value,
          label: t(`task.statistics.periods.${value}`),
        }))}
        value={kind}
        onChange={setRequestedKind}
      />
      {kind === 'semester' && <Text variant="label">{semester?.name}</Text>}
      {kind === 'custom' && (
        <Row wrap align="flex-start">
          <Column style={styles.dateField}>
            <DateField
              control={control}
              name="from"
              label={t('task.statistics.from')}
              onSelect={(date) => setValue('to', date > to ? date : to)}
            />
          </Column>
          <Column style={styles.dateField}>
            <DateField
              control={control}
              name="to"
              label={t('task.statistics.to')}
              onSelect={(date) => setValue('from', date < from ? date : from)}
            />
          </Column>
        </Row>
      )}
      <QueryState query={query} skeleton={['ring', 'tiles', 'tiles']}>
        {(statistics) => <StatisticsReport scope={scope} statistics={statistics} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ dateField: { flexGrow: 1, flexBasis: MIN_DATE_FIELD_WIDTH } });
