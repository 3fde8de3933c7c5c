import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import { formatIsoDate } from '@/format';
import { getLanguageTag } from '@/i18n/languages';
import { useSettings } from '@/state/settings';

/** All dates are `yyyy-MM-dd`. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel?: string;
  accentColor?: string;
  onChange: (isoDate: string) => void;
  /** Called when the picker has closed itself, as Android's dialog does. */
  onDismiss: () => void;
}

/** Mounted while the picker is open: an inline calendar on iOS, a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;

export function DeviceDatePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  accentColor,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  const language = useSettings((settings) => settings.language);
  const isDialog = Platform.OS === 'android';

  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'inline'}
      locale={getLanguageTag(language)}
      themeVariant="light"
      accentColor={accentColor}
      accessibilityLabel={accessibilityLabel}
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
      onValueChange={(_event, date) => {
        if (isDialog) onDismiss();
        onChange(formatIsoDate(date));
      }}
      onDismiss={onDismiss}
    />
  );
}
