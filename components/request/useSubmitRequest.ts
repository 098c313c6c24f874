import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type NewRequest, useCreateRequest } from '@/domains/request/queries';

import { useToast } from '../ui/Toast';

/** Returns the function that sends a request and leads to My Requests. */
export function useSubmitRequest(): (request: NewRequest) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: createRequest } = useCreateRequest();
  return async (request) => {
    await createRequest(request);
    toast.showSuccess(t('request.sent'));
    router.dismissTo('/requests');
  };
}
