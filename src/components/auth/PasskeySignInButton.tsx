import type { ReactElement } from 'react';

import { usePasskeySignIn } from '@/api/passkeys';
import { Button, ErrorNotice } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';

export function PasskeySignInButton(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { passkeys } = useServices();
  const signIn = usePasskeySignIn();

  if (!passkeys.isSupported()) return null;
  return (
    <>
      <Button
        label={t('signIn.passkey')}
        icon="key-outline"
        variant="secondary"
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      <ErrorNotice error={signIn.error} />
    </>
  );
}
