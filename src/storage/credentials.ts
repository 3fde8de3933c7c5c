import type { SecureStorage } from '@/services/secureStorage';

export interface Credentials {
  token: string;
  /** The key of this session's offline cache. */
  cacheKey: string;
}

const STORAGE_KEY = 'credentials';

/** Resolves to null when nothing is stored or the operating system can no longer decrypt it. */
export async function loadCredentials(secureStorage: SecureStorage): Promise<Credentials | null> {
  try {
    const json = await secureStorage.getItem(STORAGE_KEY);
    return json === null ? null : (JSON.parse(json) as Credentials);
  } catch {
    return null;
  }
}

export function saveCredentials(
  secureStorage: SecureStorage,
  credentials: Credentials,
): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}
