import type { ReactElement } from 'react';

import { useRevokeAllSessions } from '@/api/account';
import { ListRow, showDialog, useErrorToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useIsDemo } from '@/state/session';
import { useSessionActions } from '@/state/useSessionActions';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation(['account', 'ui']);
  const showErrorToast = useErrorToast();
  const isDemo = useIsDemo();
  const { signOut } = useSessionActions();
  const revocation = useRevokeAllSessions();

  async function confirmSignOut(): Promise<void> {
    const scope = await showDialog({
      title: t('signOut.title'),
      message: t('signOut.message'),
      actions: [
        { label: t('signOut.thisDevice'), value: 'thisDevice', variant: 'primary' },
        { label: t('signOut.allDevices'), value: 'allDevices', variant: 'secondary' },
        { label: t('ui:actions.cancel'), value: 'none', variant: 'text' },
      ],
    });
    if (scope === 'thisDevice') await signOut();
    if (scope === 'allDevices') revocation.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <ListRow
      icon="logout"
      label={t(isDemo ? 'settings.leaveDemo' : 'settings.signOut')}
      hasChevron={false}
      disabled={revocation.isPending}
      onPress={() => void (isDemo ? signOut() : confirmSignOut())}
    />
  );
}
