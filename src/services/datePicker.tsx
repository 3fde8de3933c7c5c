import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { formatIsoDate } from '@/format';
import { getLanguageTag } from '@/i18n/languages';
import { useSettings } from '@/state/settings';
import { colors } from '@/theme';

/** All dates are `yyyy-MM-dd`. */
export interface DatePickerProps {
  value: string;
  maximumDate: string;
  accessibilityLabel: string;
  onChange: (isoDate: string) => void;
  /** Called when the picker has closed itself, as Android's dialog does. */
  onDismiss: () => void;
}

/** Mounted while the picker is open. */
export type DatePicker = ComponentType<DatePickerProps>;

function InlineCalendar({
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  const language = useSettings((settings) => settings.language);
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale={getLanguageTag(language)}
      themeVariant="light"
      accentColor={colors.accent}
      accessibilityLabel={accessibilityLabel}
      value={parseISO(value)}
      maximumDate={parseISO(maximumDate)}
      onValueChange={(_event, date) => onChange(formatIsoDate(date))}
    />
  );
}

/** Opens once: the library's component resets the selected date whenever a callback prop changes. */
export function CalendarDialog({ value, maximumDate, onChange, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      maximumDate: parseISO(maximumDate),
      onValueChange(_event, date) {
        onDismiss();
        onChange(formatIsoDate(date));
      },
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const DeviceDatePicker: DatePicker =
  Platform.OS === 'android' ? CalendarDialog : InlineCalendar;
