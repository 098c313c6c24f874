import { zodResolver } from '@hookform/resolvers/zod';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SubstituteSuggestion, TeachingSessionDetail } from '@/core/api/generated';
import { substituteFormSchema } from '@/domains/request/classChangeForms';
import { useSuggestionsQuery } from '@/domains/request/classChangeQueries';
import { sizes } from '@/tokens';

import { StaffField } from '../staff/StaffPicker';
import { CourseHeading } from '../teaching/CourseHeading';
import { SlotChange } from '../teaching/SlotChange';
import { useSessionFormatters } from '../teaching/useSessionFormatters';
import { Avatar } from '../ui/Avatar';
import { Card, RowCard } from '../ui/Card';
import { Field } from '../ui/form/Field';
import { FormScreen } from '../ui/form/FormScreen';
import { LiveSummary } from '../ui/form/LiveSummary';
import { TextField } from '../ui/form/TextField';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { navigateBack } from '../ui/navigateBack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SuggestionFallback } from './SuggestionFallback';
import { useSubmitRequest } from './useSubmitRequest';

export function SubstituteForm({ session }: { session: TeachingSessionDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatSlot } = useSessionFormatters();
  const submitRequest = useSubmitRequest(navigateBack);
  const query = useSuggestionsQuery(session.id);
  const form = useForm({
    resolver: zodResolver(substituteFormSchema),
    defaultValues: { substituteId: null, reason: '' },
  });
  const { control } = form;
  const substitute = useWatch({ control, name: 'substituteId' });
  const suggestions = query.data?.substitutes ?? [];

  function renderSuggestion({ person, unitName, teachesCourse }: SubstituteSuggestion): ReactNode {
    const isSelected = person.id === substitute?.id;
    return (
      <Touchable
        key={person.id}
        role="radio"
        aria-checked={isSelected}
        onPress={() =>
          form.setValue('substituteId', person, { shouldDirty: true, shouldValidate: true })
        }
      >
        <ListRow
          leading={<Avatar person={person} />}
          title={person.fullName}
          trailing={
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'primary' : 'secondaryText'}
              size={sizes.tabIcon}
            />
          }
        >
          <Text
            variant={teachesCourse ? 'eyebrow' : 'detail'}
            color={teachesCourse ? 'success' : 'secondaryText'}
          >
            {teachesCourse ? t('teaching.change.teachesCourse') : unitName}
          </Text>
        </ListRow>
      </Touchable>
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('teaching.change.types.substitute')}
      submitLabel={t('request.submit')}
      onSubmit={(values) =>
        submitRequest({
          kind: 'class_change',
          payload: { ...values, type: 'substitute', sessionId: session.id },
        })
      }
      summary={
        substitute && (
          <LiveSummary
            text={t('teaching.change.substituteSummary', { name: substitute.fullName })}
          />
        )
      }
    >
      <Card>
        <CourseHeading course={session.course} detail={formatSlot(session)} />
        <SlotChange
          oldSide={session.lecturer}
          newSide={substitute}
          placeholder={t('teaching.change.pickColleague')}
        />
      </Card>
      <Field label={t('teaching.change.colleagues')}>
        {suggestions.length > 0 ? (
          <RowCard>{suggestions.map(renderSuggestion)}</RowCard>
        ) : (
          <SuggestionFallback query={query} emptyMessage={t('teaching.change.noColleagues')} />
        )}
      </Field>
      <StaffField
        control={control}
        name="substituteId"
        label={t('teaching.change.otherColleague')}
        excludedStaffId={session.staffId}
      />
      <TextField
        control={control}
        name="reason"
        label={t('request.fields.reason')}
        isOptional
        multiline
      />
    </FormScreen>
  );
}
