import UserPen from 'lucide-react-native/icons/user-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StaffImportChange } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { spacing } from '@/tokens';

import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { Subtitle } from '../ui/Subtitle';
import { ValueChange } from '../ui/ValueChange';
import { NewUnits } from './NewUnits';
import type { ChangeListProps } from './PreviewScreen';
import { ReportSection } from './ReportSection';

type FieldName = StaffImportChange['fields'][number]['field'];

const HEADLINE_FIELDS: FieldName[] = ['fullName', 'staffCode', 'unit'];

function StaffChangeRow({ change }: { change: StaffImportChange }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const headline = {
    title: change.fullName,
    subtitle: joinMetadata(change.staffCode, change.unit),
  };

  function formatValue(field: FieldName, value: string): string {
    return value && field === 'dateOfBirth' ? formatDate(value, 'withYear') : value;
  }

  if (change.action === 'created') {
    const otherValues = change.fields
      .filter(({ field }) => !HEADLINE_FIELDS.includes(field))
      .map(({ field, newValue }) => formatValue(field, newValue));
    return (
      <ListRow icon={UserPlus} tone="success" {...headline}>
        <Subtitle text={joinMetadata(...otherValues)} />
      </ListRow>
    );
  }
  return (
    <>
      <ListRow icon={UserPen} tone="warning" {...headline} />
      <Column gap="sm" style={styles.fields}>
        {change.fields.map(({ field, oldValue, newValue }) => (
          <ValueChange
            key={field}
            label={t(`staff.fields.${field}`)}
            oldValue={formatValue(field, oldValue) || t('admin.notSet')}
            newValue={formatValue(field, newValue)}
          />
        ))}
      </Column>
    </>
  );
}

export function StaffChanges(props: ChangeListProps<'staff'>): ReactNode {
  const { t } = useTranslation();
  const { report } = props;
  return (
    <>
      {report.newUnits.length > 0 && <NewUnits {...props} />}
      {(['updated', 'created'] as const).map((action) => (
        <ReportSection
          key={action}
          title={t(`spreadsheetImport.sections.${action}Staff`)}
          items={report.changes.filter((change) => change.action === action)}
          totalCount={report[`${action}Count`]}
          renderItem={(change) => <StaffChangeRow change={change} />}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
