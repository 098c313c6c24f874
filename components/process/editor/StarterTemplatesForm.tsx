import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StarterTemplate, UnitName } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import {
  buildStarterValues,
  listOffices,
  STARTER_LANGUAGES,
  starterFormSchema,
  type StarterValues,
} from '@/domains/process/starterForm';
import { useAddStarterTemplates, useMissingStartersQuery } from '@/domains/process/templateQueries';

import { RowCard } from '../../ui/Card';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { Field } from '../../ui/form/Field';
import { FormScreen } from '../../ui/form/FormScreen';
import { ListRow } from '../../ui/ListRow';
import { navigateBack } from '../../ui/navigateBack';
import { Notice } from '../../ui/Notice';
import { useToast } from '../../ui/Toast';
import { UnitField } from '../../unit/UnitPicker';
import { GROUP_APPEARANCES } from '../processAppearance';

interface StarterTemplatesFormProps {
  starters: StarterTemplate[];
  units: UnitName[];
}

export function StarterTemplatesForm({ starters, units }: StarterTemplatesFormProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: addStarterTemplates } = useAddStarterTemplates();
  const offices = listOffices(starters);
  const form = useForm({
    resolver: zodResolver(starterFormSchema),
    defaultValues: buildStarterValues(offices, units),
  });
  const { control } = form;
  const language = useWatch({ control, name: 'language' });
  const { data: translatedStarters = starters } = useMissingStartersQuery(language);

  async function submitSetup(values: StarterValues): Promise<void> {
    await addStarterTemplates(values);
    toast.showSuccess(t('process.starters.added'));
    navigateBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('process.starters.title')}
      submitLabel={t('process.starters.submit', { count: starters.length })}
      onSubmit={submitSetup}
    >
      <ChoiceField
        control={control}
        name="language"
        label={t('process.starters.language')}
        choices={STARTER_LANGUAGES.map((value) => ({
          value,
          label: t(`process.starters.languages.${value}`),
        }))}
      />
      {offices.length > 0 && <Notice message={t('process.starters.officesHint')} />}
      {offices.map((office) => (
        <UnitField
          key={office}
          control={control}
          name={`officeUnitIds.${office}`}
          label={t(`process.starters.offices.${office}`)}
        />
      ))}
      <Field label={t('process.starters.contents')}>
        <RowCard>
          {translatedStarters.map(({ key, name, group, stepNames }) => (
            <ListRow
              key={key}
              {...GROUP_APPEARANCES[group]}
              title={name}
              subtitle={joinMetadata(...stepNames)}
            />
          ))}
        </RowCard>
      </Field>
    </FormScreen>
  );
}
