import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import { createDevelopmentServices } from './services';

const services = createDevelopmentServices();

registerRootComponent(() => <AppRoot services={services} />);
