import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

/** AES-256-GCM with hexadecimal keys and base64 ciphertext. */
export interface Crypto {
  generateUuid: () => string;
  generateKey: () => Promise<string>;
  encryptText: (plaintext: string, key: string) => Promise<string>;
  /** Rejects when `ciphertext` was altered or was encrypted under another key. */
  decryptText: (ciphertext: string, key: string) => Promise<string>;
}

/** The ciphertext starts with a nonce of 12 bytes. */
const NONCE_BASE64_LENGTH = 16;

export const deviceCrypto: Crypto = {
  generateUuid: () => randomUUID(),
  async generateKey() {
    const aesKey = await AESEncryptionKey.generate();
    return aesKey.encoded('hex');
  },
  async encryptText(plaintext, key) {
    const aesKey = await AESEncryptionKey.import(key, 'hex');
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), aesKey);
    return sealedData.combined('base64');
  },
  async decryptText(ciphertext, key) {
    const aesKey = await AESEncryptionKey.import(key, 'hex');
    // fromParts decodes base64 natively. On Android, fromCombined accepts only bytes.
    const sealedData = AESSealedData.fromParts(
      ciphertext.slice(0, NONCE_BASE64_LENGTH),
      ciphertext.slice(NONCE_BASE64_LENGTH),
    );
    const bytes = await aesDecryptAsync(sealedData, aesKey);
    // Android returns the cipher's whole output buffer, which may be longer than the plaintext.
    const byteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
    return new TextDecoder().decode(bytes.subarray(0, byteCount));
  },
};
