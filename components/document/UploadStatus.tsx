import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, getRefusal } from '@/core/api/errors';
import type { DocumentUpload } from '@/domains/document/useDocumentUpload';

import { UploadProgressCard } from '../file/UploadProgressCard';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function UploadStatus({ upload }: { upload: DocumentUpload }): ReactNode {
  const { t } = useTranslation();
  const { progress, failure } = upload;
  if (progress) return <UploadProgressCard progress={progress} onCancel={upload.cancelUpload} />;
  if (!failure) return null;
  return (
    <Notice
      tone="danger"
      title={t('document.uploadFailed', { name: failure.fileName })}
      message={describeError(failure.error)}
    >
      {!getRefusal(failure.error) && (
        <Button
          variant="contrast"
          size="small"
          label={t('actions.retry')}
          onPress={upload.retryUpload}
        />
      )}
      <Button
        variant="outlined"
        size="small"
        label={t('actions.dismiss')}
        onPress={upload.dismissFailure}
      />
    </Notice>
  );
}
