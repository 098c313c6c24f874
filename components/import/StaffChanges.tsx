import UserPen from 'lucide-react-native/icons/user-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffImportChange } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';

import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { NewUnits } from './NewUnits';
import type { ChangeListProps } from './PreviewScreen';
import { ReportSection } from './ReportSection';

type FieldChange = StaffImportChange['fields'][number];

const HEADLINE_FIELDS: FieldChange['field'][] = ['fullName', 'staffCode', 'unit'];

function StaffChangeRow({ change }: { change: StaffImportChange }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isNew = change.action === 'created';

  function describeValues({ field, oldValue, newValue }: FieldChange): string {
    return [oldValue, newValue]
      .filter(Boolean)
      .map((value) => (field === 'dateOfBirth' ? formatDate(value, 'withYear') : value))
      .join(' → ');
  }

  const otherFields = change.fields.filter(({ field }) => !HEADLINE_FIELDS.includes(field));
  const lines = isNew
    ? [joinMetadata(...otherFields.map(describeValues))]
    : change.fields.map((item) => `${t(`staff.fields.${item.field}`)}: ${describeValues(item)}`);
  return (
    <ListRow
      icon={isNew ? UserPlus : UserPen}
      tone={isNew ? 'success' : 'warning'}
      title={change.fullName}
      subtitle={joinMetadata(change.staffCode, change.unit)}
    >
      {lines.map((line) => (
        <Text key={line} variant="detail" color={isNew ? 'secondaryText' : 'text'}>
          {line}
        </Text>
      ))}
    </ListRow>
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
