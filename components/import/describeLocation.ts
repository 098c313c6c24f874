import { t } from 'i18next';

import type { ImportIssue } from '@/core/api/generated';

export function describeLocation({
  sheet,
  row,
  column,
  header,
}: Pick<ImportIssue, 'sheet' | 'row' | 'column' | 'header'>): string {
  return t('spreadsheetImport.location', {
    sheet,
    row,
    column: header === '' ? column : `${column} (${header})`,
  });
}
