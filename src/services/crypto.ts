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
    // On Android, fromCombined accepts only bytes.
    const bytes = Uint8Array.from(atob(ciphertext), (character) => character.charCodeAt(0));
    return new TextDecoder().decode(
      await aesDecryptAsync(AESSealedData.fromCombined(bytes), aesKey),
    );
  },
};
