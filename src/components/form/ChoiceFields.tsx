import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useTranslation } from '@/i18n';

import type { Choice } from '../ChoiceTrack';
import { SwitchRow } from '../ListRow';
import { SegmentedControl } from '../SegmentedControl';
import { pickOption, type PickerOption } from '../sheets/OptionPicker';
import { Field, PickerInput, type FieldProps } from './Field';
import { useField, type ControlledProps } from './useField';

type ChoiceFieldProps<Values extends FieldValues, Output> = ControlledProps<Values, Output> &
  Omit<FieldProps, 'error'>;

interface SelectProps {
  options: readonly PickerOption<string>[];
  getCreateOption?: (searchText: string) => PickerOption<string> | null;
  disabled?: boolean;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  getCreateOption,
  ...pickerProps
}: ChoiceFieldProps<Values, Output> & SelectProps): ReactElement {
  const { t } = useTranslation('ui');
  const { value, onChange, error } = useField({ control, name });

  async function openPicker(): Promise<void> {
    const selectedValue = await pickOption<string>({
      title: pickerProps.label,
      options,
      value,
      getCreateOption,
    });
    if (selectedValue !== undefined) onChange(selectedValue);
  }

  return (
    <PickerInput
      {...pickerProps}
      error={error}
      value={options.find((option) => option.value === value)?.label ?? value}
      placeholder={t('picker.placeholder')}
      onPress={() => void openPicker()}
    />
  );
}

/** The form value is a currency code. A code outside the list can be typed into the search. */
export function CurrencyField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('ui');
  const currencyNames = t('currencies', { returnObjects: true });

  function getCreateOption(searchText: string): PickerOption<string> | null {
    const code = searchText.toUpperCase();
    const isNewCode = /^[A-Z]{3}$/.test(code) && !(code in currencyNames);
    return isNewCode ? { value: code, label: t('picker.useCurrency', { code }) } : null;
  }

  return (
    <SelectField
      {...props}
      options={Object.entries(currencyNames).map(([code, description]) => ({
        value: code,
        label: code,
        description,
      }))}
      getCreateOption={getCreateOption}
    />
  );
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: ChoiceFieldProps<Values, Output> & { options: readonly Choice<string>[] }): ReactElement {
  const { value, onChange, error } = useField({ control, name });
  return (
    <Field {...fieldProps} error={error}>
      <SegmentedControl
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  disabled,
}: ChoiceFieldProps<Values, Output> & { disabled?: boolean }): ReactElement {
  const { value, onChange } = useField({ control, name });
  return (
    <SwitchRow
      label={label}
      description={hint}
      value={Boolean(value)}
      onChange={onChange}
      disabled={disabled}
    />
  );
}
