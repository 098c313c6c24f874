import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { XLSX_MIME_TYPE } from '@/domains/file/fileTypes';
import { useOpenFile } from '@/domains/file/useOpenFile';
import { getWorkbookPath, type TimesheetScope } from '@/domains/timesheet/queries';

import { Button } from '../ui/Button';
import { useToast } from '../ui/Toast';

/** Keeps the file name under the 255 bytes that a phone's file system allows. */
const MAX_UNIT_NAME_LENGTH = 60;

export function ExportButton({
  scope,
  unitName,
}: {
  scope: TimesheetScope;
  unitName: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutate: shareFile, isPending } = useOpenFile('shareFile');
  const nameParts = [t('timesheet.title'), scope.month, unitName?.slice(0, MAX_UNIT_NAME_LENGTH)];
  const workbook = {
    path: getWorkbookPath(scope),
    name: `${nameParts.filter(Boolean).join(' ')}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
  };
  return (
    <Button
      icon={Share2}
      label={t('timesheet.export')}
      isBusy={isPending}
      onPress={() => shareFile(workbook, { onError: toast.showError })}
    />
  );
}
