import * as LocalAuthentication from 'expo-local-authentication';

/** `unavailable` means that the phone has neither biometrics nor a passcode. */
export type AuthenticationResult = 'succeeded' | 'failed' | 'cancelled' | 'unavailable';

export interface Biometrics {
  /** Whether the phone has a sensor with an enrolled face or fingerprint. */
  isAvailable: () => Promise<boolean>;
  /** Shows the system prompt, which falls back to the device passcode. */
  authenticate: (promptMessage: string) => Promise<AuthenticationResult>;
}

const RESULTS_BY_ERROR: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, AuthenticationResult>
> = {
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_cancel: 'cancelled',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const deviceBiometrics: Biometrics = {
  async isAvailable() {
    return (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync();
  },
  async authenticate(promptMessage) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
    });
    return result.success ? 'succeeded' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
  },
};
