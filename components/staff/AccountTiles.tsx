import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountCounts, AccountStatus } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';

import { StatTile, StatTileRow } from '../ui/StatTile';
import { ACCOUNT_STATUS_TONES } from './accountAppearance';

const TILES = [
  { status: 'password_set', countKey: 'passwordSetCount' },
  { status: 'invited', countKey: 'invitedCount' },
  { status: 'uninvited', countKey: 'uninvitedCount' },
] as const;

interface AccountTilesProps {
  counts: AccountCounts;
  /** Given when the tiles toggle a filter; null while none is selected. */
  selectedStatus?: AccountStatus | null;
  onPress: (status: AccountStatus) => void;
}

export function AccountTiles({ counts, selectedStatus, onPress }: AccountTilesProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <StatTileRow>
      {TILES.map(({ status, countKey }) => (
        <StatTile
          key={status}
          label={t(`staff.accountStatuses.${status}`)}
          value={formatNumber(counts[countKey])}
          tone={ACCOUNT_STATUS_TONES[status]}
          isSelected={selectedStatus === undefined ? undefined : selectedStatus === status}
          onPress={() => onPress(status)}
        />
      ))}
    </StatTileRow>
  );
}
