import type { Passkeys } from '@/services/passkeys';

export const unsupportedPasskeys: Passkeys = {
  isSupported: () => false,
  createCredential: async () => null,
  getCredential: async () => null,
};

/** A browser reports a cancelled ceremony as NotAllowedError. */
async function serializeCredential<Result>(
  ceremony: Promise<Credential | null>,
): Promise<Result | null> {
  try {
    const credential = await ceremony;
    return credential instanceof PublicKeyCredential ? (credential.toJSON() as Result) : null;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

export const browserPasskeys: Passkeys = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as PublicKeyCredentialCreationOptionsJSON,
    );
    return serializeCredential(navigator.credentials.create({ publicKey }));
  },
  getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as PublicKeyCredentialRequestOptionsJSON,
    );
    return serializeCredential(navigator.credentials.get({ publicKey }));
  },
};
