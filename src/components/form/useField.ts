import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import { useTranslation } from '@/i18n';

import { isFieldErrorCode } from './rules';

export interface ControlledProps<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<NoInfer<Values>>;
}

/** Binds a field to its form. An error is a code from `rules` or an already translated message. */
export function useField<Values extends FieldValues, Output>(
  props: ControlledProps<Values, Output>,
): ControllerRenderProps<Values> & { error: string | undefined } {
  const { t } = useTranslation('ui');
  const { field, fieldState } = useController(props);
  const message = fieldState.error?.message;
  return {
    ...field,
    error: message && isFieldErrorCode(message) ? t(`fieldErrors.${message}`) : message,
  };
}
