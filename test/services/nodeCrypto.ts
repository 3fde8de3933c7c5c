import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import type { Crypto } from '@/services/crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** expo-crypto's Jest mock has no AES. This uses the same layout: nonce, ciphertext, tag. */
export const nodeCrypto: Crypto = {
  generateUuid: () => randomUUID(),
  generateKey: async () => randomBytes(32).toString('hex'),
  async encryptText(plaintext, key) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'hex'), nonce);
    const parts = [nonce, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },
  async decryptText(ciphertext, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const decipher = createDecipheriv(
      ALGORITHM,
      Buffer.from(key, 'hex'),
      bytes.subarray(0, NONCE_BYTES),
    );
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const parts = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
    return Buffer.concat(parts).toString('utf8');
  },
};
