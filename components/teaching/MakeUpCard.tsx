import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkloadSession } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { openClassChangeForm } from './classChangeActions';
import { CourseHeading } from './CourseHeading';
import { buildTimeSlot, SlotChange } from './SlotChange';

/** A class that leave has cancelled, with the ways to rearrange it. */
export function MakeUpCard({ session }: { session: WorkloadSession }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { id, course, pendingRequestId, allowedChanges } = session;
  const oldSlot = buildTimeSlot(formatters, session);
  return (
    <Card>
      <CourseHeading course={course} detail={session.sectionCode} />
      <SlotChange
        oldSide={oldSlot}
        placeholder={t(
          pendingRequestId ? 'teaching.change.states.requested' : 'teaching.change.noSlot',
        )}
      />
      {pendingRequestId !== null && (
        <Button
          size="small"
          variant="secondary"
          label={t('teaching.change.openRequest')}
          onPress={() => router.push(`/requests/${pendingRequestId}`)}
        />
      )}
      {allowedChanges.length > 0 && (
        <Row align="stretch">
          {allowedChanges.map((type, index) => (
            <Button
              key={type}
              fill
              size="small"
              variant={index === 0 ? 'contrast' : 'secondary'}
              label={t(`teaching.change.actions.${type}`)}
              accessibilityLabel={joinMetadata(
                t(`teaching.change.actions.${type}`),
                course,
                formatters.formatDate(oldSlot.date),
              )}
              onPress={() => openClassChangeForm(id, type)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
