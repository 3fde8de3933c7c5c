import type { ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { GuardedAction } from '@/api/useWriteGuard';
import { useTranslation } from '@/i18n';
import { playHaptic } from '@/theme';

import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';
import { Screen } from '../screen/Screen';
import type { ScreenFrameProps } from '../screen/ScreenFrame';
import { Text } from '../Text';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useFormAction, type FormActionResult } from './useFormAction';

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
  /** Pass false where typed text is not worth a question, such as a confirmation word. */
  confirmDiscard?: boolean;
  /** Selects the offline message. Pass null for a form that also works offline and in the demo. */
  guardedAction?: GuardedAction | null;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  submitVariant,
  isSubmitDisabled,
  deleteAction,
  confirmDiscard = true,
  guardedAction = 'save',
  children,
  ...frameProps
}: FormScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation('ui');
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  const { pendingAction, error, offlineMessage, isBlocked, runAction } = useFormAction(
    guardedAction,
    () => form.reset(form.getValues()),
  );
  useDiscardConfirmation(confirmDiscard && isDirty && pendingAction === null);

  const submitForm = form.handleSubmit(
    (values) => runAction('submit', () => onSubmit(values)),
    () => playHaptic('warning'),
  );

  const footer = (
    <>
      {offlineMessage !== null && (
        <Notice kind="warning" icon="cloud-off-outline" message={offlineMessage} />
      )}
      {offlineMessage === null && <ErrorNotice error={error} />}
      {isSubmitted && Object.keys(errors).length > 0 && (
        <Text variant="captionMedium" tone="negative" align="center">
          {t('form.checkFields')}
        </Text>
      )}
      <Button
        label={submitLabel ?? t('actions.save')}
        variant={submitVariant}
        isLoading={pendingAction === 'submit'}
        disabled={isSubmitDisabled || isBlocked}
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
          disabled={isBlocked}
          onPress={() => void runAction('delete', deleteAction.onPress)}
        />
      )}
    </Screen>
  );
}
