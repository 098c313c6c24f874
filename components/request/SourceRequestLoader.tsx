import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { StaffRequest } from '@/core/api/generated';
import { useRequestQuery } from '@/domains/request/queries';

import { QueryForm } from '../ui/form/QueryForm';

interface SourceRequestLoaderProps {
  title: string;
  children: (source?: StaffRequest) => ReactNode;
}

/** Loads the request that the route's `sourceId` names, for a form that starts as its copy. */
export function SourceRequestLoader({ title, children }: SourceRequestLoaderProps): ReactNode {
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
  const query = useRequestQuery(sourceId);
  if (!sourceId) return children();
  return (
    <QueryForm title={title} query={query}>
      {children}
    </QueryForm>
  );
}
