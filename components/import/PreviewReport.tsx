import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/core/i18n/useFormatters';
import type { ImportKind, ImportParameters, ImportReport } from '@/domains/import/queries';
import {
  countFileErrors,
  getPreviewStatus,
  listFileErrors,
  type PreviewStatus,
} from '@/domains/import/report';
import type { Tone } from '@/tokens';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { StatTile, StatTileRow } from '../ui/StatTile';
import { Text } from '../ui/Text';
import { IssueRow } from './IssueRow';
import { QuestionCard } from './QuestionCard';
import { ReportSection } from './ReportSection';

const STATUS_TONES: Record<PreviewStatus, Tone> = {
  hasErrors: 'danger',
  needsAnswer: 'warning',
  empty: 'neutral',
  upToDate: 'success',
  ready: 'success',
};

export const COUNT_TONES = {
  createdCount: 'success',
  updatedCount: 'warning',
  removedCount: 'danger',
  unchangedCount: 'neutral',
} satisfies Record<string, Tone>;

const COUNT_FIELDS: Record<ImportKind, (keyof typeof COUNT_TONES)[]> = {
  staff: ['createdCount', 'updatedCount', 'unchangedCount'],
  timetable: ['createdCount', 'updatedCount', 'removedCount'],
};

function StatusNotice({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const status = getPreviewStatus(report);
  const lacksPeriods = report.errors.some(
    ({ code }) => code === 'period_table_missing' || code === 'unknown_period',
  );
  return (
    <Notice
      tone={STATUS_TONES[status]}
      icon={STATUS_TONES[status] === 'success' ? CircleCheck : undefined}
      title={t(`spreadsheetImport.statuses.${status}.title`, { count: countFileErrors(report) })}
      message={t(`spreadsheetImport.statuses.${status}.message`)}
    >
      {lacksPeriods && (
        <Button
          variant="contrast"
          size="small"
          label={t('spreadsheetImport.editPeriods')}
          onPress={() => router.push('/admin/university')}
        />
      )}
    </Notice>
  );
}

interface PreviewReportProps extends PropsWithChildren {
  kind: ImportKind;
  report: ImportReport;
  answers: ImportParameters;
  onAnswer: (answers: ImportParameters) => void;
}

/** What both imports report. `children` list the changes of one kind. */
export function PreviewReport({
  kind,
  report,
  answers,
  onAnswer,
  children,
}: PreviewReportProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <>
      <StatusNotice report={report} />
      {report.errorCount === 0 && (
        <StatTileRow>
          {COUNT_FIELDS[kind].map((field) => (
            <StatTile
              key={field}
              tone={COUNT_TONES[field]}
              label={t(`spreadsheetImport.counts.${field}`)}
              value={formatNumber(report[field])}
            />
          ))}
        </StatTileRow>
      )}
      {report.questions.map((question) => (
        <QuestionCard
          key={question.name}
          question={question}
          answer={answers[question.name] ?? question.answer}
          onAnswer={(answer) => onAnswer({ [question.name]: answer })}
        />
      ))}
      <ReportSection
        title={t('spreadsheetImport.sections.errors')}
        items={listFileErrors(report)}
        totalCount={countFileErrors(report)}
        renderItem={(issue) => <IssueRow issue={issue} isError />}
      />
      <ReportSection
        title={t('spreadsheetImport.sections.skippedSheets')}
        items={report.skippedSheets}
        renderItem={(issue) => <IssueRow issue={issue} />}
      />
      {children}
      <ReportSection
        title={t('spreadsheetImport.sections.skippedRows')}
        items={report.skippedRows}
        totalCount={report.skippedRowCount}
        renderItem={(issue) => <IssueRow issue={issue} />}
      />
      {report.ignoredColumns.length > 0 && (
        <Text variant="detail" color="secondaryText">
          {t('spreadsheetImport.ignoredColumns', { columns: report.ignoredColumns.join(', ') })}
        </Text>
      )}
    </>
  );
}
