import { type Href, router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinMetadata } from '@/core/i18n/format';
import type { LocalFile } from '@/core/services';
import { type ImportKind, type ImportReport, usePickSpreadsheet } from '@/domains/import/queries';
import { listChangeCounts } from '@/domains/import/report';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { useToast } from '../ui/Toast';
import { ImportIntroduction } from './ImportIntroduction';
import { type ImportDefinition, PreviewScreen } from './PreviewScreen';

const NEXT_ROUTES: Record<ImportKind, Href> = {
  staff: '/admin/staff',
  timetable: '/admin/timetable',
};

interface ResultScreenProps {
  kind: ImportKind;
  report: ImportReport;
  onRestart: () => void;
}

function ResultScreen({ kind, report, onRestart }: ResultScreenProps): ReactNode {
  const { t } = useTranslation();
  const counts = listChangeCounts(report).map(({ field, count }) =>
    t(`spreadsheetImport.result.${field}`, { count }),
  );
  const footer = (
    <>
      <Notice message={t(`spreadsheetImport.${kind}.nextStep`)} />
      <Button
        label={t(`spreadsheetImport.${kind}.nextAction`)}
        onPress={() => router.dismissTo(NEXT_ROUTES[kind])}
      />
      <Button
        variant="outlined"
        label={t('spreadsheetImport.result.restart')}
        onPress={onRestart}
      />
    </>
  );
  return (
    <Screen title={t(`spreadsheetImport.${kind}.title`)} footer={footer}>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('spreadsheetImport.result.title')}
        message={joinMetadata(...counts) || t('spreadsheetImport.statuses.upToDate.title')}
      />
    </Screen>
  );
}

/** Choose a file, preview it, confirm. `children` appear above the first step. */
export function ImportFlow<Kind extends ImportKind>({
  children,
  ...definition
}: PropsWithChildren<ImportDefinition<Kind>>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutate: pickSpreadsheet } = usePickSpreadsheet();
  const [file, setFile] = useState<LocalFile | null>(null);
  const [result, setResult] = useState<ImportReport | null>(null);
  const kind: ImportKind = definition.kind;

  function chooseFile(): void {
    pickSpreadsheet(undefined, {
      onSuccess: (pickedFile) => setFile(pickedFile ?? file),
      onError: toast.showError,
    });
  }

  function showResult(report: ImportReport): void {
    setResult(report);
    setFile(null);
  }

  if (result) return <ResultScreen kind={kind} report={result} onRestart={() => setResult(null)} />;
  if (file) {
    return (
      <PreviewScreen
        key={file.uri}
        {...definition}
        file={file}
        onChooseFile={chooseFile}
        onRemoveFile={() => setFile(null)}
        onImported={showResult}
      />
    );
  }
  return (
    <Screen title={t(`spreadsheetImport.${kind}.title`)}>
      {children}
      <ImportIntroduction kind={kind} onChooseFile={chooseFile} />
    </Screen>
  );
}
