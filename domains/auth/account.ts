import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import type { Account } from '@/core/api/generated';
import { getAccountOptions } from '@/core/api/generated/@tanstack/react-query.gen';
import { useRequiredContext } from '@/core/hooks/useRequiredContext';

export const AccountContext = createContext<Account | null>(null);

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery(getAccountOptions());
}

/** The signed-in staff member. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function isSupervisor({ role, headedUnitIds }: Account): boolean {
  return role === 'hr_admin' || headedUnitIds.length > 0;
}
