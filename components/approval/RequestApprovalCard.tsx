import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffRequest } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { describeRequest } from '@/domains/request/describeRequest';

import { FileRow } from '../file/FileRow';
import { RequestActions } from '../request/RequestActions';
import { getRequestAppearance } from '../request/requestAppearance';
import { RequestContext } from '../request/RequestContext';
import { Card, RowCard } from '../ui/Card';
import { Text } from '../ui/Text';
import { ApprovalCardHeader } from './ApprovalCardHeader';

const CONTEXT_ROW_LIMIT = 3;
const NOTE_LINE_LIMIT = 4;

export function RequestApprovalCard({ request }: { request: StaffRequest }): ReactNode {
  const { t } = useTranslation();
  const { id, attachment } = request;
  const { title, summary, note } = describeRequest(t, useFormatters(), request);
  return (
    <Card>
      <ApprovalCardHeader
        {...getRequestAppearance(request)}
        person={request.requester}
        unitName={request.unitName}
        createdAt={request.createdAt}
        title={title}
        summary={summary}
        onPress={() => router.push(`/requests/${id}`)}
      />
      {note !== '' && <Text numberOfLines={NOTE_LINE_LIMIT}>{note}</Text>}
      <RequestContext request={request} rowLimit={CONTEXT_ROW_LIMIT} />
      {attachment && (
        <RowCard>
          <FileRow file={attachment} path={`/requests/${id}/attachment`} />
        </RowCard>
      )}
      <RequestActions request={request} size="small" />
    </Card>
  );
}
