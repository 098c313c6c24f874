import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Button, Dialog, Portal } from 'react-native-paper';

import { radii, spacing } from '@/tokens';

import { serializeDate } from '../dates';
import { getLocale } from '../i18n';
import type { DatePickerProps } from '../services';
import { useThemeName } from '../theme';

/** Has no daylight-saving change in any zone, so every clock time exists on it. */
const TIME_REFERENCE_DATE = '2001-01-15';

interface NativeOptions {
  mode: DatePickerProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function buildNativeOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DatePickerProps): NativeOptions {
  if (mode === 'time') return { mode, value: parseISO(`${TIME_REFERENCE_DATE}T${value}`) };
  // iOS displays an out-of-range value as the nearest limit without reporting that change, and
  // the library throws when `minimumDate` is after `maximumDate`.
  const parseClampedDate = (date: string): Date => {
    const raisedDate = minimumDate && date < minimumDate ? minimumDate : date;
    return parseISO(maximumDate && raisedDate > maximumDate ? maximumDate : raisedDate);
  };
  return {
    mode,
    value: parseClampedDate(value),
    minimumDate: minimumDate ? parseClampedDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

function confirmSelection({ mode, onSelect }: DatePickerProps, date: Date): void {
  onSelect(mode === 'date' ? serializeDate(date) : lightFormat(date, 'HH:mm'));
}

/** Opens the dialog once. The library's component would reset it on every parent render. */
function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...buildNativeOptions(props),
      is24Hour: true,
      onValueChange: (_event, date) => confirmSelection(props, date),
      onDismiss: props.onDismiss,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const themeName = useThemeName();
  const options = buildNativeOptions(props);
  const [selectedDate, setSelectedDate] = useState(options.value);
  // An open keyboard would cover the dialog's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog visible onDismiss={props.onDismiss} style={styles.dialog}>
        <Dialog.Title>{props.title}</Dialog.Title>
        <DateTimePicker
          {...options}
          value={selectedDate}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          locale={getLocale()}
          themeVariant={themeName}
          style={styles.picker}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
        <Dialog.Actions>
          <Button onPress={props.onDismiss}>{t('actions.cancel')}</Button>
          <Button onPress={() => confirmSelection(props, selectedDate)}>{t('actions.done')}</Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  dialog: { marginHorizontal: spacing.md, borderRadius: radii.sheet },
  picker: { alignSelf: 'center' },
});
