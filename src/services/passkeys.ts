import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyCreateResult,
  type PasskeyError,
  type PasskeyGetRequest,
  type PasskeyGetResult,
} from 'react-native-passkey';

/** Both ceremonies resolve to null when the user cancels. */
export interface Passkeys {
  isSupported: () => boolean;
  createCredential: (options: PasskeyCreateRequest) => Promise<PasskeyCreateResult | null>;
  getCredential: (options: PasskeyGetRequest) => Promise<PasskeyGetResult | null>;
}

function ignoreCancellation(failure: PasskeyError): null {
  if (failure.error === 'UserCancelled') return null;
  throw new Error(`The passkey ceremony failed with error=${failure.error}.`, { cause: failure });
}

export const devicePasskeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: (options) => Passkey.create(options).catch(ignoreCancellation),
  getCredential: (options) => Passkey.get(options).catch(ignoreCancellation),
};
