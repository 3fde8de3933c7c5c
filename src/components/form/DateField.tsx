import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getToday, useFormat } from '@/format';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';

import { Column } from '../Layout';
import { PickerInput } from './Field';
import { useField, type ControlledProps } from './useField';

interface DateFieldProps {
  label: string;
  hint?: string;
  /** Defaults to today. */
  maximumDate?: string;
}

/** The form value is an ISO date. Needs the full width, because iOS opens its calendar inline. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  maximumDate = getToday(),
}: ControlledProps<Values, Output> & DateFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { formatDate } = useFormat();
  const { DatePicker } = useServices();
  const { value, onChange, error } = useField({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Column gap="sm">
      <PickerInput
        label={label}
        hint={hint}
        error={error}
        value={value ? formatDate(value, 'long') : undefined}
        placeholder={t('picker.placeholder')}
        icon="calendar-blank-outline"
        isOpen={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <DatePicker
          value={value || maximumDate}
          maximumDate={maximumDate}
          accessibilityLabel={label}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}
