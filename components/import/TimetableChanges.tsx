import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TimetableImportChange, TimetableImportReport } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { listChangeCounts } from '@/domains/import/report';
import { spacing } from '@/tokens';

import { CourseTile } from '../teaching/CourseTile';
import { Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { StatusChip } from '../ui/StatusChip';
import { Subtitle } from '../ui/Subtitle';
import { COUNT_TONES } from './PreviewReport';
import { ReportSection } from './ReportSection';

function ClassChangeRow({ change }: { change: TimetableImportChange }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime, getLocalDate } = useFormatters();
  return (
    <ListRow
      leading={<CourseTile course={change.course} />}
      title={change.course}
      subtitle={joinMetadata(change.lecturerName, change.sectionCode, change.room)}
    >
      <Subtitle
        text={joinMetadata(
          t('spreadsheetImport.timetable.fromDate', {
            date: formatDate(getLocalDate(change.startsAt)),
          }),
          `${formatTime(change.startsAt)}–${formatTime(change.endsAt)}`,
        )}
      />
      <Row wrap gap="xs" style={styles.counts}>
        {listChangeCounts(change).map(({ field, count }) => (
          <StatusChip
            key={field}
            tone={COUNT_TONES[field]}
            label={t(`spreadsheetImport.timetable.${field}`, { count })}
          />
        ))}
      </Row>
    </ListRow>
  );
}

export function TimetableChanges({ report }: { report: TimetableImportReport }): ReactNode {
  const { t } = useTranslation();
  // A row with an error schedules nothing, so its sessions would be listed as removed.
  if (report.errorCount > 0) return null;
  const notes = (['lecturerCount', 'unchangedCount', 'ignoredPastCount'] as const)
    .filter((field) => report[field] > 0)
    .map((field) => t(`spreadsheetImport.timetable.${field}`, { count: report[field] }));
  return (
    <>
      {notes.length > 0 && <Notice tone="neutral" message={notes.join(' ')} />}
      <ReportSection
        title={t('spreadsheetImport.sections.courses')}
        items={report.changes}
        totalCount={report.changeCount}
        renderItem={(change) => <ClassChangeRow change={change} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ counts: { marginTop: spacing.xs } });
