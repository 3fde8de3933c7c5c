import type { Passkeys } from '@/services/passkeys';

export function createFakePasskeys(): jest.Mocked<Passkeys> {
  return {
    isSupported: jest.fn(() => true),
    createCredential: jest.fn(),
    getCredential: jest.fn(),
  };
}
