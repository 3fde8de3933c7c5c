import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Store } from '@/api/generated';

export const stores: Record<Store, { name: string; subscriptionsUrl: string }> = {
  app_store: {
    name: 'App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  google_play: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

export const deviceStore: Store = Platform.OS === 'android' ? 'google_play' : 'app_store';

export function openStoreSubscriptions(store: Store): void {
  void openURL(stores[store].subscriptionsUrl);
}
