import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { type Services, ServicesContext } from '@/services';

const routeContext = require.context('../app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
