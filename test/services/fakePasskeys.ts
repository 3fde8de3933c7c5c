import type { Passkeys } from '@/services/passkeys';

export const passkeyCredential = { id: 'credential', rawId: 'credential', type: 'public-key' };

export function createFakePasskeys(): jest.Mocked<Passkeys> {
  return {
    isSupported: jest.fn(() => true),
    createCredential: jest.fn().mockResolvedValue(passkeyCredential),
    getCredential: jest.fn().mockResolvedValue(passkeyCredential),
  };
}
