import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LeaveBalance } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { findMainBalance, getRemainingFraction } from '@/domains/request/balance';
import { describeBalance } from '@/domains/request/describeBalance';
import { sizes, spacing } from '@/tokens';

import { RowCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { ValueRow } from '../ui/ListRow';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';
import { LegendItem } from './LegendItem';

function BalanceRing({ balance }: { balance: LeaveBalance }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { allowanceDays, usedDays, pendingDays } = balance;
  const remainingDays = balance.remainingDays ?? 0;
  return (
    <Row gap="lg" style={styles.ringRow}>
      <ProgressRing tone="leave" size={sizes.largeAvatar} fraction={getRemainingFraction(balance)}>
        <Text
          variant="title"
          color={remainingDays < 0 ? 'danger' : 'text'}
          maxFontSizeMultiplier={1}
        >
          {formatNumber(remainingDays)}
        </Text>
        <Text variant="tabLabel" color="secondaryText">
          {t('request.balance.ofAllowance', { days: allowanceDays })}
        </Text>
      </ProgressRing>
      <Column fill gap="xs">
        <Row align="baseline" gap="xs">
          <Text variant="rowTitle" fill>
            {balance.leaveTypeName}
          </Text>
          <Text variant="caption" color="secondaryText">
            {balance.year}
          </Text>
        </Row>
        <LegendItem tone="neutral" label={t('request.balance.used')} dayCount={usedDays} />
        <LegendItem tone="leave" label={t('request.balance.remaining')} dayCount={remainingDays} />
        {pendingDays > 0 && (
          <Text variant="caption" color="warning">
            {t('request.balance.includesPending', { days: pendingDays })}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** A ring for the first type with an allowance, and a line for each other type. */
export function BalanceCard({
  balances,
  children,
}: PropsWithChildren<{ balances: LeaveBalance[] }>): ReactNode {
  const { t } = useTranslation();
  if (balances.length === 0) return null;
  const mainBalance = findMainBalance(balances);
  return (
    <RowCard>
      {mainBalance && <BalanceRing balance={mainBalance} />}
      {balances
        .filter((balance) => balance !== mainBalance)
        .map((balance) => (
          <ValueRow
            key={balance.leaveType}
            label={balance.leaveTypeName}
            value={describeBalance(t, balance)}
          />
        ))}
      {children}
    </RowCard>
  );
}

const styles = StyleSheet.create({ ringRow: { padding: spacing.lg } });
