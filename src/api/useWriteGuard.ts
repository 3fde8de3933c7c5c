import { showToast } from '@/components/overlays/toast';
import { offerSignUp } from '@/demo/offerSignUp';
import { useTranslation } from '@/i18n';
import { useIsOffline } from '@/state/connectivity';
import { useIsDemo } from '@/state/session';

export type GuardedAction = 'save' | 'import' | 'ai' | 'export';

export interface WriteGuard {
  /** Why the action is disabled ("Import needs a connection"), or null when online. */
  offlineMessage: string | null;
  /**
   * Returns true when the action may start. Otherwise it shows `offlineMessage`, or offers
   * sign-up in the demo, and returns false.
   */
  checkCanWrite: () => boolean;
}

export function useWriteGuard(action: GuardedAction = 'save'): WriteGuard {
  const { t } = useTranslation('common');
  const isDemo = useIsDemo();
  const offlineMessage = useIsOffline() ? t(`needsConnection.${action}`) : null;

  function checkCanWrite(): boolean {
    if (isDemo) offerSignUp();
    if (offlineMessage !== null) showToast(offlineMessage, 'error');
    return !isDemo && offlineMessage === null;
  }

  return { offlineMessage, checkCanWrite };
}
