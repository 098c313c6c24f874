import { useTranslation } from 'react-i18next';

import { type DocumentUpload, useDocumentUpload } from '@/domains/document/useDocumentUpload';

import { useDiscardGuard } from '../ui/form/useDiscardGuard';
import { useToast } from '../ui/Toast';

/** A document upload that reports a refused file and success, and asks before its screen closes. */
export function useUploadFlow(): DocumentUpload {
  const { t } = useTranslation();
  const toast = useToast();
  const upload = useDocumentUpload(({ course }) =>
    toast.showSuccess(t('document.uploaded', { course: course ?? t('document.general') })),
  );
  useDiscardGuard(upload.progress !== null);
  return {
    ...upload,
    pickAllowedFile: () =>
      upload.pickAllowedFile().catch((error: unknown) => {
        toast.showError(error);
        return null;
      }),
  };
}
