import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryForm } from '@/components/ui/form/QueryForm';
import { EditUnitForm } from '@/components/unit/UnitForm';
import { useUnitQuery } from '@/domains/unit/queries';

export default function EditUnitRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useUnitQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryForm title={t('unit.form.editTitle')} query={query}>
      {(unit) => <EditUnitForm unit={unit} />}
    </QueryForm>
  );
}
