import { useState, type ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useTranslation } from '@/i18n';
import { useErrorMessage } from '@/i18n/useErrorMessage';
import { playHaptic } from '@/theme';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../screen/Screen';
import type { ScreenFrameProps } from '../screen/ScreenFrame';
import { Text } from '../Text';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Saves or deletes, and may then navigate. A rejection is shown above the button and keeps the
 * input. Resolving with `false` means that nothing was written, as after a cancelled confirmation.
 */
type FormActionResult = Promise<unknown>;

interface FormScreenProps<Values extends FieldValues, Output> extends Omit<
  ScreenFrameProps,
  'footer'
> {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: (values: Output) => FormActionResult;
  /** Defaults to "Save". */
  submitLabel?: string;
  submitVariant?: 'primary' | 'destructive';
  isSubmitDisabled?: boolean;
  /** A red button after the fields. */
  deleteAction?: { label: string; onPress: () => FormActionResult };
  /** Pass false where typed text is not worth a question, such as a sign-in code. */
  confirmDiscard?: boolean;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  submitVariant,
  isSubmitDisabled,
  deleteAction,
  confirmDiscard = true,
  children,
  ...frameProps
}: FormScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation('ui');
  const getErrorMessage = useErrorMessage();
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  const { pendingAction, error, runAction } = useFormAction(() => form.reset(form.getValues()));
  useDiscardConfirmation(confirmDiscard && isDirty && pendingAction === null);

  const submitForm = form.handleSubmit(
    (values) => runAction('submit', () => onSubmit(values)),
    () => playHaptic('warning'),
  );

  const footer = (
    <>
      {error !== null && <Notice kind="error" message={getErrorMessage(error)} />}
      {isSubmitted && Object.keys(errors).length > 0 && (
        <Text variant="captionMedium" tone="negative" align="center">
          {t('form.checkFields')}
        </Text>
      )}
      <Button
        label={submitLabel ?? t('actions.save')}
        variant={submitVariant}
        isLoading={pendingAction === 'submit'}
        disabled={isSubmitDisabled || pendingAction !== null}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <Screen kind="form" {...frameProps} footer={footer}>
      {children}
      {deleteAction && (
        <Button
          label={deleteAction.label}
          icon="trash-can-outline"
          variant="destructiveText"
          isLoading={pendingAction === 'delete'}
          disabled={pendingAction !== null}
          onPress={() => void runAction('delete', deleteAction.onPress)}
        />
      )}
    </Screen>
  );
}

type ActionName = 'submit' | 'delete';

interface FormActionState {
  pendingAction: ActionName | null;
  error: unknown;
  runAction: (name: ActionName, action: () => FormActionResult) => Promise<void>;
}

function useFormAction(onWritten: () => void): FormActionState {
  const [pendingAction, setPendingAction] = useState<ActionName | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function runAction(name: ActionName, action: () => FormActionResult): Promise<void> {
    Keyboard.dismiss();
    setError(null);
    setPendingAction(name);
    try {
      if ((await action()) !== false) onWritten();
    } catch (actionError) {
      playHaptic('warning');
      setError(actionError);
    } finally {
      setPendingAction(null);
    }
  }

  return { pendingAction, error, runAction };
}
