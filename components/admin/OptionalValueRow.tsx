import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueRow } from '../ui/ListRow';

interface OptionalValueRowProps {
  label: string;
  value: string | null;
  isMonospace?: boolean;
}

/** Shows a grey "Not set" when `value` is null or empty. */
export function OptionalValueRow({ label, value, isMonospace }: OptionalValueRowProps): ReactNode {
  const { t } = useTranslation();
  if (!value) return <ValueRow label={label} value={t('admin.notSet')} isPlaceholder />;
  return <ValueRow label={label} value={value} isMonospace={isMonospace} />;
}
