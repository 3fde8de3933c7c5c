import { useWriteGuard } from '@/api/useWriteGuard';
import { useErrorToast } from '@/components';
import { runProAction } from '@/components/account/proGate';

interface AlertWrite {
  runWrite: (action: () => Promise<unknown>) => void;
  /** Shows a free user the Paywall first. */
  runProWrite: (action: () => unknown) => void;
}

/** Runs a write outside a form: refuses it offline and in the demo, and shows its failure. */
export function useAlertWrite(): AlertWrite {
  const { checkCanWrite } = useWriteGuard();
  const showError = useErrorToast();

  function runWrite(action: () => Promise<unknown>): void {
    if (checkCanWrite()) action().catch(showError);
  }

  return { runWrite, runProWrite: (action) => runWrite(() => runProAction('alerts', action)) };
}
