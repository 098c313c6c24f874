import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/core/api/errors';
import type { StoredFile } from '@/core/api/generated';
import { useServices } from '@/core/runtime';
import type { LocalFile } from '@/core/services';
import { useUpload } from '@/domains/file/useUpload';

import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { Row } from '../ui/Flex';
import { type BoundFieldProps, Field } from '../ui/form/Field';
import { useSubmitLock } from '../ui/form/submitLock';
import { IconButton } from '../ui/IconButton';
import { FileRow } from './FileRow';
import { UploadProgressCard } from './UploadProgressCard';

/** Holds a `StoredFile`, or null. The form cannot be submitted while the upload runs. */
export function FileField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: BoundFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { progress, pickAllowedFile, startUpload, cancelUpload } = useUpload();
  const [uploadError, setUploadError] = useState<string>();
  const { field, fieldState } = useController({ control, name });
  const storedFile = field.value as StoredFile | null;
  useSubmitLock(progress !== null);

  async function takePhoto(): Promise<LocalFile | null> {
    const result = await camera.takePhoto('attachment');
    if (result === 'denied') setUploadError(t('file.cameraDenied'));
    return typeof result === 'object' ? result : null;
  }

  async function attachFile(selectFile: () => Promise<LocalFile | null>): Promise<void> {
    setUploadError(undefined);
    try {
      const file = await selectFile();
      if (file) field.onChange(await startUpload(file));
    } catch (error) {
      setUploadError(describeError(error));
    }
  }

  return (
    <Field {...labelProps} error={uploadError ?? fieldState.error?.message}>
      {progress && <UploadProgressCard progress={progress} onCancel={cancelUpload} />}
      {storedFile && (
        <RowCard>
          <FileRow
            file={storedFile}
            action={
              <IconButton
                variant="plain"
                icon={X}
                label={t('file.remove', { name: storedFile.name })}
                onPress={() => field.onChange(null)}
              />
            }
          />
        </RowCard>
      )}
      {!progress && !storedFile && (
        <Row align="stretch">
          <Button
            fill
            variant="outlined"
            size="small"
            icon={Paperclip}
            label={t('file.choose')}
            onPress={() => void attachFile(pickAllowedFile)}
          />
          <Button
            fill
            variant="outlined"
            size="small"
            icon={Camera}
            label={t('file.takePhoto')}
            onPress={() => void attachFile(takePhoto)}
          />
        </Row>
      )}
    </Field>
  );
}
