import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services/deviceServices';

function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
  return apiUrl;
}

const services = createDeviceServices(getApiUrl());

registerRootComponent(() => <AppRoot services={services} />);
