import { ExpoRoot } from 'expo-router';

import type { Services } from '../services/services';
import { AppShell } from './app-shell';

const routeContext = require.context('../app');

export function App({ services }: { services: Services }) {
  return (
    <AppShell services={services}>
      <ExpoRoot context={routeContext} />
    </AppShell>
  );
}
