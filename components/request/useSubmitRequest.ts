import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type NewRequest, useCreateRequest } from '@/domains/request/queries';

import { useToast } from '../ui/Toast';

/** Returns the function that sends a request and leaves the form, by default for My Requests. */
export function useSubmitRequest(
  leaveForm = (): void => router.dismissTo('/requests'),
): (request: NewRequest) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: createRequest } = useCreateRequest();
  return async (request) => {
    await createRequest(request);
    toast.showSuccess(t('request.sent'));
    leaveForm();
  };
}
