import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Semester } from '@/core/api/generated';
import { useToday } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import {
  getSemesterPhase,
  getWeekNumber,
  type SemesterPhase,
} from '@/domains/teaching/semesterPhase';
import { spacing, type Tone } from '@/tokens';

import { Column, Row } from '../ui/Flex';
import { joinAtDashes } from '../ui/lineBreaks';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { useIsNarrow } from '../ui/windowMetrics';

const PHASE_TONES: Record<SemesterPhase, Tone> = {
  upcoming: 'lecturers',
  current: 'success',
  ended: 'neutral',
};

interface SemesterRowProps extends Pick<ListRowProps, 'isSelected' | 'onPress'> {
  semester: Semester;
}

export function SemesterRow({ semester, ...rowProps }: SemesterRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isNarrow = useIsNarrow();
  const today = useToday();
  const { start, end } = semester;
  const phase = getSemesterPhase(semester, today);
  const tone = PHASE_TONES[phase];
  const weekNumber = getWeekNumber(start, today);
  const weekCount = getWeekNumber(start, end);
  const startStyle = start.slice(0, 4) === end.slice(0, 4) ? 'short' : 'withYear';
  return (
    <ListRow
      {...rowProps}
      icon={CalendarRange}
      tone={tone}
      title={isNarrow ? joinAtDashes(semester.name) : semester.name}
      subtitle={`${formatDate(start, startStyle)} – ${formatDate(end, 'withYear')}`}
    >
      {phase === 'current' && (
        <Column style={styles.bar}>
          <ProgressBar tone={tone} fraction={weekNumber / weekCount} />
        </Column>
      )}
      <Row wrap gap="xxs" justify="space-between">
        <Text variant="chip" color={tone}>
          {t(`teaching.semesters.phases.${phase}`)}
        </Text>
        {phase === 'current' && (
          <Text variant="caption" color="secondaryText">
            {t('teaching.semesters.progress', { weekNumber, weekCount })}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: spacing.xs } });
