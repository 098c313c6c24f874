import type { AccountStatus } from '@/core/api/generated';
import type { Tone } from '@/tokens';

export const ACCOUNT_STATUSES: AccountStatus[] = [
  'password_set',
  'invited',
  'uninvited',
  'deactivated',
];

export const ACCOUNT_STATUS_TONES: Record<AccountStatus, Tone> = {
  password_set: 'success',
  invited: 'leave',
  uninvited: 'warning',
  deactivated: 'neutral',
};
