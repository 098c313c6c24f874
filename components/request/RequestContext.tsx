import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColleagueAbsence, ExplanationRequest, StaffRequest } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { sizes } from '@/tokens';

import { CheckTimeTiles } from '../attendance/CheckTimeTiles';
import { RecordChips } from '../attendance/RecordChips';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { ClassChangeContext } from './ClassChangeContext';
import { CoveredSessions } from './CoveredSessions';
import { ProjectionBar } from './ProjectionBar';

interface AbsenceListProps {
  absences: ColleagueAbsence[];
  limit: number;
}

function AbsenceList({ absences, limit }: AbsenceListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const color = absences.length > 0 ? 'warning' : 'secondaryText';
  return (
    <Column gap="sm">
      <Row>
        <Icon icon={Users} color={color} size={sizes.smallIcon} />
        <Text variant="eyebrow" color={color} fill>
          {t(absences.length > 0 ? 'approval.colleaguesAway' : 'approval.nobodyAway')}
        </Text>
      </Row>
      {absences.slice(0, limit).map(({ id, person, from, to, isApproved }) => (
        <Row key={id} accessible>
          <Avatar person={person} size={sizes.smallAvatar} />
          <Row fill wrap gap="xxs" justify="space-between">
            <Text variant="eyebrow">{person.fullName}</Text>
            <Text variant="detail" color="secondaryText">
              {joinMetadata(
                formatDateRange(from, to),
                !isApproved && t('request.statuses.pending'),
              )}
            </Text>
          </Row>
        </Row>
      ))}
      {absences.length > limit && (
        <Text variant="detail" color="secondaryText">
          {t('approval.moreAbsences', { absenceCount: absences.length - limit })}
        </Text>
      )}
    </Column>
  );
}

function ExplainedDay({
  request: { record, payload },
}: {
  request: ExplanationRequest;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { addedWorkDate, addedWorkHours: hours } = payload;
  if (!record && !addedWorkDate) return null;
  return (
    <>
      {record && <CheckTimeTiles checkIn={record.checkIn} checkOut={record.checkOut} />}
      <Row wrap>
        {record && <RecordChips record={record} />}
        {addedWorkDate && (
          <StatusChip
            tone="primary"
            label={joinMetadata(
              t('attendance.history.addedWork', { hours }),
              formatDate(addedWorkDate, 'short'),
            )}
          />
        )}
      </Row>
    </>
  );
}

interface RequestContextProps {
  request: StaffRequest;
  /** The most classes, and the most colleagues, to list. */
  rowLimit?: number;
}

/** What a decision needs beyond the request itself. */
export function RequestContext({ request, rowLimit = Infinity }: RequestContextProps): ReactNode {
  if (request.kind === 'explanation') return <ExplainedDay request={request} />;
  if (request.kind === 'class_change') return <ClassChangeContext request={request} />;
  if (request.kind !== 'leave') return null;
  return (
    <>
      {request.balances.map((projection) => (
        <ProjectionBar key={projection.year} projection={projection} />
      ))}
      <CoveredSessions
        sessions={request.coveredSessions.slice(0, rowLimit)}
        sessionCount={request.coveredSessionCount}
      />
      {request.colleagueAbsences && (
        <AbsenceList absences={request.colleagueAbsences} limit={rowLimit} />
      )}
    </>
  );
}
