import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveForm } from '@/components/request/LeaveForm';
import { SourceRequestLoader } from '@/components/request/SourceRequestLoader';
import { QueryForm } from '@/components/ui/form/QueryForm';
import { useLeaveTypesQuery } from '@/domains/request/leaveTypeQueries';

export default function LeaveRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useLeaveTypesQuery();
  const title = t('request.leave.title');
  return (
    <SourceRequestLoader title={title}>
      {(source) => (
        <QueryForm title={title} query={query}>
          {({ items }) => (
            <LeaveForm
              leaveTypes={items.filter(({ archived }) => !archived)}
              source={source?.kind === 'leave' ? source : undefined}
            />
          )}
        </QueryForm>
      )}
    </SourceRequestLoader>
  );
}
