import { type Href, router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminSummary, SetupStep } from '@/core/api/generated';

import type { Appearance } from '../ui/appearance';
import { Button } from '../ui/Button';
import { Card, RowCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';

const STEPS: Record<SetupStep, Appearance & { href: Href }> = {
  campus_points: { icon: MapPin, tone: 'hr', href: '/admin/units?filter=noCampus' },
  staff: { icon: Users, tone: 'hr', href: '/admin/import/staff' },
  unit_heads: { icon: Building, tone: 'hr', href: '/admin/units?filter=noHead' },
  second_hr_admin: { icon: ShieldCheck, tone: 'primary', href: '/admin/staff' },
  invitations: { icon: Send, tone: 'leave', href: '/admin/staff?accountStatus=uninvited' },
  holidays: { icon: PartyPopper, tone: 'work', href: '/admin/holidays' },
  semester: { icon: CalendarRange, tone: 'lecturers', href: '/admin/semesters' },
  timetable: { icon: CalendarClock, tone: 'lecturers', href: '/admin/import/timetable' },
};

/** The next step on the blue card and the other open ones below it. */
export function SetupChecklist({ summary }: { summary: AdminSummary }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { checklist } = summary;
  const [nextItem, ...laterItems] = checklist.filter(({ isDone }) => !isDone);
  if (!nextItem) return null;
  const doneCount = checklist.filter(({ isDone }) => isDone).length;
  const listedItems = isExpanded ? checklist : laterItems;

  function describeOpenStep(step: SetupStep): string {
    switch (step) {
      case 'campus_points':
        return t('admin.setup.hints.campus_points', { count: summary.unitWithoutCampusCount });
      case 'unit_heads':
        return t('admin.setup.hints.unit_heads', { count: summary.unitWithoutHeadCount });
      default:
        return t(`admin.setup.hints.${step}`);
    }
  }

  return (
    <>
      <Card variant="hero">
        <Row wrap justify="space-between">
          <StatusChip tone="onFill" icon={ListChecks} label={t('admin.setup.title')} />
          <Text variant="eyebrow" color="onFill">
            {t('admin.setup.progress', { doneCount, stepCount: checklist.length })}
          </Text>
        </Row>
        <Column gap="xxs">
          <Text role="heading" variant="heroTitle" color="onFill">
            {t(`admin.setup.steps.${nextItem.step}`)}
          </Text>
          <Text color="onFillSecondary">{describeOpenStep(nextItem.step)}</Text>
        </Column>
        <ProgressBar tone="onFill" fraction={doneCount / checklist.length} />
        <Row align="stretch">
          <Button
            fill
            variant="onFill"
            label={t('admin.setup.continue')}
            onPress={() => router.push(STEPS[nextItem.step].href)}
          />
          {doneCount > 0 && (
            <Button
              variant="onFillSecondary"
              label={t(isExpanded ? 'admin.setup.showOpen' : 'admin.setup.showAll')}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </Row>
      </Card>
      {listedItems.length > 0 && (
        <RowCard>
          {listedItems.map(({ step, isDone }) => (
            <ListRow
              key={step}
              icon={isDone ? Check : STEPS[step].icon}
              tone={isDone ? 'success' : STEPS[step].tone}
              title={t(`admin.setup.steps.${step}`)}
              subtitle={isDone ? t('admin.setup.done') : describeOpenStep(step)}
              onPress={() => router.push(STEPS[step].href)}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}
