import type { AppSwitcher } from '@/services/appSwitcher';
import type { Biometrics } from '@/services/biometrics';

/** The browser's confirmation dialog takes the place of the system prompt. */
export const browserBiometrics: Biometrics = {
  isAvailable: async () => true,
  authenticate: async (promptMessage) =>
    window.confirm(promptMessage) ? 'succeeded' : 'cancelled',
};

export const browserAppSwitcher: AppSwitcher = {
  hideSnapshot: async () => undefined,
  showSnapshot: async () => undefined,
};
