import { useWriteGuard } from '@/api/useWriteGuard';
import { confirmAction, showMessage } from '@/components';
import { useErrorMessage } from '@/i18n/useErrorMessage';

export type Confirmation = Parameters<typeof confirmAction>[0];

/** Returns a function that asks for confirmation, runs `write`, and shows its failure in a dialog. */
export function useConfirmedAction(): (
  confirmation: Confirmation,
  write: () => Promise<unknown>,
) => Promise<void> {
  const { checkCanWrite } = useWriteGuard('import');
  const getErrorMessage = useErrorMessage();

  return async (confirmation, write) => {
    if (!checkCanWrite() || !(await confirmAction(confirmation))) return;
    try {
      await write();
    } catch (error) {
      void showMessage({ title: confirmation.title, message: getErrorMessage(error) });
    }
  };
}
