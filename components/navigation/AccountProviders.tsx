import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createQueryClient } from '@/core/api/queryClient';
import { useLanguageInvalidation } from '@/core/api/useLanguageInvalidation';
import { TimeZoneContext } from '@/core/i18n/useFormatters';
import { useRuntime } from '@/core/runtime';
import { createPersistOptions } from '@/core/storage/queryCache';
import { AccountContext, useAccountQuery } from '@/domains/auth/account';

import { HOME_SKELETON } from '../home/homeSkeleton';
import { OverlayHost } from '../ui/Overlay';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { ToastProvider } from '../ui/Toast';
import { NavigationThemeProvider } from './NavigationThemeProvider';

/** Renders `children` once the account is known, from the cache or the server. */
function AccountGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const query = useAccountQuery();
  useLanguageInvalidation();
  if (!query.data) {
    return (
      <Screen variant="tab" title={t('home.tabs.home')}>
        <QueryState query={query} skeleton={HOME_SKELETON}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  return (
    <AccountContext value={query.data}>
      <TimeZoneContext value={query.data.timeZone}>{children}</TimeZoneContext>
    </AccountContext>
  );
}

/** Holds everything that belongs to one account. Its parent keys it by `staffId`. */
export function AccountProviders({
  staffId,
  children,
}: PropsWithChildren<{ staffId: string }>): ReactNode {
  const { services, session } = useRuntime();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(
      services.database,
      staffId,
      () => session.getTokens()?.staffId === staffId,
    ),
  );
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <AccountGate>
        <ToastProvider>
          <OverlayHost>
            <NavigationThemeProvider>{children}</NavigationThemeProvider>
          </OverlayHost>
        </ToastProvider>
      </AccountGate>
    </PersistQueryClientProvider>
  );
}
