import type { ReactNode } from 'react';

import { openRoute } from '@/core/openRoute';

import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import type { GroupName } from './groups';
import { useGroupLinks } from './useGroupLinks';

export function GroupRows({ name }: { name: GroupName | 'unit' }): ReactNode {
  const links = useGroupLinks()[name];
  return (
    <RowCard>
      {links.map(
        ({ href, isHidden, ...rowProps }) =>
          !isHidden && (
            <ListRow
              key={rowProps.title}
              {...rowProps}
              tone={name === 'unit' ? 'leave' : name}
              onPress={() => openRoute(href)}
            />
          ),
      )}
    </RowCard>
  );
}
