import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StaffMember } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { spacing } from '@/tokens';

import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { StatusChip } from '../ui/StatusChip';
import { ACCOUNT_STATUS_TONES } from './accountAppearance';

/** A lecturer with a password is the usual case, so only the other roles and states get a chip. */
export function StaffRow({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const { role, accountStatus } = member;
  const hasRoleChip = role !== 'lecturer';
  const hasStatusChip = accountStatus !== 'password_set';
  return (
    <ListRow
      leading={<Avatar person={member} />}
      title={member.fullName}
      subtitle={joinMetadata(member.staffCode, member.unitName)}
      onPress={() => router.push(`/admin/staff/${member.id}`)}
    >
      {(hasRoleChip || hasStatusChip) && (
        <Row wrap gap="xs" style={styles.chips}>
          {hasRoleChip && <StatusChip label={t(`staff.roles.${role}`)} tone="processes" />}
          {hasStatusChip && (
            <StatusChip
              label={t(`staff.accountStatuses.${accountStatus}`)}
              tone={ACCOUNT_STATUS_TONES[accountStatus]}
            />
          )}
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: spacing.xs } });
