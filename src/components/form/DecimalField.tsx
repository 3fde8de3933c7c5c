import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { PRIVACY_MASK, useFormat, type DecimalInput } from '@/format';
import { useTranslation } from '@/i18n';

import { INVALID_DECIMAL, isDecimal } from './rules';
import { Input, type InputProps } from './TextField';
import { useField, type ControlledProps } from './useField';

interface DecimalFieldProps extends Pick<
  InputProps,
  'label' | 'hint' | 'unit' | 'placeholder' | 'autoFocus'
> {
  /** Selects a keypad with a minus sign. */
  allowNegative?: boolean;
  /** Keeps a prefilled value visible in privacy mode. For percentages, ratios and exchange rates. */
  isPublic?: boolean;
}

const MAX_TEXT_LENGTH = 40;
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function getFormValue(input: DecimalInput): string {
  if (input.status === 'valid') return input.value;
  return input.status === 'empty' ? '' : INVALID_DECIMAL;
}

/** The form value is an API decimal string ("1234.56"), the empty string, or `INVALID_DECIMAL`. */
export function DecimalField<Values extends FieldValues, Output>({
  control,
  name,
  allowNegative = false,
  isPublic = false,
  ...inputProps
}: ControlledProps<Values, Output> & DecimalFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { formatDecimalInput, parseDecimalInput, isPrivacyModeOn } = useFormat();
  const { ref, value, onChange, onBlur, error } = useField({ control, name });
  const [draft, setDraft] = useState<{ text: string; value: string } | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  // The typed text is shown until the form sets a different value.
  const typedText = draft !== null && draft.value === value ? draft.text : null;
  const text = typedText ?? (isDecimal(value) ? formatDecimalInput(value) : '');
  const isMasked = isPrivacyModeOn && !isPublic && !isFocused && typedText === null && text !== '';
  const input = parseDecimalInput(typedText ?? '');
  const isAmbiguityShown = input.status === 'ambiguous' && (error !== undefined || !isFocused);

  return (
    <Input
      {...inputProps}
      ref={ref}
      value={isMasked ? PRIVACY_MASK : text}
      error={
        isAmbiguityShown
          ? t('fieldErrors.ambiguousNumber', {
              asInteger: input.asInteger,
              asDecimal: input.asDecimal,
            })
          : error
      }
      keyboardType={allowNegative ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('actions.done')}
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTH}
      onChangeText={(newText) => {
        const newValue = getFormValue(parseDecimalInput(newText));
        setDraft({ text: newText, value: newValue });
        onChange(newValue);
      }}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        onBlur();
      }}
    />
  );
}
