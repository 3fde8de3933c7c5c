import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import type { AuthenticationResult, Biometrics } from '@/services/biometrics';
import { unlockApp } from '@/state/lock';

const MAXIMUM_ATTEMPT_COUNT = 3;

interface Unlock {
  requestUnlock: () => void;
  isPrompting: boolean;
  lastResult: AuthenticationResult | undefined;
}

async function authenticateUser(
  biometrics: Biometrics,
  promptMessage: string,
): Promise<AuthenticationResult> {
  for (let attemptCount = 0; attemptCount < MAXIMUM_ATTEMPT_COUNT; attemptCount += 1) {
    const result = await biometrics.authenticate(promptMessage);
    if (result !== 'failed') return result;
  }
  return 'failed';
}

/** Opens the system prompt on mount, and again on `requestUnlock`. */
export function useUnlock(): Unlock {
  const { t } = useTranslation('auth');
  const { biometrics } = useServices();
  const {
    mutate: requestUnlock,
    isPending,
    isError,
    data,
  } = useMutation({
    mutationFn: () => authenticateUser(biometrics, t('lock.prompt')),
    onSuccess(result) {
      if (result === 'succeeded') unlockApp();
    },
  });

  useEffect(() => requestUnlock(), [requestUnlock]);

  return { requestUnlock, isPrompting: isPending, lastResult: isError ? 'failed' : data };
}
