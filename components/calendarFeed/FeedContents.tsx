import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const EVENT_KINDS = [
  { kind: 'classes', icon: CalendarClock, tone: 'lecturers' },
  { kind: 'deadlines', icon: CircleCheckBig, tone: 'work' },
  { kind: 'leave', icon: TreePalm, tone: 'leave' },
] as const;

export function FeedContents(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader variant="groupLabel" title={t('calendarFeed.contents.title')} />
      <RowCard>
        {EVENT_KINDS.map(({ kind, ...appearance }) => (
          <ListRow
            key={kind}
            {...appearance}
            title={t(`calendarFeed.contents.${kind}`)}
            subtitle={t(`calendarFeed.contents.${kind}Hint`)}
          />
        ))}
      </RowCard>
    </>
  );
}
