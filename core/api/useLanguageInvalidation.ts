import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

/** The server translates notifications and leave types, so a language change outdates the cache. */
export function useLanguageInvalidation(): void {
  const queryClient = useQueryClient();
  const { i18n } = useTranslation();
  useEffect(() => {
    const invalidateQueries = (): void => void queryClient.invalidateQueries();
    i18n.on('languageChanged', invalidateQueries);
    return () => i18n.off('languageChanged', invalidateQueries);
  }, [i18n, queryClient]);
}
