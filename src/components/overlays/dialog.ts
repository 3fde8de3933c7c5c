import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { i18n } from '@/i18n';

import type { ButtonVariant } from '../Button';

interface DialogContent {
  title: string;
  message?: string;
}

interface DialogButton {
  label: string;
  variant?: ButtonVariant;
}

export interface DialogRequest extends DialogContent {
  actions: readonly DialogButton[];
  /** `actionIndex` is null when the dialog was dismissed. */
  resolve: (actionIndex: number | null) => void;
}

/** The first request of `queue` is on screen. */
export const useDialogStore = create<{ queue: DialogRequest[] }>(() => ({ queue: [] }));

export function closeDialog(request: DialogRequest, actionIndex: number | null): void {
  useDialogStore.setState(({ queue }) => ({ queue: queue.filter((entry) => entry !== request) }));
  request.resolve(actionIndex);
}

export function dismissDialogs(): void {
  for (const request of useDialogStore.getState().queue) closeDialog(request, null);
}

/** Resolves with the `value` of the pressed action, or undefined if the dialog is dismissed. */
export function showDialog<const Value>(
  dialog: DialogContent & { actions: readonly (DialogButton & { value: Value })[] },
): Promise<Value | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const request: DialogRequest = {
      ...dialog,
      resolve: (actionIndex) =>
        resolve(actionIndex === null ? undefined : dialog.actions[actionIndex]?.value),
    };
    useDialogStore.setState(({ queue }) => ({ queue: [...queue, request] }));
  });
}

interface Confirmation extends DialogContent {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function confirmAction({
  confirmLabel,
  cancelLabel = i18n.t('actions.cancel', { ns: 'ui' }),
  isDestructive = false,
  ...content
}: Confirmation): Promise<boolean> {
  const isConfirmed = await showDialog<boolean>({
    ...content,
    actions: [
      { label: confirmLabel, value: true, variant: isDestructive ? 'destructive' : 'primary' },
      { label: cancelLabel, value: false, variant: 'text' },
    ],
  });
  return isConfirmed ?? false;
}

export async function showMessage(content: DialogContent): Promise<void> {
  await showDialog({
    ...content,
    actions: [{ label: i18n.t('actions.acknowledge', { ns: 'ui' }), value: null }],
  });
}
