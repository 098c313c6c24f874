import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type NewRequest, useCreateRequest } from '@/domains/request/queries';

import { useToast } from '../ui/Toast';

function openRequestList(createdId: string): void {
  router.dismissTo({ pathname: '/requests', params: { createdId } });
}

/** Returns the function that sends a request and closes the form, by default for My Requests. */
export function useSubmitRequest(
  closeForm = openRequestList,
): (request: NewRequest) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: createRequest } = useCreateRequest();
  return async (request) => {
    const { id } = await createRequest(request);
    toast.showSuccess(t('request.sent'));
    closeForm(id);
  };
}
