import type { Passkeys } from '@/services/passkeys';

export const unsupportedPasskeys: Passkeys = {
  isSupported: () => false,
  createCredential: async () => null,
  getCredential: async () => null,
};

export const browserPasskeys: Passkeys = unsupportedPasskeys;
