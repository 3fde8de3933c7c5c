import { aesDecryptAsync } from 'expo-crypto';

import { deviceCrypto } from './crypto';

jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: { fromParts: () => ({ combinedSize: 30, ivSize: 12, tagSize: 16 }) },
  aesDecryptAsync: jest.fn(),
}));

it("ignores the unused end of the cipher's output buffer", async () => {
  aesDecryptAsync.mockResolvedValue(new TextEncoder().encode('{}'.padEnd(18, '\0')));

  expect(await deviceCrypto.decryptText('ciphertext', 'key')).toBe('{}');
});
