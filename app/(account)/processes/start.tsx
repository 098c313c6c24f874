import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StartForm } from '@/components/process/StartForm';
import { QueryForm } from '@/components/ui/form/QueryForm';
import { useProcessQuery } from '@/domains/process/queries';
import { useTemplateQuery } from '@/domains/process/templateQueries';

/** `previousId` is a rejected or cancelled process whose answers prefill the form. */
export default function StartProcessRoute(): ReactNode {
  const { t } = useTranslation();
  const { templateId, previousId } = useLocalSearchParams<{
    templateId: string;
    previousId?: string;
  }>();
  const templateQuery = useTemplateQuery(templateId);
  const previousQuery = useProcessQuery(previousId);
  const title = t('process.list.start');
  return (
    <QueryForm title={title} query={templateQuery}>
      {(template) =>
        previousId ? (
          <QueryForm title={title} query={previousQuery}>
            {({ answers }) => <StartForm template={template} previousAnswers={answers} />}
          </QueryForm>
        ) : (
          <StartForm template={template} />
        )
      }
    </QueryForm>
  );
}
