import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryForm } from '@/components/ui/form/QueryForm';
import { NewUnitForm } from '@/components/unit/UnitForm';
import { useUnitsQuery } from '@/domains/unit/queries';

export default function NewUnitRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useUnitsQuery();
  return (
    <QueryForm title={t('unit.form.newTitle')} query={query}>
      {({ items }) => <NewUnitForm existingUnits={items} />}
    </QueryForm>
  );
}
