import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffRequest } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { describeRequest } from '@/domains/request/describeRequest';

import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { CancellationNote } from './CancellationLinks';
import { getRequestAppearance, REQUEST_STATUS_APPEARANCES } from './requestAppearance';

interface RequestRowProps {
  request: StaffRequest;
  showsRequester?: boolean;
}

export function RequestRow({ request, showsRequester }: RequestRowProps): ReactNode {
  const { t } = useTranslation();
  const { title, summary } = describeRequest(t, useFormatters(), request);
  const { id, status, requester } = request;
  return (
    <ListRow
      {...getRequestAppearance(request)}
      leading={showsRequester ? <Avatar person={requester} /> : undefined}
      title={showsRequester ? requester.fullName : title}
      subtitle={showsRequester ? `${title}\n${summary}` : summary}
      status={{
        label: t(`request.statuses.${status}`),
        tone: REQUEST_STATUS_APPEARANCES[status].tone,
      }}
      onPress={() => router.push(`/requests/${id}`)}
    >
      <CancellationNote request={request} />
    </ListRow>
  );
}
