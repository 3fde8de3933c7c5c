import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { router } from 'expo-router';

import { AppRoot } from '@/AppRoot';

import { createDevelopmentServices } from './services';

// A browser has no deep links, and loading a URL would end the demo. Browser tests use this instead.
Object.assign(globalThis, { router });

const services = createDevelopmentServices();

registerRootComponent(() => <AppRoot services={services} />);
