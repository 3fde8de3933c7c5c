import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type Language, selectLanguage } from '@/i18n/languages';

export interface Settings {
  language: Language;
  isPrivacyModeOn: boolean;
  isBiometricLockOn: boolean;
  isPushMuted: boolean;
  /**
   * Whether this installation stored the session that the secure store holds. The iOS keychain
   * outlives an uninstall, so a reinstall would otherwise open the account with the lock off.
   */
  hasStoredSession: boolean;
}

function getDefaultSettings(): Settings {
  return {
    language: selectLanguage(getLocales().map((locale) => locale.languageCode)),
    isPrivacyModeOn: false,
    isBiometricLockOn: false,
    isPushMuted: false,
    hasStoredSession: false,
  };
}

/** This device's preferences. They hold no account data and are stored unencrypted. */
export const useSettings = create<Settings>()(
  persist(getDefaultSettings, {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    // Startup awaits `rehydrate`, because the session and the lock depend on these values.
    skipHydration: true,
  }),
);

export function setLanguage(language: Language): void {
  useSettings.setState({ language });
}

export function togglePrivacyMode(): void {
  useSettings.setState(({ isPrivacyModeOn }) => ({ isPrivacyModeOn: !isPrivacyModeOn }));
}
