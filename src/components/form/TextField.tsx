import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '../Text';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { Field, getInputBoxStyle, type FieldProps } from './Field';
import { useField, type ControlledProps } from './useField';

export interface InputProps extends FieldProps, BaseInputProps {
  /** A suffix such as `€`, `%` or `USD`. */
  unit?: string;
}

/** A labelled text input that is not bound to a form. */
export function Input({
  label,
  hint,
  error,
  unit,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={getInputBoxStyle(isFocused, error)}>
        <BaseInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit ? (
          <Text variant="bodyMedium" tone="accent">
            {unit}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: ControlledProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>): ReactElement {
  const { ref, value, onChange, onBlur, error } = useField({ control, name });
  return (
    <Input
      {...inputProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
    />
  );
}
