import { zodResolver } from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TeachingSessionDetail } from '@/core/api/generated';
import { useToday } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import { rescheduleFormSchema } from '@/domains/request/classChangeForms';
import { type LocalSlot, useSuggestionsQuery } from '@/domains/request/classChangeQueries';

import { CourseHeading } from '../teaching/CourseHeading';
import { buildTimeSlot, SlotChange } from '../teaching/SlotChange';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { DateField } from '../ui/form/DateField';
import { Field } from '../ui/form/Field';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextField';
import { navigateBack } from '../ui/navigateBack';
import { SlotOptions } from './SlotOptions';
import { SuggestionFallback } from './SuggestionFallback';
import { useSubmitRequest } from './useSubmitRequest';

/** Moves a scheduled class, or makes up one that was not taught. */
export function RescheduleForm({ session }: { session: TeachingSessionDetail }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const submitRequest = useSubmitRequest(navigateBack);
  const query = useSuggestionsQuery(session.id);
  const [isManualEntryOpen, setIsManualEntryOpen] = useState(false);
  const oldSlot = buildTimeSlot(useFormatters(), session);
  const form = useForm({
    resolver: zodResolver(rescheduleFormSchema),
    defaultValues: { ...oldSlot, date: '', reason: '' },
  });
  const { control } = form;
  const { errors } = useFormState({ control });
  const newSlot = { ...oldSlot, ...useWatch({ control }) };
  const type = session.status === 'scheduled' ? 'move' : 'make_up';
  const slots = query.data?.slots ?? [];
  const showsFields = isManualEntryOpen || (!query.isPending && slots.length === 0);

  function selectSlot(slot: LocalSlot): void {
    form.reset({ ...form.getValues(), ...slot, room: session.room }, { keepDefaultValues: true });
  }

  return (
    <FormScreen
      form={form}
      title={t(`teaching.change.types.${type}`)}
      submitLabel={t('request.submit')}
      onSubmit={(values) =>
        submitRequest({ kind: 'class_change', payload: { ...values, type, sessionId: session.id } })
      }
    >
      <Card>
        <CourseHeading course={session.course} detail={session.sectionCode} />
        <SlotChange
          oldSide={oldSlot}
          newSide={newSlot.date ? newSlot : null}
          placeholder={t('teaching.change.pickSlot')}
        />
      </Card>
      <Field
        label={t('teaching.change.slots')}
        hint={slots.length > 0 ? t('teaching.change.slotsHint') : undefined}
        error={showsFields ? undefined : (errors.date ?? errors.room)?.message}
      >
        {slots.length > 0 ? (
          <SlotOptions slots={slots} value={newSlot} onSelect={selectSlot} />
        ) : (
          <SuggestionFallback query={query} emptyMessage={t('teaching.change.noSlots')} />
        )}
      </Field>
      {showsFields ? (
        <>
          <DateField
            control={control}
            name="date"
            label={t('teaching.fields.date')}
            minimumDate={today}
            maximumDate={session.semesterEnd}
          />
          <Row gap="md" align="flex-start">
            {(['startTime', 'endTime'] as const).map((name) => (
              <Column key={name} fill>
                <DateField
                  control={control}
                  name={name}
                  mode="time"
                  label={t(`teaching.fields.${name}`)}
                  onSelect={() => form.clearErrors()}
                />
              </Column>
            ))}
          </Row>
          <TextField
            control={control}
            name="room"
            label={t('teaching.fields.room')}
            isOptional
            autoCorrect={false}
          />
        </>
      ) : (
        <Button
          variant="outlined"
          size="small"
          icon={Pencil}
          label={t('teaching.change.otherSlot')}
          onPress={() => setIsManualEntryOpen(true)}
        />
      )}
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
