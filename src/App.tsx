import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/src/runtime/appContext';
import type { Services } from '@/src/services/Services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('../app')} />
    </ServicesContext>
  );
}
