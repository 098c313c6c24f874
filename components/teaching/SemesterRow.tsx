import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Semester } from '@/core/api/generated';
import { useToday } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import { getSemesterPhase, type SemesterPhase } from '@/domains/teaching/semesterPhase';
import type { Tone } from '@/tokens';

import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Text } from '../ui/Text';

const PHASE_TONES: Record<SemesterPhase, Tone> = {
  upcoming: 'lecturers',
  current: 'success',
  ended: 'neutral',
};

interface SemesterRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  semester: Semester;
}

export function SemesterRow({ semester, ...rowProps }: SemesterRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const phase = getSemesterPhase(semester, useToday());
  return (
    <ListRow
      {...rowProps}
      icon={CalendarRange}
      tone={PHASE_TONES[phase]}
      title={semester.name}
      subtitle={`${formatDate(semester.start, 'withYear')} – ${formatDate(semester.end, 'withYear')}`}
    >
      <Text variant="chip" color={PHASE_TONES[phase]}>
        {t(`teaching.semesters.phases.${phase}`)}
      </Text>
    </ListRow>
  );
}
