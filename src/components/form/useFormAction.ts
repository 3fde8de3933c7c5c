import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useWriteGuard, type GuardedAction } from '@/api/useWriteGuard';
import { playHaptic } from '@/theme';

/**
 * Saves or deletes, and may then navigate. A rejection is shown above the button and keeps the
 * input. Resolving with `false` means that nothing was written, as after a cancelled confirmation.
 */
export type FormActionResult = Promise<unknown>;

type ActionName = 'submit' | 'delete';

interface FormActionState {
  pendingAction: ActionName | null;
  error: unknown;
  offlineMessage: string | null;
  /** True while an action is pending or the app is offline. */
  isBlocked: boolean;
  runAction: (name: ActionName, action: () => FormActionResult) => Promise<void>;
}

export function useFormAction(
  guardedAction: GuardedAction | null,
  onWritten: () => void,
): FormActionState {
  const [pendingAction, setPendingAction] = useState<ActionName | null>(null);
  const [error, setError] = useState<unknown>(null);
  const guard = useWriteGuard(guardedAction ?? undefined);
  const offlineMessage = guardedAction === null ? null : guard.offlineMessage;
  const isBlocked = pendingAction !== null || offlineMessage !== null;

  async function runAction(name: ActionName, action: () => FormActionResult): Promise<void> {
    if (guardedAction !== null && !guard.checkCanWrite()) return;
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

  return { pendingAction, error, offlineMessage, isBlocked, runAction };
}
