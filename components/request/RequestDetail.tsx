import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffRequest } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { describeRequest } from '@/domains/request/describeRequest';
import { sizes } from '@/tokens';

import { FileRow } from '../file/FileRow';
import { Card, RowCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ValueRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusChip } from '../ui/StatusChip';
import { Subtitle } from '../ui/Subtitle';
import { Text } from '../ui/Text';
import { CancellationLinks, CancellationNote } from './CancellationLinks';
import { getRequestAppearance, REQUEST_STATUS_APPEARANCES } from './requestAppearance';
import { RequestContext } from './RequestContext';
import { RequestTimeline } from './RequestTimeline';

export function RequestDetail({ request }: { request: StaffRequest }): ReactNode {
  const { t } = useTranslation();
  const { title, summary, note, fields } = describeRequest(t, useFormatters(), request);
  const { id, status, attachment } = request;
  return (
    <>
      <Card>
        <Row gap="lg">
          <IconTile isLarge {...getRequestAppearance(request)} />
          <Column fill gap="xs" align="flex-start">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {request.kind === 'leave' && <Subtitle text={summary} />}
            <StatusChip
              label={t(`request.statuses.${status}`)}
              {...REQUEST_STATUS_APPEARANCES[status]}
            />
            <CancellationNote request={request} />
          </Column>
        </Row>
        {note !== '' && <Text selectable>{note}</Text>}
        <RequestContext request={request} />
      </Card>
      <RowCard>
        {fields.map((field) => (
          <ValueRow key={field.label} {...field} />
        ))}
        {attachment && <FileRow file={attachment} path={`/requests/${id}/attachment`} />}
      </RowCard>
      <CancellationLinks request={request} />
      <SectionHeader title={t('request.timeline.title')} />
      <RequestTimeline request={request} />
      {status !== 'pending' && (
        <Row justify="center">
          <Icon icon={Lock} color="secondaryText" size={sizes.smallIcon} />
          <Text variant="caption" color="secondaryText">
            {t('request.locked')}
          </Text>
        </Row>
      )}
    </>
  );
}
