import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, getRefusal } from '@/core/api/errors';
import type { LocalFile } from '@/core/services';
import { XLSX_MIME_TYPE } from '@/domains/file/fileTypes';
import {
  type ImportKind,
  type ImportParameters,
  type ImportReports,
  useConfirmImport,
  useImportPreviewQuery,
} from '@/domains/import/queries';
import { getPreviewStatus } from '@/domains/import/report';

import { FileRow } from '../file/FileRow';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { useConfirmation } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { useToast } from '../ui/Toast';
import { PreviewReport } from './PreviewReport';

export interface ChangeListProps<Kind extends ImportKind> {
  report: ImportReports[Kind];
  answers: ImportParameters;
  onAnswer: (answers: ImportParameters) => void;
}

export interface ImportDefinition<Kind extends ImportKind> {
  kind: Kind;
  eyebrow?: string;
  parameters?: ImportParameters;
  renderChanges: (props: ChangeListProps<Kind>) => ReactNode;
}

interface PreviewScreenProps<Kind extends ImportKind> extends ImportDefinition<Kind> {
  file: LocalFile;
  onChooseFile: () => void;
  onRemoveFile: () => void;
  onImported: (report: ImportReports[Kind]) => void;
}

export function PreviewScreen<Kind extends ImportKind>({
  kind,
  eyebrow,
  parameters,
  renderChanges,
  file,
  onChooseFile,
  onRemoveFile,
  onImported,
}: PreviewScreenProps<Kind>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const [answers, setAnswers] = useState<ImportParameters>({});
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const request = { kind, file, parameters: { ...parameters, ...answers } };
  const { data, error, isFetching, refetch } = useImportPreviewQuery(request, setUploadedFraction);
  const { mutate: importFile, isPending: isImporting } = useConfirmImport(request);

  const report = error ? undefined : data;
  const status = report && getPreviewStatus(report);
  const needsAnotherFile =
    error !== null || (status && status !== 'ready' && status !== 'needsAnswer');
  const onAnswer = (newAnswers: ImportParameters): void =>
    setAnswers({ ...answers, ...newAnswers });
  const progressText =
    uploadedFraction < 1
      ? t('file.uploading', { percent: Math.round(uploadedFraction * 100) })
      : t('spreadsheetImport.checking');

  async function confirmImport(): Promise<void> {
    const count = report?.removedCount ?? 0;
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        title: t('spreadsheetImport.removal.title', { count }),
        message: t('spreadsheetImport.removal.message'),
        confirmLabel: t('spreadsheetImport.removal.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed)
      importFile(undefined, {
        onSuccess: (result) => onImported(result),
        onError: toast.showError,
      });
  }

  const footer = needsAnotherFile ? (
    <Button label={t('spreadsheetImport.chooseAnother')} onPress={onChooseFile} />
  ) : (
    <Button
      label={t('spreadsheetImport.confirm')}
      isBusy={isImporting}
      isDisabled={status !== 'ready' || isFetching}
      onPress={() => void confirmImport()}
    />
  );

  return (
    <Screen title={t(`spreadsheetImport.${kind}.title`)} eyebrow={eyebrow} footer={footer}>
      <RowCard>
        <FileRow
          file={{ ...file, mimeType: XLSX_MIME_TYPE }}
          note={isFetching ? progressText : undefined}
          action={
            !isImporting && (
              <IconButton
                variant="plain"
                icon={X}
                label={t('file.remove', { name: file.name })}
                onPress={onRemoveFile}
              />
            )
          }
        />
      </RowCard>
      {error && (
        <Notice
          tone="danger"
          title={t('spreadsheetImport.checkFailed')}
          message={describeError(error)}
        >
          {!getRefusal(error) && (
            <Button
              variant="contrast"
              size="small"
              label={t('actions.retry')}
              isBusy={isFetching}
              onPress={() => void refetch()}
            />
          )}
        </Notice>
      )}
      {!error && !report && <Skeleton shapes={['input', 'tiles', 'rows']} />}
      {report && (
        <PreviewReport kind={kind} report={report} answers={answers} onAnswer={onAnswer}>
          {renderChanges({ report, answers, onAnswer })}
        </PreviewReport>
      )}
    </Screen>
  );
}
