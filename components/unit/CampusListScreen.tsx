import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdditionalCampus } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useCampusesQuery } from '@/domains/unit/campusQueries';

import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { ListScreen } from '../ui/ListScreen';
import { Text } from '../ui/Text';
import { CampusSheet } from './CampusSheet';

function CampusRow({
  campus: { name, radiusM, units },
  onPress,
}: {
  campus: AdditionalCampus;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isUsed = units.length > 0;
  return (
    <ListRow
      icon={MapPin}
      tone="hr"
      title={name}
      subtitle={joinMetadata(
        t('unit.campuses.radius', { radiusM }),
        isUsed && t('unit.unitCount', { count: units.length }),
      )}
      onPress={onPress}
    >
      <Text variant="caption" color={isUsed ? 'secondaryText' : 'warning'} numberOfLines={3}>
        {isUsed ? units.map((unit) => unit.name).join(', ') : t('unit.campuses.unused')}
      </Text>
    </ListRow>
  );
}

export function CampusListScreen(): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ campus?: AdditionalCampus } | null>(null);
  const query = useCampusesQuery();
  const campuses = query.data?.items ?? [];
  const addAction = { icon: Plus, label: t('unit.campuses.add'), onPress: () => setSheet({}) };
  return (
    <ListScreen
      eyebrow={t('unit.campuses.eyebrow')}
      title={t('unit.campuses.title')}
      actions={campuses.length > 0 && <IconButton {...addAction} />}
      query={query}
      items={campuses}
      renderItem={(campus) => <CampusRow campus={campus} onPress={() => setSheet({ campus })} />}
      empty={
        <EmptyState
          icon={MapPin}
          tone="hr"
          title={t('unit.campuses.emptyTitle')}
          message={t('unit.campuses.emptyMessage')}
          action={addAction}
        />
      }
    >
      {sheet && <CampusSheet campus={sheet.campus} onClose={() => setSheet(null)} />}
    </ListScreen>
  );
}
