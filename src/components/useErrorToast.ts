import { hasErrorCode } from '@/api/errors';
import { useErrorMessage } from '@/i18n/useErrorMessage';

import { showToast } from './overlays/toast';

/** Returns the `onError` handler for a write that has no form to show its failure in. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => {
    // In the demo, the mutation already offers sign-up.
    if (!hasErrorCode(error, 'demo_read_only')) showToast(getErrorMessage(error), 'error');
  };
}
